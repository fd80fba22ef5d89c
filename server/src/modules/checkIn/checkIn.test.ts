import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import {
  createTestEvent,
  createTestGuestPass,
  createTestMember,
  createTestStaff,
  createTestTicket,
  createTestUser,
} from "../../../../test/support/factories.ts";
import {
  createScanScenario,
  sendScan,
} from "../../../../test/support/scanning.ts";
import { test } from "../../../../test/support/serverTest.ts";
import { toInstant } from "../../../../test/support/venueTime.ts";

async function lookUp(server, staff, search) {
  const { body } = await server.sendRequest(
    staff,
    `GET /staff/look-up?search=${encodeURIComponent(search)}`,
  );
  return body;
}

async function checkIn(server, staff, entry) {
  const { body } = await server.sendRequest(
    staff,
    "POST /staff/check-ins",
    entry,
  );
  return body;
}

test.for([
  ["ZOE", ["ticket", "guest", "member"]],
  ["müller zoë", ["ticket", "guest", "member"]],
  ["zm@example", ["ticket", "guest", "member"]],
  ["jose", ["guest"]],
  ["%", []],
])("the search %s finds %j", async ([search, expectedKinds], { server }) => {
  const { staff, member } = await createScanScenario(server, {
    member: { displayName: "Zoë Muller", email: "zm@example.org" },
    pass: { guestName: "José" },
  });
  await createTestGuestPass(server, {
    hostId: member.id,
    guestName: "José",
    visitDate: "2027-03-11",
  });

  const { items } = await lookUp(server, staff, search);

  expect(items.map(({ kind }) => kind)).toEqual(expectedKinds);
});

test("a look-up is bounded and says so", async ({ server }) => {
  const { staff, member } = await createScanScenario(server);
  expect(await lookUp(server, staff, "noor")).toMatchObject({
    isTruncated: false,
  });
  for (let index = 0; index < 20; index += 1)
    await createTestGuestPass(server, { hostId: member.id });

  expect(await lookUp(server, staff, "noor")).toMatchObject({
    items: { length: 15 },
    isTruncated: true,
  });
});

test("each check-in uses one of the holder's tickets", async ({ server }) => {
  const { staff, event } = await createScanScenario(server);
  const buyer = await createTestUser(server, { displayName: "Kit Buyer" });
  for (const state of ["refunded", "valid", "valid"])
    await createTestTicket(server, {
      eventId: event.id,
      ownerId: buyer.id,
      state,
    });

  for (const [validCount, result] of [
    [2, "ok"],
    [1, "ok"],
    [0, "already_used"],
  ]) {
    const { items } = await lookUp(server, staff, "kit");
    expect(items).toMatchObject([
      { ticketCounts: { validCount, totalCount: 2 }, decision: { result } },
    ]);
    expect(await checkIn(server, staff, items[0])).toMatchObject({
      result,
      method: "manual",
    });
  }
});

test.for([
  [{}, "ok"],
  [
    { member: { status: "suspended" }, pass: { state: "revoked" } },
    "not_allowed",
  ],
])(
  "with %j every check-in gives the previewed result, %s",
  async ([overrides, result], { server }) => {
    const { staff } = await createScanScenario(server, overrides);
    const { items } = await lookUp(server, staff, "maya");

    for (const entry of items)
      expect(await checkIn(server, staff, entry)).toMatchObject(entry.decision);

    const { body } = await server.sendRequest(staff, "GET /scan/recent");
    expect(body.items).toMatchObject(
      Array(3).fill({ result, method: "manual" }),
    );
  },
);

test("a ticket that was transferred after the look-up, or an unknown subject, is invalid", async ({
  server,
}) => {
  const { staff, member, ticket } = await createScanScenario(server);
  const { items } = await lookUp(server, staff, "maya");
  await server.sendRequest(member, `POST /tickets/${ticket.id}/transfer`, {
    email: "friend@example.org",
  });

  for (const entry of [
    items[0],
    ...items.map(({ kind }) => ({ kind, subjectId: randomUUID() })),
  ]) {
    expect(await checkIn(server, staff, entry)).toMatchObject({
      result: "invalid",
    });
  }
});

test("arrivals cover every scanner, running events and today's guests", async ({
  server,
}) => {
  const { staff, member, event, pass, ticket } =
    await createScanScenario(server);
  await createTestEvent(server, {
    title: "Doors open",
    startsAt: toInstant("2027-03-10 15:00"),
  });
  await createTestEvent(server, { startsAt: toInstant("2027-03-10 15:01") });
  await createTestEvent(server, { cancelledAt: toInstant("2027-03-09 12:00") });
  for (const state of ["valid", "valid", "refunded"])
    await createTestTicket(server, {
      eventId: event.id,
      ownerId: member.id,
      state,
    });
  for (const values of [{}, { state: "revoked" }, { visitDate: "2027-03-11" }])
    await createTestGuestPass(server, { hostId: member.id, ...values });
  const otherStaff = await createTestStaff(server);
  for (const subject of [ticket, ticket, pass])
    await sendScan(server, otherStaff, subject);

  const { body } = await server.sendRequest(staff, "GET /staff/arrivals");

  expect(body).toMatchObject({
    events: [
      { title: "Open Decks Night", arrivedCount: 1, expectedCount: 3 },
      { title: "Doors open", arrivedCount: 0, expectedCount: 0 },
    ],
    guests: { arrivedCount: 1, expectedCount: 2 },
  });
});

test("the door list reaches past midnight and omits those who may not enter", async ({
  server,
}) => {
  server.setTime("2027-03-10 20:00");
  const { staff, member, event, pass, ticket } = await createScanScenario(
    server,
    {
      event: { startsAt: toInstant("2027-03-11 01:00") },
    },
  );
  const lapsedMember = await createTestMember(server, {
    displayName: "Lee Lapsed",
    expiresAt: "2027-03-09",
  });
  const suspendedMember = await createTestMember(server, {
    displayName: "Ana Suspended",
    status: "suspended",
  });
  await createTestTicket(server, {
    eventId: event.id,
    ownerId: lapsedMember.id,
    state: "refunded",
  });
  await createTestTicket(server, {
    eventId: event.id,
    ownerId: suspendedMember.id,
  });
  await createTestGuestPass(server, { hostId: member.id, state: "revoked" });
  await createTestGuestPass(server, {
    hostId: member.id,
    guestName: "Late Guest",
    visitDate: "2027-03-11",
  });

  const { body } = await server.sendRequest(staff, "GET /staff/door-list");

  expect(body).toMatchObject({
    events: [
      {
        holders: [
          { displayName: "Ana Suspended", isSuspended: true },
          {
            displayName: "Maya Okafor",
            ticketCounts: { validCount: 1, totalCount: 1 },
          },
        ],
      },
    ],
    guestDays: [
      {
        visitDate: "2027-03-10",
        guests: [{ guestName: "Noor Haddad", hostName: "Maya Okafor" }],
      },
      { visitDate: "2027-03-11", guests: [{ guestName: "Late Guest" }] },
    ],
    members: [{ displayName: "Maya Okafor", tierName: "Resident" }],
  });
  const responseText = JSON.stringify([
    body,
    await lookUp(server, staff, "maya"),
  ]);
  for (const secret of [member.qrSecret, ticket.secret, pass.code])
    expect(responseText).not.toContain(secret);
});
