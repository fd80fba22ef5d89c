import { MINUTE_MS } from "@hotcue/core/time/units";
import { randomUUID } from "node:crypto";
import { describe, expect } from "vitest";
import {
  countOccurrences,
  runConcurrently,
} from "../../../../test/support/concurrency.ts";
import {
  createTestEvent,
  createTestUser,
} from "../../../../test/support/factories.ts";
import { test } from "../../../../test/support/serverTest.ts";
import {
  chargeCard,
  payOrder,
  placeOrder,
} from "../../../../test/support/ticketing.ts";
import { expectTicketingInvariants } from "../../../../test/support/ticketingInvariants.ts";
import { orders, tickets } from "../../db/schema/ticketing.ts";

async function createScenario(server, eventValues = {}) {
  const buyer = await createTestUser(server);
  const event = await createTestEvent(server, eventValues);
  return {
    buyer,
    event,
    orderSeats: async (quantity, options?) =>
      (await placeOrder(server, buyer, event, quantity, options)).body,
    getSeatsLeft: async () =>
      (await server.sendRequest(buyer, `GET /events/${event.id}`)).body
        .seatsLeft,
  };
}

describe("seat holds", () => {
  test("the server sets the price and holds the seats for 10 minutes, with no background job", async ({
    server,
  }) => {
    const { buyer, event, getSeatsLeft } = await createScenario(server, {
      capacity: 2,
    });
    const { body: order } = await server.sendRequest(buyer, "POST /orders", {
      eventId: event.id,
      quantity: 2,
      amountCents: 1,
    });
    expect(order).toMatchObject({
      state: "pending",
      amountCents: 3000,
      checkoutUrl: expect.stringContaining(order.paymentIntentId),
    });

    const otherBuyer = await createTestUser(server);
    server.clock.advanceTime(10 * MINUTE_MS - 1);
    expect((await placeOrder(server, otherBuyer, event)).body.code).toBe(
      "sold_out",
    );

    server.clock.advanceTime(1);
    expect(await getSeatsLeft()).toBe(2);
    expect(
      (await server.sendRequest(buyer, `GET /orders/${order.id}`)).body,
    ).toMatchObject({ state: "failed", checkoutUrl: null });
    expect((await placeOrder(server, otherBuyer, event, 2)).body.state).toBe(
      "pending",
    );
  });

  test("30 buyers at once for 10 seats give 10 pending orders", async ({
    server,
  }) => {
    const event = await createTestEvent(server, { capacity: 10 });
    const buyers = await runConcurrently(30, () => createTestUser(server));
    const responses = await Promise.all(
      buyers.map((buyer) => placeOrder(server, buyer, event)),
    );
    expect(
      countOccurrences(responses.map(({ body }) => body.state ?? body.message)),
    ).toEqual({ pending: 10, "This event is sold out.": 20 });
    await expectTicketingInvariants(server.database.$client);
  });

  test("a new order replaces the buyer's own hold, cancels its payment and inherits its expiry", async ({
    server,
  }) => {
    const { buyer, orderSeats } = await createScenario(server, { capacity: 2 });
    const firstOrder = await orderSeats(2);
    server.clock.advanceTime(4 * MINUTE_MS);
    const secondOrder = await orderSeats(2);

    expect(secondOrder).toMatchObject({
      state: "pending",
      holdExpiresAt: firstOrder.holdExpiresAt,
    });
    expect(chargeCard(server, firstOrder).status).toBe("failed");
    expect((await server.sendRequest(buyer, "GET /orders")).body.items).toEqual(
      [secondOrder],
    );
  });

  test("a refused replacement keeps the first hold payable", async ({
    server,
  }) => {
    const { orderSeats } = await createScenario(server, { capacity: 2 });
    const order = await orderSeats(1);
    expect((await orderSeats(3)).message).toBe("Only 2 seats left.");
    await payOrder(server, order);
    expect(await server.database.$count(tickets)).toBe(1);
  });

  test.for([1, 11])(
    "ordering again after %i minutes charges nothing when the first payment succeeded unreported",
    async (minuteCount, { server }) => {
      const { orderSeats } = await createScenario(server);
      chargeCard(server, await orderSeats(2));
      server.clock.advanceTime(minuteCount * MINUTE_MS);
      expect((await orderSeats(2)).code).toBe("previous_order_paid");
      expect(server.paymentGateway.listPayments()).toHaveLength(1);
      expect(await server.database.$count(tickets)).toBe(2);
    },
  );

  test("one buyer's concurrent orders leave one hold", async ({ server }) => {
    const { orderSeats, getSeatsLeft } = await createScenario(server);
    const bodies = await runConcurrently(10, () => orderSeats(2));
    expect(
      bodies.filter((body) => !body.id && body.code !== "order_in_progress"),
    ).toEqual([]);
    expect(await getSeatsLeft()).toBe(98);
    await expectTicketingInvariants(server.database.$client);
  });

  test.for([1500, 0])(
    "requests with one idempotency key get one order, at a price of %i",
    async (priceCents, { server }) => {
      const { orderSeats } = await createScenario(server, {
        priceCents,
        capacity: 2,
      });
      const options = { headers: { "idempotency-key": randomUUID() } };
      const bodies = await runConcurrently(5, () => orderSeats(2, options));
      expect(bodies).toEqual(Array(5).fill(await orderSeats(2, options)));
      expect(await server.database.$count(orders)).toBe(1);
    },
  );

  test("an unreachable processor gives a refusal and releases the seats", async ({
    server,
  }) => {
    const { orderSeats, getSeatsLeft } = await createScenario(server);
    server.paymentGateway.isReachable = false;
    expect((await orderSeats(2)).code).toBe("payments_unavailable");
    expect(await getSeatsLeft()).toBe(100);
  });
});

describe("who may buy", () => {
  test.for([
    ["pending", 200],
    ["expired", 200],
    ["suspended", 403],
  ])(
    "a %s user gets status %i",
    async ([status, expectedStatusCode], { server }) => {
      const response = await placeOrder(
        server,
        await createTestUser(server, { status }),
        await createTestEvent(server),
      );
      expect(response.statusCode).toBe(expectedStatusCode);
    },
  );

  test("free events need no processor and give 10 tickets a user, also concurrently", async ({
    server,
  }) => {
    const { buyer, orderSeats } = await createScenario(server, {
      priceCents: 0,
    });
    server.context.paymentGateway = null;
    const bodies = await runConcurrently(8, () => orderSeats(2));
    expect(
      countOccurrences(bodies.map((body) => body.state ?? body.code)),
    ).toEqual({ paid: 5, free_ticket_limit: 3 });
    expect(
      (await placeOrder(server, buyer, await createTestEvent(server))).body
        .code,
    ).toBe("payments_not_configured");
  });
});

describe("cancelling", () => {
  test("closing the sheet fails the order and releases its seats", async ({
    server,
  }) => {
    const { buyer, orderSeats, getSeatsLeft } = await createScenario(server);
    const order = await orderSeats(2);
    expect(
      (
        await server.sendRequest(
          await createTestUser(server),
          `POST /orders/${order.id}/cancel`,
        )
      ).statusCode,
    ).toBe(404);
    expect(
      (await server.sendRequest(buyer, `POST /orders/${order.id}/cancel`)).body,
    ).toMatchObject({
      state: "failed",
      failureMessage: "The payment was cancelled.",
    });
    expect(await getSeatsLeft()).toBe(100);
  });

  test("a paid order is not cancelled, and stays pending while the processor cannot be asked", async ({
    server,
  }) => {
    const { buyer, orderSeats } = await createScenario(server);
    const order = await orderSeats(1);
    chargeCard(server, order);

    server.paymentGateway.isReachable = false;
    expect(
      (await server.sendRequest(buyer, `POST /orders/${order.id}/cancel`))
        .statusCode,
    ).toBe(503);
    expect(
      (await server.sendRequest(buyer, `GET /orders/${order.id}`)).body.state,
    ).toBe("pending");

    server.paymentGateway.isReachable = true;
    expect(
      (await server.sendRequest(buyer, `POST /orders/${order.id}/cancel`)).body
        .state,
    ).toBe("paid");
  });
});

test("the return page leads back to the order and trusts no query parameter", async ({
  server,
}) => {
  const { buyer, event } = await createScenario(server);
  for (const [client, headerName, expectedPrefix] of [
    ["native", "refresh", "0; url=hotcue://orders/"],
    ["browser", "location", "/app/orders/"],
  ]) {
    const { body: order } = await server.sendRequest(buyer, "POST /orders", {
      eventId: event.id,
      quantity: 1,
      client,
    });
    const { pathname } = new URL(
      server.paymentGateway.listPayments().at(-1).returnUrl,
    );
    const response = await server.sendRequest(
      null,
      `GET ${pathname}?status=succeeded`,
    );
    expect(response.headers[headerName]).toBe(expectedPrefix + order.id);
  }
  expect(await server.database.$count(tickets)).toBe(0);
});
