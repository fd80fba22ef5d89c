import { describe, expect } from "vitest";
import {
  createTestAdmin,
  createTestBooking,
  createTestDoor,
  createTestEvent,
  createTestMember,
  createTestStudio,
  insertTestRow,
} from "../../../../test/support/factories.ts";
import {
  createTestScanLog,
  createTestUnlockLog,
} from "../../../../test/support/logFactories.ts";
import { test } from "../../../../test/support/serverTest.ts";
import type { TestServer } from "../../../../test/support/testServer.ts";
import {
  buyTickets,
  payOrder,
  placeOrder,
} from "../../../../test/support/ticketing.ts";
import { toInstant } from "../../../../test/support/venueTime.ts";
import { orders } from "../../db/schema/ticketing.ts";

const EVENT_START = toInstant("2027-03-20 22:00");

async function getDashboard(server: TestServer, subpath = "") {
  const admin = await createTestAdmin(server);
  return (await server.sendRequest(admin, `GET /admin/dashboard${subpath}`))
    .body;
}

describe("arrivals", () => {
  test.for([
    ["2027-03-10 06:00", "2027-03-10T11:00:00.000Z"],
    ["2027-03-11 01:00", "2027-03-10T11:00:00.000Z"],
    ["2027-03-14 05:59", "2027-03-13T11:00:00.000Z"],
    ["2027-03-14 06:00", "2027-03-14T10:00:00.000Z"],
    ["2027-11-07 05:59", "2027-11-06T10:00:00.000Z"],
  ])(
    "at %s are counted since %s",
    async ([time, expectedStart], { server }) => {
      server.setTime(time);
      const { id } = await createTestMember(server);
      await createTestScanLog(server, time, { staffId: id, userId: id });

      expect((await getDashboard(server)).arrivals).toMatchObject({
        since: expectedStart,
        memberCount: 1,
      });
    },
  );

  test("span midnight, count each member once and omit refusals", async ({
    server,
  }) => {
    server.setTime("2027-03-11 01:00");
    const { id: staffId } = await createTestAdmin(server);
    const { id: doorId } = await createTestDoor(server);
    const [repeated, unlocking, refused] = await Promise.all(
      [1, 2, 3].map(async () => ({
        staffId,
        doorId,
        userId: (await createTestMember(server)).id,
      })),
    );
    await createTestScanLog(server, "2027-03-10 22:00", repeated);
    await createTestScanLog(server, "2027-03-11 00:30", repeated);
    await createTestUnlockLog(server, "2027-03-10 22:05", repeated);
    await createTestUnlockLog(server, "2027-03-10 06:00", unlocking);
    await createTestUnlockLog(server, "2027-03-10 05:59", refused);
    for (const result of ["denied", "lock_error"] as const)
      await createTestUnlockLog(server, "2027-03-10 23:00", {
        ...refused,
        result,
      });
    for (const [time, kind, result] of [
      ["2027-03-10 23:00", "member", "not_allowed"],
      ["2027-03-10 23:00", "guest", "ok"],
      ["2027-03-10 23:01", "guest", "already_used"],
      ["2027-03-10 05:59", "ticket", "ok"],
      ["2027-03-10 23:59", "ticket", "ok"],
      ["2027-03-11 00:00", "ticket", "ok"],
      ["2027-03-11 00:40", "ticket", "ok"],
      ["2027-03-11 00:41", "ticket", "expired"],
    ] as const)
      await createTestScanLog(server, time, { ...refused, kind, result });

    expect((await getDashboard(server)).arrivals).toMatchObject({
      memberCount: 2,
      guestCount: 1,
      ticketCount: 3,
    });
  });
});

describe("ticket sales", () => {
  test("separate free tickets and omit refunded, pending and declined orders", async ({
    server,
  }) => {
    const admin = await createTestAdmin(server);
    const buyer = await createTestMember(server);
    const event = await createTestEvent(server, { startsAt: EVENT_START });
    const freeEvent = await createTestEvent(server, {
      startsAt: EVENT_START,
      priceCents: 0,
    });
    await buyTickets(server, buyer, event, 2);
    await placeOrder(server, buyer, freeEvent, 3);
    const refundedOrder = await buyTickets(server, buyer, event, 4);
    await server.sendRequest(
      admin,
      `POST /admin/orders/${refundedOrder.id}/refund`,
    );
    await payOrder(
      server,
      (await placeOrder(server, buyer, event, 5)).body,
      "declined",
    );
    await placeOrder(server, admin, event, 6);

    expect(
      (await getDashboard(server, "/activity?dayCount=2")).salesDays,
    ).toEqual([
      {
        date: "2027-03-09",
        paidTicketCount: 0,
        freeTicketCount: 0,
        revenueCents: 0,
      },
      {
        date: "2027-03-10",
        paidTicketCount: 2,
        freeTicketCount: 3,
        revenueCents: 3000,
      },
    ]);
  });

  test("change day at the venue's midnight on both sides of a clock change", async ({
    server,
  }) => {
    const buyer = await createTestMember(server);
    const event = await createTestEvent(server, { startsAt: EVENT_START });
    const times = ["12 23:59", "13 23:59", "14 00:00", "14 23:59", "15 00:00"];
    for (const [index, time] of times.entries()) {
      server.setTime(`2027-03-${time}`);
      await buyTickets(server, buyer, event, index + 1);
    }

    expect(
      (await getDashboard(server, "/activity?dayCount=3")).salesDays,
    ).toMatchObject([
      { date: "2027-03-13", paidTicketCount: 2 },
      { date: "2027-03-14", paidTicketCount: 7 },
      { date: "2027-03-15", paidTicketCount: 5 },
    ]);
  });

  test("sum revenue beyond 32 bits, in the venue's currency only", async ({
    server,
  }) => {
    const { id: userId } = await createTestMember(server);
    const { id: eventId } = await createTestEvent(server);
    for (const currency of ["USD", "USD", "EUR"])
      await insertTestRow(server, orders, {
        userId,
        eventId,
        currency,
        quantity: 1,
        amountCents: 2_000_000_000,
        state: "paid",
        createdAt: toInstant("2027-03-10 09:00"),
      });

    expect(
      (await getDashboard(server, "/activity?dayCount=1")).salesDays,
    ).toMatchObject([{ paidTicketCount: 3, revenueCents: 4_000_000_000 }]);
  });
});

describe("studio use", () => {
  test("splits bookings at midnight, counts elapsed time and omits cancelled bookings", async ({
    server,
  }) => {
    server.setTime("2027-11-07 12:00");
    const { id: userId } = await createTestMember(server);
    const studio = await createTestStudio(server);
    const archivedAt = toInstant("2027-11-07 11:00");
    const archivedStudio = await createTestStudio(server, {
      name: "Booth",
      archivedAt,
    });
    await createTestStudio(server, { name: "Attic" });
    await createTestStudio(server, { name: "Cellar", archivedAt });
    for (const [{ id: studioId }, start, end, state] of [
      [studio, "05 18:00", "05 20:00", "confirmed"],
      [studio, "05 20:30", "06 00:30", "confirmed"],
      [studio, "06 12:00", "06 14:00", "cancelled"],
      // Clocks go back at 02:00, so this booking lasts four hours.
      [studio, "06 23:00", "07 02:00", "confirmed"],
      [studio, "07 23:30", "08 01:00", "confirmed"],
      [archivedStudio, "06 10:00", "06 11:00", "confirmed"],
    ] as const)
      await createTestBooking(server, {
        userId,
        studioId,
        state,
        startsAt: toInstant(`2027-11-${start}`),
        endsAt: toInstant(`2027-11-${end}`),
      });

    expect(
      (await getDashboard(server, "/activity?dayCount=2")).studioUse,
    ).toMatchObject({
      days: [
        { date: "2027-11-06", bookedMinutes: 150 },
        { date: "2027-11-07", bookedMinutes: 210 },
      ],
      studios: [
        { name: "Studio A", bookedMinutes: 300 },
        { name: "Booth", bookedMinutes: 60 },
        { name: "Attic", bookedMinutes: 0 },
      ],
    });
  });
});

test("a refused refund is listed until a retry succeeds", async ({
  server,
}) => {
  const admin = await createTestAdmin(server);
  const event = await createTestEvent(server);
  const order = await buyTickets(server, await createTestMember(server), event);
  async function refundOrder(refundMode: "fail" | "succeed") {
    server.paymentGateway.refundMode = refundMode;
    await server.sendRequest(admin, `POST /admin/orders/${order.id}/refund`);
    await server.drainJobs();
    return (await getDashboard(server)).failedRefunds;
  }

  expect(await refundOrder("fail")).toEqual([
    { eventId: event.id, eventTitle: event.title, orderCount: 1 },
  ]);
  expect(await refundOrder("succeed")).toEqual([]);
});

test.for(["0", "32", "1.5", "week"])(
  "dayCount=%s is refused",
  async (dayCount, { server }) => {
    expect(
      (await getDashboard(server, `/activity?dayCount=${dayCount}`)).message,
    ).toContain("from 1 to 31");
  },
);
