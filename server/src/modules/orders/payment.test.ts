import { DAY_MS, MINUTE_MS } from "@hotcue/core/time/units";
import { describe, expect, vi } from "vitest";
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
import { tickets } from "../../db/schema/ticketing.ts";
import { updateUserRow } from "../users/repository.ts";

/** Creates a pending order for both seats of an event. */
async function createScenario(server) {
  const [buyer, admin] = [
    await createTestUser(server),
    await createTestAdmin(server),
  ];
  const event = await createTestEvent(server, { capacity: 2 });
  const { body: order } = await placeOrder(server, buyer, event, 2);
  return {
    buyer,
    admin,
    event,
    order,
    // The admin list does not ask the processor, unlike GET /orders/:id.
    getStoredOrder: async () =>
      (await server.sendRequest(admin, "GET /admin/orders")).body.items.find(
        ({ id }) => id === order.id,
      ),
    getSeatsLeft: async () =>
      (await server.sendRequest(admin, `GET /events/${event.id}`)).body
        .seatsLeft,
    refundOrder: () =>
      server.sendRequest(admin, `POST /admin/orders/${order.id}/refund`),
  };
}

function listSubjects(server) {
  return server.mailer.messages.map(({ subject }) => subject);
}

function listRefundStatuses(server) {
  return server.paymentGateway
    .listPayments()[0]
    .refunds.map(({ status }) => status);
}

describe("payment results", () => {
  test("three parallel webhooks and a poll give 2 tickets and one receipt", async ({
    server,
  }) => {
    const { buyer, order } = await createScenario(server);
    chargeCard(server, order);
    await Promise.all([
      runConcurrently(3, () => deliverWebhook(server, order)),
      server.sendRequest(buyer, `GET /orders/${order.id}`),
    ]);
    await pollPayments(server);

    expect(await server.database.$count(tickets)).toBe(2);
    expect(server.mailer.messages).toMatchObject([
      {
        to: { address: buyer.email },
        text: expect.stringContaining("You paid $30.00"),
      },
    ]);
  });

  test("a decline fails the order with the processor's message and releases the seats", async ({
    server,
  }) => {
    const { order, getStoredOrder, getSeatsLeft } =
      await createScenario(server);
    await payOrder(server, order, "declined");
    expect(await getStoredOrder()).toMatchObject({
      state: "failed",
      failureMessage: expect.stringContaining("declined"),
    });
    expect(await getSeatsLeft()).toBe(2);
    expect(await server.database.$count(tickets)).toBe(0);
  });

  test("an unsigned webhook is refused, and one for an unknown payment is acknowledged", async ({
    server,
  }) => {
    const { order, getStoredOrder } = await createScenario(server);
    chargeCard(server, order);
    expect(
      (
        await server.sendRequest(null, "POST /webhooks/payments", {
          paymentIntentId: order.paymentIntentId,
        })
      ).statusCode,
    ).toBe(400);
    expect(
      (await deliverWebhook(server, { paymentIntentId: "unknown" })).statusCode,
    ).toBe(200);
    expect((await getStoredOrder()).state).toBe("pending");
  });

  test("an older failure leaves an order paid, and a success after a refund leaves it refunded", async ({
    server,
  }) => {
    const { order, getStoredOrder, refundOrder } = await createScenario(server);
    const olderFailure = chargeCard(server, order, "declined");
    await payOrder(server, order);
    vi.spyOn(server.paymentGateway, "getPaymentIntent").mockResolvedValueOnce(
      olderFailure,
    );
    await deliverWebhook(server, order);
    expect((await getStoredOrder()).state).toBe("paid");

    await refundOrder();
    await deliverWebhook(server, order);
    expect((await getStoredOrder()).state).toBe("refunded");
  });

  test("a webhook that fails half-way changes nothing, and its redelivery pays the order", async ({
    server,
  }) => {
    const { order, getStoredOrder } = await createScenario(server);
    vi.spyOn(server.context.jobQueue, "enqueueJobs").mockRejectedValueOnce(
      new Error("connection lost"),
    );
    expect((await payOrder(server, order)).statusCode).toBe(500);
    expect(await server.database.$count(tickets)).toBe(0);
    await deliverWebhook(server, order);
    expect((await getStoredOrder()).state).toBe("paid");
  });

  test("polling pays an order whose webhook never arrives", async ({
    server,
  }) => {
    const { order, getStoredOrder } = await createScenario(server);
    chargeCard(server, order);
    await pollPayments(server);
    expect((await getStoredOrder()).state).toBe("paid");
  });

  test("polling outlasts a processor outage and ends after an answer", async ({
    server,
  }) => {
    await createScenario(server);
    const getPaymentIntent = vi.spyOn(
      server.paymentGateway,
      "getPaymentIntent",
    );
    for (const isReachable of [false, true, true]) {
      server.clock.advanceTime(10 * DAY_MS);
      server.paymentGateway.isReachable = isReachable;
      await pollPayments(server);
    }
    expect(getPaymentIntent).toHaveBeenCalledTimes(2);
  });
});

describe.for([
  ["at minute 11", (server) => server.clock.advanceTime(11 * MINUTE_MS)],
  [
    "after a decline",
    (server, order) =>
      payOrder(server, order, "declined").then(() =>
        server.clock.advanceTime(MINUTE_MS),
      ),
  ],
])("a success %s", ([, endHold]) => {
  test("takes the seats when they are free", async ({ server }) => {
    const { order, getStoredOrder } = await createScenario(server);
    await endHold(server, order);
    await payOrder(server, order);
    expect(await getStoredOrder()).toMatchObject({
      state: "paid",
      failureMessage: null,
    });
    await expectTicketingInvariants(server.database.$client);
  });

  test.for([
    [
      "the seats were gone",
      async (server, { event }) =>
        placeOrder(server, await createTestUser(server), event),
    ],
    [
      "you replaced",
      (server, { buyer, event, order }) => {
        server.paymentGateway.startAuthentication(order.paymentIntentId);
        return placeOrder(server, buyer, event);
      },
    ],
    [
      "event was cancelled",
      (server, { admin, event }) =>
        server.sendRequest(admin, `POST /admin/events/${event.id}/cancel`),
    ],
    ["event had ended", (server) => server.clock.advanceTime(DAY_MS)],
    [
      "can't buy tickets",
      (server, { buyer }) =>
        updateUserRow(server.database, buyer.id, { status: "suspended" }),
    ],
  ])(
    'gives one refund and an e-mail that says "%s"',
    async ([expectedText, arrange], { server }) => {
      const scenario = await createScenario(server);
      await endHold(server, scenario.order);
      await arrange(server, scenario);
      await runConcurrently(3, () => payOrder(server, scenario.order));
      await pollPayments(server);

      expect(listRefundStatuses(server)).toEqual(["succeeded"]);
      expect(server.mailer.messages).toMatchObject([
        { text: expect.stringContaining(expectedText) },
      ]);
      expect(await server.database.$count(tickets)).toBe(0);
    },
  );
});

describe("refunds", () => {
  test("a replaced order that is paid during 3-D Secure is refunded", async ({
    server,
  }) => {
    const { buyer, event, order, getStoredOrder } =
      await createScenario(server);
    server.paymentGateway.startAuthentication(order.paymentIntentId);
    await placeOrder(server, buyer, event);
    await payOrder(server, order);
    expect(await getStoredOrder()).toMatchObject({
      state: "refunded",
      failureMessage: expect.stringContaining("replaced"),
    });
  });

  test.for([{ amountCents: 100 }, { currency: "EUR" }])(
    "a payment with %o gives no tickets",
    async (overrides, { server }) => {
      const { order, getStoredOrder } = await createScenario(server);
      vi.spyOn(server.paymentGateway, "getPaymentIntent").mockResolvedValue({
        ...chargeCard(server, order),
        ...overrides,
      });
      await deliverWebhook(server, order);
      expect(await getStoredOrder()).toMatchObject({
        state: "refunded",
        refundState: "pending",
      });
    },
  );

  test("an admin refund voids the tickets and returns the seats at once, and the money once", async ({
    server,
  }) => {
    const { buyer, order, getSeatsLeft, refundOrder } =
      await createScenario(server);
    expect((await refundOrder()).body.code).toBe("order_not_paid");
    await payOrder(server, order);
    await server.drainJobs();

    await runConcurrently(3, refundOrder);
    expect(
      (await server.sendRequest(buyer, "GET /tickets")).body.items,
    ).toMatchObject([{ state: "refunded" }, { state: "refunded" }]);
    expect(await getSeatsLeft()).toBe(2);

    await server.drainJobs();
    await deliverWebhook(server, order);
    await server.drainJobs();
    expect(listRefundStatuses(server)).toEqual(["succeeded"]);
    expect(listSubjects(server)).toEqual([
      "Your receipt and tickets for Open Decks Night",
      "Refund for Open Decks Night",
    ]);
  });

  test("a refused refund stays visible until Retry succeeds", async ({
    server,
  }) => {
    const { order, getStoredOrder, refundOrder } = await createScenario(server);
    await payOrder(server, order);
    for (const [refundMode, expectedState] of [
      ["fail", "failed"],
      ["pending", "pending"],
    ]) {
      server.paymentGateway.refundMode = refundMode;
      await refundOrder();
      await server.drainJobs();
      expect((await getStoredOrder()).refundState).toBe(expectedState);
    }
    server.paymentGateway.refundMode = "succeed";
    await server.drainJobs({ isDelayIgnored: true });
    expect(await getStoredOrder()).toMatchObject({
      refundState: "succeeded",
      refundFailureMessage: null,
    });
    expect(listRefundStatuses(server)).toEqual(["failed", "succeeded"]);
  });

  test("a refund whose reply is lost is repeated with the same id", async ({
    server,
  }) => {
    const { order, getStoredOrder, refundOrder } = await createScenario(server);
    await payOrder(server, order);
    const createRefund = vi
      .spyOn(server.paymentGateway, "createRefund")
      .mockRejectedValueOnce(new Error("timeout"));
    for (const expectedState of ["failed", "succeeded"]) {
      await refundOrder();
      await server.drainJobs();
      expect((await getStoredOrder()).refundState).toBe(expectedState);
    }
    expect(createRefund.mock.calls[1]).toEqual(createRefund.mock.calls[0]);
  });

  test("refunds made at the processor take effect once they total the amount", async ({
    server,
  }) => {
    const { order, getStoredOrder } = await createScenario(server);
    await payOrder(server, order);
    for (const expectedState of ["paid", "refunded"]) {
      server.paymentGateway.refundAtProcessor(order.paymentIntentId, 1500);
      await deliverWebhook(server, order);
      await server.drainJobs();
      expect((await getStoredOrder()).state).toBe(expectedState);
    }
    expect(listRefundStatuses(server)).toHaveLength(2);
    await expectTicketingInvariants(server.database.$client);
  });
});
