import {
  HOLD_EXPIRED_MESSAGE,
  PAYMENT_CANCELLED_MESSAGE,
} from "@hotcue/core/rules/orders";
import { REFUND_MESSAGES } from "@hotcue/core/rules/paymentOutcome";
import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { createTestEvent, createTestMember } from "../support/factories.ts";
import { chargeCard, placeOrder } from "../support/ticketing.ts";
import { toInstant } from "../support/venueTime.ts";
import { describeContract } from "./contractTest.ts";

/** Holds both seats of a two-seat event. */
async function createHold(server, options = {}) {
  const buyer = await createTestMember(server);
  const event = await createTestEvent(server, { capacity: 2 });
  const { body: order } = await placeOrder(server, buyer, event, 2, options);
  const fetchBody = async (route: string) =>
    (await server.sendRequest(buyer, route)).body;
  return { buyer, event, order, fetchBody };
}

describeContract((test) => {
  test("open events are listed earliest first and can be searched", async ({
    server,
  }) => {
    const member = await createTestMember(server);
    await createTestEvent(server, {
      title: "Dubplate Special",
      startsAt: toInstant("2027-03-12 22:00"),
    });
    await createTestEvent(server, { title: "Running", sold: 40 });
    await createTestEvent(server, { startsAt: toInstant("2027-03-09 22:00") });
    await createTestEvent(server, {
      cancelledAt: toInstant("2027-03-09 12:00"),
    });

    const listResponse = await server.sendRequest(member, "GET /events");
    const searchResponse = await server.sendRequest(
      member,
      "GET /events?search=DUB",
    );

    expect(listResponse.body.items).toMatchObject([
      { title: "Running", seatsLeft: 60, imageUrl: null },
      { title: "Dubplate Special" },
    ]);
    expect(searchResponse.body.items).toMatchObject([
      { title: "Dubplate Special" },
    ]);
  });

  test("an order holds its seats for 10 minutes", async ({ server }) => {
    const { event, order, fetchBody } = await createHold(server);

    expect(order).toMatchObject({
      state: "pending",
      amountCents: 3000,
      checkoutUrl: expect.stringContaining(order.paymentIntentId),
      holdExpiresAt: toInstant("2027-03-10 12:10"),
    });
    expect(await fetchBody("GET /orders")).toEqual({ items: [order] });
    expect(
      await placeOrder(server, await createTestMember(server), event),
    ).toMatchObject({ statusCode: 409, body: { code: "sold_out" } });

    server.setTime("2027-03-10 12:10");

    expect(await fetchBody("GET /orders")).toEqual({ items: [] });
    expect(await fetchBody(`GET /orders/${order.id}`)).toMatchObject({
      state: "failed",
      checkoutUrl: null,
      failureMessage: HOLD_EXPIRED_MESSAGE,
    });
    expect((await fetchBody(`GET /events/${event.id}`)).seatsLeft).toBe(2);
  });

  test.for([
    ["GET /orders/:id", "succeeding", "paid", null, 2],
    ["GET /orders/:id", "declined", "failed", "Your card was declined.", 0],
    ["POST /orders/:id/cancel", "succeeding", "paid", null, 2],
    [
      "POST /orders/:id/cancel",
      "declined",
      "failed",
      "Your card was declined.",
      0,
    ],
    ["POST /orders/:id/cancel", null, "failed", PAYMENT_CANCELLED_MESSAGE, 0],
    ["POST /orders/:id/abandon", "succeeding", "paid", null, 2],
    ["POST /orders/:id/abandon", null, "failed", PAYMENT_CANCELLED_MESSAGE, 0],
  ] as const)(
    "%s after card %s gives %s",
    async (
      [route, cardName, state, failureMessage, ticketCount],
      { server },
    ) => {
      const { event, order, fetchBody } = await createHold(server);
      if (cardName) chargeCard(server, order, cardName);

      expect(await fetchBody(route.replace(":id", order.id))).toMatchObject({
        state,
        failureMessage,
        checkoutUrl: null,
      });
      expect((await fetchBody("GET /tickets")).items).toMatchObject(
        Array(ticketCount).fill({
          orderId: order.id,
          state: "valid",
          secret: expect.stringMatching(/^[0-9a-f]{64}$/),
          event: { title: event.title },
        }),
      );
      expect((await fetchBody(`GET /events/${event.id}`)).seatsLeft).toBe(
        2 - ticketCount,
      );
    },
  );

  test("an order is not abandoned by another user or during 3-D Secure", async ({
    server,
  }) => {
    const { order, fetchBody } = await createHold(server);
    const route = `POST /orders/${order.id}/abandon`;

    expect(
      await server.sendRequest(await createTestMember(server), route),
    ).toMatchObject({ statusCode: 404 });
    server.paymentGateway.startAuthentication(order.paymentIntentId);

    expect(await fetchBody(route)).toEqual(order);
  });

  test("a repeated idempotency key returns the first order", async ({
    server,
  }) => {
    const options = { headers: { "idempotency-key": randomUUID() } };
    const { buyer, event, order } = await createHold(server, options);

    expect((await placeOrder(server, buyer, event, 2, options)).body).toEqual(
      order,
    );
    expect(server.paymentGateway.listPayments()).toHaveLength(1);
  });

  test("a new order inherits the buyer's hold, unless that order was paid", async ({
    server,
  }) => {
    const { buyer, event, order } = await createHold(server);
    server.setTime("2027-03-10 12:04");

    const { body: replacement } = await placeOrder(server, buyer, event);
    chargeCard(server, replacement);

    expect(replacement).toMatchObject({
      quantity: 1,
      holdExpiresAt: order.holdExpiresAt,
    });
    expect(await placeOrder(server, buyer, event)).toMatchObject({
      statusCode: 409,
      body: { code: "previous_order_paid" },
    });
  });

  test("a late payment is refunded when the seats are gone", async ({
    server,
  }) => {
    const { event, order, fetchBody } = await createHold(server);
    server.setTime("2027-03-10 12:11");
    await placeOrder(server, await createTestMember(server), event);

    chargeCard(server, order);

    expect(await fetchBody(`GET /orders/${order.id}`)).toMatchObject({
      state: "refunded",
      failureMessage: REFUND_MESSAGES.sold_out,
    });
  });

  test("a free order is paid at once, up to 10 tickets a user", async ({
    server,
  }) => {
    const buyer = await createTestMember(server);
    const event = await createTestEvent(server, { priceCents: 0 });

    expect((await placeOrder(server, buyer, event, 10)).body).toMatchObject({
      state: "paid",
      checkoutUrl: null,
      holdExpiresAt: null,
    });
    expect(await placeOrder(server, buyer, event)).toMatchObject({
      statusCode: 409,
      body: { code: "free_ticket_limit" },
    });
  });

  test("a suspended user cannot order", async ({ server }) => {
    const buyer = await createTestMember(server, { status: "suspended" });

    expect(
      await placeOrder(server, buyer, await createTestEvent(server)),
    ).toMatchObject({
      statusCode: 403,
      body: { code: "membership_suspended" },
    });
  });

  test("another user's order is a 404", async ({ server }) => {
    const { order } = await createHold(server);

    const response = await server.sendRequest(
      await createTestMember(server),
      `GET /orders/${order.id}`,
    );

    expect(response.statusCode).toBe(404);
  });
});
