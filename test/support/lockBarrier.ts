import {
  connectDatabase,
  runInTransaction,
  type Database,
  type Transaction,
} from "@hotcue/server/db/database";
import { createLogger } from "@hotcue/server/logger";
import { sql } from "drizzle-orm";
import { expect } from "vitest";
import type { TestServer } from "./testServer.ts";

type BarrierOptions<Responses> = {
  acquireLocks: (transaction: Transaction) => PromiseLike<unknown>;
  startRequests: () => Promise<Responses>;
  blockedCount: number;
  whileBlocked?: (transaction: Transaction) => PromiseLike<unknown>;
};

async function waitForBlockedSessions(
  transaction: Transaction,
  expectedCount: number,
) {
  async function countBlockedSessions() {
    await transaction.execute(sql`select pg_stat_clear_snapshot()`);
    const { rowCount } = await transaction.execute(
      sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );
    return rowCount;
  }
  await expect
    .poll(countBlockedSessions, { interval: 10, timeout: 15_000 })
    .toBeGreaterThanOrEqual(expectedCount);
}

/**
 * Holds the locks that `acquireLocks` takes until `blockedCount` sessions started by `startRequests` wait,
 * runs `whileBlocked`, commits and returns the responses.
 */
export async function runBehindLock<Responses>(
  server: Pick<TestServer, "database">,
  {
    acquireLocks,
    startRequests,
    blockedCount,
    whileBlocked,
  }: BarrierOptions<Responses>,
) {
  const database = connectDatabase(
    server.database.$client.options.connectionString,
    createLogger("silent"),
  );
  let responses: Promise<Responses>;
  try {
    await runInTransaction(database, async (transaction) => {
      await acquireLocks(transaction);
      responses = startRequests();
      await waitForBlockedSessions(transaction, blockedCount);
      await whileBlocked?.(transaction);
    });
  } finally {
    await database.$client.end();
  }
  return responses;
}

/** Starts `sendRequest`, and resolves once it has finished or its statement `blockedQuery` waits for a lock. */
export async function runUntilBlocked<Result>(
  database: Database,
  sendRequest: () => Promise<Result>,
) {
  let isSettled = false;
  let blockedQuery: string | undefined;
  const response = sendRequest().finally(() => (isSettled = true));

  async function isBlocked() {
    const { rows } = await database.$client.query(
      "select query from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );
    blockedQuery = rows[0]?.query;
    return blockedQuery !== undefined;
  }

  await expect
    .poll(() => isSettled || isBlocked(), { interval: 3, timeout: 20_000 })
    .toBe(true);
  return { response, blockedQuery };
}
