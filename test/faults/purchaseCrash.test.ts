import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { createTestEvent, createTestMember } from "../support/factories.ts";
import { runBehindLock } from "../support/lockBarrier.ts";
import { placeOrder } from "../support/ticketing.ts";
import { sql } from "drizzle-orm";
import {
  confirmPayment,
  createPendingOrder,
  interruptWrite,
  listSubjects,
  listTicketStates,
  pollWithoutBackoff,
  test,
} from "./support/processTest.ts";

// Each function runs when the processor receives POST /payments, before it handles that request.
const CRASH_POINTS = {
  async "before the processor creates the payment"(server, reply) {
    await server.sendSignal("SIGKILL");
    reply.hijack();
  },
  "before the processor's answer arrives": (server) =>
    server.sendSignal("SIGKILL"),
};

async function createPurchase(server) {
  const buyer = await createTestMember(server);
  const event = await createTestEvent(server, { capacity: 2 });
  const headers = { "idempotency-key": randomUUID() };
  return {
    buyer,
    event,
    sendOrder: () => placeOrder(server, buyer, event, 2, { headers }),
  };
}

test.for(Object.keys(CRASH_POINTS))(
  "after a crash %s, repeating the request releases the last seats",
  async (crashPoint, { server }) => {
    const { event, sendOrder } = await createPurchase(server);
    server.paymentServer.interceptRequest("POST /payments", (reply) =>
      CRASH_POINTS[crashPoint](server, reply),
    );
    await expect(sendOrder()).rejects.toThrow();
    await server.database.execute(
      sql`update orders set created_at = created_at - interval '1 minute'`,
    );
    await server.startProcess();

    expect((await sendOrder()).body).toMatchObject({
      state: "failed",
      failureMessage: "The payment could not be started. You were not charged.",
    });

    const nextBuyer = await createTestMember(server);
    await confirmPayment(
      server,
      (await placeOrder(server, nextBuyer, event, 2)).body,
    );
    expect(await listTicketStates(server, nextBuyer)).toEqual([
      "valid",
      "valid",
    ]);
  },
);

test("after a crash while the processor's answer is stored, the buyer's own hold does not block a new order", async ({
  server,
}) => {
  const { buyer, event, sendOrder } = await createPurchase(server);
  let crash;
  server.paymentServer.interceptRequest(
    "POST /payments",
    () =>
      new Promise<void>((sendAnswer) => {
        crash = runBehindLock(server, {
          acquireLocks: (transaction) =>
            transaction.execute(sql`select from orders for update`),
          startRequests: async () => sendAnswer(),
          blockedCount: 1,
          whileBlocked: () => server.sendSignal("SIGKILL"),
        });
      }),
  );
  await expect(sendOrder()).rejects.toThrow();
  await crash;
  await server.startProcess();

  await confirmPayment(
    server,
    (await placeOrder(server, buyer, event, 2)).body,
  );

  expect(await listTicketStates(server, buyer)).toEqual(["valid", "valid"]);
  expect([...server.paymentServer.state.payments.values()]).toMatchObject([
    { status: "cancelled" },
    { status: "succeeded" },
  ]);
});

test("a crash inside the webhook's transaction stores nothing, and its redelivery issues the tickets once", async ({
  server,
}) => {
  const { buyer, order } = await createPendingOrder(server);
  await interruptWrite(
    server,
    "tickets",
    () => confirmPayment(server, order),
    () => server.sendSignal("SIGKILL"),
  );
  const { rows } = await server.database.execute(sql`select state from orders`);
  expect(rows).toEqual([{ state: "pending" }]);
  await server.startProcess();

  const payment = server.paymentServer.getPayment(order.paymentIntentId);
  expect(await server.paymentServer.deliverWebhook(payment)).toBe(200);
  expect(await server.paymentServer.deliverWebhook(payment)).toBe(200);

  expect(await listTicketStates(server, buyer)).toEqual(["valid", "valid"]);
  await pollWithoutBackoff(server, () => listSubjects(server, buyer)).toEqual([
    "Your receipt and tickets for Open Decks Night",
  ]);
});

test("SIGTERM lets a running purchase finish, refuses new requests and exits with code 0", async ({
  server,
}) => {
  const { buyer, sendOrder } = await createPurchase(server);
  const sendAnswer = new Promise<() => void>((resolve) =>
    server.paymentServer.interceptRequest(
      "POST /payments",
      () => new Promise<void>(resolve),
    ),
  );
  const response = sendOrder();
  await sendAnswer;

  const exitCode = server.sendSignal("SIGTERM");
  await expect
    .poll(
      () => server.sendRequest(null, "GET /health").catch(({ code }) => code),
      { timeout: 30_000 },
    )
    .toBe("ECONNREFUSED");
  (await sendAnswer)();

  const { statusCode, body: order } = await response;
  expect(statusCode).toBe(200);
  expect(await exitCode).toBe(0);
  await server.startProcess();
  await confirmPayment(server, order);
  expect(await listTicketStates(server, buyer)).toEqual(["valid", "valid"]);
});
