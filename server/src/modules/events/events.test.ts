import { MINUTE_MS } from "@hotcue/core/time/units";
import { randomUUID } from "node:crypto";
import Papa from "papaparse";
import { expect } from "vitest";
import { runConcurrently } from "../../../../test/support/concurrency.ts";
import {
  createTestAdmin,
  createTestEvent,
  createTestUser,
} from "../../../../test/support/factories.ts";
import { test } from "../../../../test/support/serverTest.ts";
import {
  buyTickets,
  payOrder,
  placeOrder,
} from "../../../../test/support/ticketing.ts";
import { expectTicketingInvariants } from "../../../../test/support/ticketingInvariants.ts";
import { toInstant } from "../../../../test/support/venueTime.ts";

async function createScenario(server, eventValues = {}) {
  const [admin, buyer] = [
    await createTestAdmin(server),
    await createTestUser(server),
  ];
  const event = await createTestEvent(server, eventValues);
  return {
    admin,
    buyer,
    event,
    sendAdminRequest: async (method, pathSuffix = "", body?, options?) =>
      (
        await server.sendRequest(
          admin,
          `${method} /admin/events/${event.id}${pathSuffix}`,
          body,
          options,
        )
      ).body,
  };
}

async function collectNewMail(server, action) {
  await server.drainJobs();
  server.mailer.messages.length = 0;
  await action();
  await server.drainJobs();
  return server.mailer.messages;
}

test("an event of 22:00–04:00 is listed and on sale until it ends", async ({
  server,
}) => {
  const { buyer, event } = await createScenario(server, {
    startsAt: toInstant("2027-03-10 22:00"),
  });
  server.setTime("2027-03-10 23:00");
  await buyTickets(server, buyer, event);
  expect(
    (await server.sendRequest(buyer, "GET /events")).body.items,
  ).toMatchObject([{ id: event.id, sold: 1, seatsLeft: 99 }]);
  expect(
    (await server.sendRequest(buyer, "GET /tickets")).body.items,
  ).toMatchObject([{ state: "valid" }]);

  server.setTime("2027-03-11 04:00");
  expect((await server.sendRequest(buyer, "GET /events")).body.items).toEqual(
    [],
  );
  expect((await placeOrder(server, buyer, event)).body.code).toBe(
    "event_ended",
  );
});

test.for([
  ["SOIREE disco", ["Disco Soirée"]],
  ["D so", ["Disco Soirée"]],
  ["in", []],
  ["iny", ["100% Vinyl"]],
  ["%", ["100% Vinyl"]],
  ["_", []],
  ["\\", []],
  ["' or 1=1 --", []],
])(
  "searching for %j finds %j",
  async ([search, expectedTitles], { server }) => {
    for (const title of ["Disco Soirée", "100% Vinyl"])
      await createTestEvent(server, { title });
    const { body } = await server.sendRequest(
      await createTestUser(server),
      `GET /events?search=${encodeURIComponent(search)}`,
    );
    expect(body.items.map(({ title }) => title)).toEqual(expectedTitles);
  },
);

test("a new event needs an end after its start and an uploaded image", async ({
  server,
}) => {
  const admin = await createTestAdmin(server);
  const values = {
    title: "Dub Night",
    startsAt: "2027-03-12T22:00:00-05:00",
    endsAt: "2027-03-13T04:00:00-05:00",
    priceCents: 0,
    capacity: 50,
  };
  expect(
    (
      await server.sendRequest(admin, "POST /admin/events", {
        ...values,
        endsAt: values.startsAt,
      })
    ).body.field,
  ).toBe("endsAt");
  expect(
    (
      await server.sendRequest(admin, "POST /admin/events", {
        ...values,
        imageUrl: "https://example.com/poster.png",
      })
    ).body.field,
  ).toBe("imageUrl");
  expect(
    (await server.sendRequest(admin, "POST /admin/events", values)).body,
  ).toMatchObject({
    startsAt: "2027-03-13T03:00:00.000Z",
    seatsLeft: 50,
    imageUrl: null,
  });
});

test("capacity cannot drop below the seats sold and held", async ({
  server,
}) => {
  const { buyer, event, sendAdminRequest } = await createScenario(server);
  await buyTickets(server, buyer, event, 2);
  await placeOrder(server, buyer, event, 3);
  expect((await sendAdminRequest("PATCH", "", { capacity: 4 })).message).toBe(
    "Capacity can't be below the 5 seats already sold or held.",
  );
  server.clock.advanceTime(11 * MINUTE_MS);
  expect((await sendAdminRequest("PATCH", "", { capacity: 2 })).seatsLeft).toBe(
    0,
  );
});

test("a changed time mails each holder once, and other changes mail nobody", async ({
  server,
}) => {
  const { buyer, event, sendAdminRequest } = await createScenario(server);
  await buyTickets(server, buyer, event, 2);
  expect(
    await collectNewMail(server, () =>
      sendAdminRequest("PATCH", "", {
        title: "Dub Night",
        startsAt: event.startsAt,
      }),
    ),
  ).toEqual([]);
  expect(
    await collectNewMail(server, () =>
      sendAdminRequest("PATCH", "", {
        startsAt: toInstant("2027-03-10 14:00"),
      }),
    ),
  ).toMatchObject([
    {
      to: { address: buyer.email },
      text: expect.stringContaining("Dub Night, Wed 10 Mar, 14:00 – 17:00"),
    },
  ]);
});

test("free tickets create the account, count against capacity and are given once for one key", async ({
  server,
}) => {
  const { sendAdminRequest } = await createScenario(server, { capacity: 3 });
  const body = { email: "Guest@Example.com", displayName: "Noor", quantity: 2 };
  const options = { headers: { "idempotency-key": randomUUID() } };
  const [order, repeatedOrder] = await runConcurrently(2, () =>
    sendAdminRequest("POST", "/free-tickets", body, options),
  );

  expect(order).toMatchObject({
    id: repeatedOrder.id,
    state: "paid",
    amountCents: 0,
    buyerName: "Noor",
    buyerEmail: "guest@example.com",
  });
  expect((await sendAdminRequest("POST", "/free-tickets", body)).message).toBe(
    "Only 1 seat left.",
  );
  expect(await sendAdminRequest("GET", "/totals")).toMatchObject({
    ticketCount: 2,
    complimentaryTicketCount: 2,
    revenueCents: 0,
  });
});

test("cancelling stops sales, refunds the buyer and tells every holder once", async ({
  server,
}) => {
  const { buyer, event, sendAdminRequest } = await createScenario(server);
  await buyTickets(server, buyer, event, 3);
  const [ticket] = (await server.sendRequest(buyer, "GET /tickets")).body.items;
  await server.sendRequest(buyer, `POST /tickets/${ticket.id}/transfer`, {
    email: "friend@example.com",
  });
  expect((await sendAdminRequest("DELETE")).code).toBe("event_has_tickets");

  const messages = await collectNewMail(server, async () => {
    await runConcurrently(2, () => sendAdminRequest("POST", "/cancel"));
    expect((await sendAdminRequest("GET", "/totals")).refundCounts).toEqual({
      pending: 1,
      succeeded: 0,
      failed: 0,
    });
    expect((await sendAdminRequest("DELETE")).code).toBe(
      "event_has_open_refunds",
    );
  });

  expect(
    messages
      .map(({ to, text }) => [to.address, text.includes("$45.00")])
      .sort(),
  ).toEqual([
    ["friend@example.com", false],
    [buyer.email, true],
  ]);
  expect(await sendAdminRequest("GET", "/totals")).toMatchObject({
    ticketCount: 0,
    refundedCents: 4500,
    refundCounts: { succeeded: 1 },
  });
  expect((await placeOrder(server, buyer, event)).body.code).toBe(
    "event_cancelled",
  );
  expect((await server.sendRequest(buyer, "GET /events")).body.items).toEqual(
    [],
  );
});

test("payments that race a cancellation are all refunded, with no deadlock", async ({
  server,
}) => {
  const { event, sendAdminRequest } = await createScenario(server);
  const orders = await runConcurrently(
    20,
    async () =>
      (await placeOrder(server, await createTestUser(server), event)).body,
  );
  const responses = await Promise.all(
    orders.map((order, index) =>
      Promise.all([
        payOrder(server, order),
        index === 10 && sendAdminRequest("POST", "/cancel"),
      ]),
    ),
  );
  await server.drainJobs();

  expect(responses.map(([{ statusCode }]) => statusCode)).toEqual(
    Array(20).fill(200),
  );
  expect(
    server.paymentGateway
      .listPayments()
      .map(({ refundedCents }) => refundedCents),
  ).toEqual(Array(20).fill(1500));
  await expectTicketingInvariants(server.database.$client);
});

test("the order export opens in a spreadsheet, with users' text inert", async ({
  server,
}) => {
  const { admin, event } = await createScenario(server, {
    title: 'Zoë, "live"',
  });
  await buyTickets(
    server,
    await createTestUser(server, { displayName: "=SUM(A1:A9)" }),
    event,
    2,
  );
  const { rawBody, headers } = await server.sendRequest(
    admin,
    `GET /admin/orders/export?eventId=${event.id}`,
  );

  expect(headers["content-type"]).toBe("text/csv; charset=utf-8");
  expect(rawBody.subarray(0, 3).toString("hex")).toBe("efbbbf");
  expect(
    Papa.parse(rawBody.toString(), { header: true, skipEmptyLines: true }).data,
  ).toMatchObject([
    {
      Ordered: "2027-03-10 12:00",
      Event: 'Zoë, "live"',
      Buyer: "'=SUM(A1:A9)",
      Amount: "30.00",
      Status: "Paid",
    },
  ]);
});
