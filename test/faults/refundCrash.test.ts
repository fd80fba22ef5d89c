import { sql } from "drizzle-orm";
import { expect } from "vitest";
import { createTestAdmin } from "../support/factories.ts";
import {
  confirmPayment,
  createPendingOrder,
  interruptWrite,
  JOB_TIMEOUT_MS,
  listSubjects,
  listTicketStates,
  pollWithoutBackoff,
  test,
} from "./support/processTest.ts";

async function createPaidOrder(server) {
  const { buyer, order } = await createPendingOrder(server);
  await confirmPayment(server, order);
  const admin = await createTestAdmin(server);
  return {
    buyer,
    payment: server.paymentServer.getPayment(order.paymentIntentId),
    requestRefund: () =>
      server.sendRequest(admin, `POST /admin/orders/${order.id}/refund`),
    async getRefundState() {
      const { body } = await server.sendRequest(
        admin,
        `GET /admin/orders?userId=${buyer.id}`,
      );
      return body.items[0].refundState;
    },
  };
}

async function expectRefundedOnce(server, { buyer, payment, getRefundState }) {
  await pollWithoutBackoff(server, getRefundState).toBe("succeeded");
  await pollWithoutBackoff(server, () => listSubjects(server, buyer)).toContain(
    "Refund for Open Decks Night",
  );
  expect(payment.refunds).toMatchObject([{ amount: 3000 }]);
  expect(await listTicketStates(server, buyer)).toEqual([
    "refunded",
    "refunded",
  ]);
}

test("a crash inside the refund's transaction leaves the order paid, and the admin can repeat it", async ({
  server,
}) => {
  const order = await createPaidOrder(server);
  const response = await interruptWrite(
    server,
    "audit_logs",
    order.requestRefund,
    () => server.sendSignal("SIGKILL"),
  );
  await server.startProcess();

  expect(response).toBeNull();
  expect(await listTicketStates(server, order.buyer)).toEqual([
    "valid",
    "valid",
  ]);
  expect(order.payment.refunds).toBeNull();

  await order.requestRefund();
  await expectRefundedOnce(server, order);
});

// One test, so that the suite waits for pg-boss's intervals once.
test(
  "a restarted server completes interrupted refunds, and finds a payment that was made while it was down",
  { timeout: JOB_TIMEOUT_MS },
  async ({ server }) => {
    const { paymentServer } = server;
    const paidOrders = [
      await createPaidOrder(server),
      await createPaidOrder(server),
    ];
    const { buyer, order } = await createPendingOrder(server);
    // Rejected until both refunds are enqueued, so that their retries run in one batch.
    paymentServer.mode = "fail";
    for (const { requestRefund } of paidOrders)
      expect((await requestRefund()).statusCode).toBe(200);
    await expect
      .poll(
        async () =>
          (
            await server.database.execute(
              sql`select from pgboss.job where name = 'refund-payment' and state = 'retry'`,
            )
          ).rowCount,
        { timeout: 30_000 },
      )
      .toBe(2);

    // The processor loses the first request, and executes the second after the crash.
    let isKilled = false;
    paymentServer.interceptRequest(
      "POST /refunds",
      (reply) => void reply.hijack(),
    );
    paymentServer.interceptRequest("POST /refunds", async () => {
      await server.sendSignal("SIGKILL");
      isKilled = true;
    });
    paymentServer.mode = "succeed";
    await pollWithoutBackoff(server, () => isKilled).toBe(true);
    await confirmPayment(server, order);
    expect(
      paidOrders.flatMap(({ payment }) => payment.refunds ?? []),
    ).toHaveLength(1);

    await server.database.execute(
      sql`update pgboss.job set started_on = started_on - expire_in where state = 'active'`,
    );
    await server.startProcess();

    for (const paidOrder of paidOrders)
      await expectRefundedOnce(server, paidOrder);
    await pollWithoutBackoff(server, () =>
      listTicketStates(server, buyer),
    ).toEqual(["valid", "valid"]);
  },
);
