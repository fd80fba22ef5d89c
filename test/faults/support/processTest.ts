import { TEST_CARDS } from "@hotcue/dev/fakes/testCards";
import { sql } from "drizzle-orm";
import { test as baseTest, expect } from "vitest";
import {
  startProductionServer,
  type ProductionServer,
} from "../../production/productionServer.ts";
import { stageBuild, type StagedBuild } from "../../production/stageBuild.ts";
import { createTestEvent, createTestMember } from "../../support/factories.ts";
import { runBehindLock } from "../../support/lockBarrier.ts";
import { createTestDatabase } from "../../support/testDatabase.ts";
import { placeOrder } from "../../support/ticketing.ts";
import {
  expectChargesMatchOrders,
  expectTicketingInvariants,
} from "../../support/ticketingInvariants.ts";

/** Covers pg-boss's maintenance and cron intervals, which run on real time. */
export const JOB_TIMEOUT_MS = 240_000;

function listCharges({ paymentServer }: ProductionServer) {
  return [...paymentServer.state.payments.values()].map((payment) => ({
    id: payment.payment_id,
    status: payment.status,
    amountCents: payment.amount,
    refundedCents: (payment.refunds ?? []).reduce(
      (sum, { amount }) => sum + amount,
      0,
    ),
  }));
}

/** Vitest's `test` with the production build as `server`. Orders, seats, tickets and charges must agree when a test ends. */
export const test = baseTest.extend<{
  build: StagedBuild;
  server: ProductionServer;
}>({
  build: [
    async ({}, provideFixture) => {
      const build = await stageBuild();
      await provideFixture(build);
      await build.removeFiles();
    },
    { scope: "file" },
  ],
  server: async ({ build, onTestFailed }, provideFixture) => {
    const server = await startProductionServer(
      build,
      await createTestDatabase(),
    );
    onTestFailed(() => void process.stderr.write(server.logLines.join("\n")));
    await provideFixture(server);
    try {
      await expectTicketingInvariants(server.database.$client);
      await expectChargesMatchOrders(
        server.database.$client,
        listCharges(server),
      );
    } finally {
      await server.stopServer();
    }
  },
});

/** Creates a member with a pending order of two tickets for a new event. */
export async function createPendingOrder(server: ProductionServer) {
  const buyer = await createTestMember(server);
  const { body: order } = await placeOrder(
    server,
    buyer,
    await createTestEvent(server),
    2,
  );
  return { buyer, order };
}

/** Charges the card and attempts one webhook delivery. */
export function confirmPayment({ paymentServer }: ProductionServer, order) {
  return paymentServer.confirmPayment(
    order.paymentIntentId,
    TEST_CARDS.succeeding,
  );
}

export async function listTicketStates(server: ProductionServer, owner) {
  const { body } = await server.sendRequest(owner, "GET /tickets");
  return body.items.map(({ state }) => state);
}

export function listSubjects({ inbox }: ProductionServer, recipient) {
  return inbox.listMessages(recipient.email).map(({ subject }) => subject);
}

// Excludes the scheduled job that claims orders with SKIP LOCKED, which a table lock also blocks.
function countBlockedRequests({ database }: ProductionServer) {
  return database.$count(
    sql`pg_stat_activity`,
    sql`datname = current_database() and wait_event = 'relation' and query not ilike '%skip locked%'`,
  );
}

/** Runs `injectFault` while `sendRequest` waits to write to `tableName`. Returns null when no response arrives. */
export function interruptWrite<Response>(
  server: ProductionServer,
  tableName: string,
  sendRequest: () => Promise<Response>,
  injectFault: () => Promise<unknown>,
) {
  return runBehindLock(server, {
    acquireLocks: (transaction) =>
      transaction.execute(
        sql`lock table ${sql.identifier(tableName)} in share mode`,
      ),
    startRequests: () => sendRequest().catch(() => null),
    blockedCount: 1,
    async whileBlocked() {
      await expect
        .poll(() => countBlockedRequests(server), { timeout: 20_000 })
        .toBe(1);
      await injectFault();
    },
  });
}

/** Like `expect.poll`, and makes each retry of a job due at once. */
export function pollWithoutBackoff<Value>(
  server: ProductionServer,
  getValue: () => Value,
) {
  return expect.poll(
    async () => {
      await server.database.execute(
        sql`update pgboss.job set start_after = now() where state = 'retry'`,
      );
      return getValue();
    },
    { interval: 200, timeout: JOB_TIMEOUT_MS },
  );
}
