import {
  generateRotatingCode,
  getWindowIndex,
} from "@hotcue/core/rules/qrCode";
import { DAY_MS, MINUTE_MS } from "@hotcue/core/time/units";
import { eq } from "drizzle-orm";
import fc from "fast-check";
import { expect } from "vitest";
import { runConcurrently } from "../../../../test/support/concurrency.ts";
import {
  createTestAdmin,
  createTestEvent,
  createTestUser,
} from "../../../../test/support/factories.ts";
import { test } from "../../../../test/support/serverTest.ts";
import {
  chargeCard,
  deliverWebhook,
  payOrder,
  placeOrder,
  pollPayments,
} from "../../../../test/support/ticketing.ts";
import { expectTicketingInvariants } from "../../../../test/support/ticketingInvariants.ts";
import { orders, tickets } from "../../db/schema/ticketing.ts";
import { computeHmac } from "../../secrets.ts";

const CAPACITY = 6;

async function scanTicket(server, model, order) {
  const [ticket] = await server.database
    .select()
    .from(tickets)
    .where(eq(tickets.orderId, order.id))
    .orderBy(tickets.id);
  if (!ticket) return;
  const windowIndex = getWindowIndex(server.clock.getCurrentTime().getTime());
  const code = await generateRotatingCode(
    { kind: "ticket", id: ticket.id, windowIndex },
    ticket.secret,
    computeHmac,
  );
  const response = await server.sendRequest(model.admin, "POST /scan", {
    code,
  });
  if (response.body.result === "ok") model.admittedTicketIds.push(ticket.id);
  return response;
}

/** Each command acts on one earlier order. */
const ORDER_COMMANDS = {
  pay: (server, _model, order) => payOrder(server, order),
  payWithoutWebhook: (server, _model, order) => chargeCard(server, order),
  decline: (server, _model, order) => payOrder(server, order, "declined"),
  startAuthentication: (server, _model, order) =>
    server.paymentGateway.startAuthentication(order.paymentIntentId),
  repeatWebhook: (server, _model, order) => deliverWebhook(server, order),
  cancel: (server, _model, order) =>
    server.sendRequest(order.buyer, `POST /orders/${order.id}/cancel`),
  refund: (server, model, order) =>
    server.sendRequest(model.admin, `POST /admin/orders/${order.id}/refund`),
  scan: scanTicket,
  runJobs: pollPayments,
};

const commandArbitrary = fc.record({
  name: fc.constantFrom(
    "buy",
    "buy",
    "buy",
    "pay",
    "scan",
    ...Object.keys(ORDER_COMMANDS),
  ),
  index: fc.nat(3),
  quantity: fc.integer({ min: 1, max: 3 }),
});

/** The commands of one step run concurrently, after `elapsedMinutes`. */
const stepArbitrary = fc.record({
  elapsedMinutes: fc.constantFrom(1, 1, 1, 1, 11),
  commands: fc.array(commandArbitrary, { minLength: 1, maxLength: 4 }),
});

async function runCommand(server, model, { name, index, quantity }) {
  if (name === "buy") {
    const buyer = model.buyers[index];
    const response = await placeOrder(server, buyer, model.event, quantity);
    if (response.statusCode === 200)
      model.orders.unshift({ ...response.body, buyer });
    return response;
  }
  const order = model.orders[index % model.orders.length];
  return order && ORDER_COMMANDS[name](server, model, order);
}

const ALLOWED_NEXT_STATES = {
  pending: ["pending", "paid", "failed", "refunded"],
  failed: ["failed", "paid", "refunded"],
  paid: ["paid", "refunded"],
  refunded: ["refunded"],
};

/** Checks each stored order against the model's last state and the processor's record, then updates the model. */
async function compareWithModel(server, model) {
  await expectTicketingInvariants(server.database.$client);
  expect(new Set(model.admittedTicketIds).size).toBe(
    model.admittedTicketIds.length,
  );
  const storedOrders = await server.database
    .select()
    .from(orders)
    .where(eq(orders.eventId, model.event.id));
  const payments = server.paymentGateway.listPayments();
  expect(storedOrders).toHaveLength(model.orders.length);
  for (const order of model.orders) {
    const { state } = storedOrders.find(({ id }) => id === order.id);
    expect(ALLOWED_NEXT_STATES[order.state]).toContain(state);
    Object.assign(order, {
      state,
      payment: payments.find(({ id }) => id === order.paymentIntentId),
    });
    if (state === "paid" || state === "refunded")
      expect(order.payment.status).toBe("succeeded");
  }
}

test(
  "no interleaving oversells, admits twice or keeps money without tickets",
  { timeout: 240_000 },
  async ({ server }) => {
    const coveredOutcomes = new Set();
    await fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, { minLength: 15, maxLength: 25 }),
        async (steps) => {
          const model = {
            admin: await createTestAdmin(server),
            buyers: await runConcurrently(4, () => createTestUser(server)),
            event: await createTestEvent(server, { capacity: CAPACITY }),
            orders: [],
            admittedTicketIds: [],
          };
          for (const { elapsedMinutes, commands } of steps) {
            server.clock.advanceTime(elapsedMinutes * MINUTE_MS);
            const responses = await Promise.all(
              commands.map((command) => runCommand(server, model, command)),
            );
            expect(
              responses.filter((response) => response?.statusCode >= 500),
            ).toEqual([]);
            for (const response of responses)
              coveredOutcomes.add(
                response?.body?.result ?? response?.body?.code,
              );
            await compareWithModel(server, model);
          }

          server.clock.advanceTime(DAY_MS);
          await pollPayments(server);
          await compareWithModel(server, model);
          for (const { state, payment } of model.orders.filter(
            (order) => order.payment.status === "succeeded",
          )) {
            expect([
              ["paid", 0],
              ["refunded", 1],
            ]).toContainEqual([state, payment.refunds.length]);
            coveredOutcomes.add(state);
          }
        },
      ),
      { numRuns: 25, endOnFailure: true },
    );
    expect([...coveredOutcomes]).toEqual(
      expect.arrayContaining([
        "paid",
        "refunded",
        "ok",
        "already_used",
        "sold_out",
        "previous_order_paid",
      ]),
    );
  },
);
