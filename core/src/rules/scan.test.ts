import fc from "fast-check";
import { expect, test } from "vitest";
import {
  createVenueTime,
  TIME_ZONE,
  toInstant,
} from "../../../test/support/venueTime.ts";
import { TICKET_STATES, USER_STATUSES } from "../model.ts";
import {
  evaluateGuestPassScan,
  evaluateMemberScan,
  evaluateTicketScan,
  getScanLabel,
  isEarlyTicket,
} from "./scan.ts";

const EVENT = {
  title: "Open Decks Night",
  startsAt: toInstant("2027-03-13 22:00"),
  endsAt: toInstant("2027-03-14 04:00"),
  cancelledAt: null,
};
const TICKET = {
  state: "valid",
  usedAt: null,
  owner: { status: "active" },
  event: EVENT,
};
const USED_AT = toInstant("2027-03-09 22:52");

test.for([
  ["2027-03-13 18:59", "Too early"],
  ["2027-03-13 19:00", "Checked in"],
  ["2027-03-14 03:59", "Checked in"],
  ["2027-03-14 04:00", "Expired"],
])("a ticket at %s is %s", ([time, expectedLabel]) => {
  expect(
    getScanLabel(evaluateTicketScan(TICKET, "valid", createVenueTime(time))),
  ).toBe(expectedLabel);
});

test.for([
  ["2027-03-12 23:59", "Too early"],
  ["2027-03-13 00:00", "Checked in"],
  ["2027-03-13 23:59", "Checked in"],
  ["2027-03-14 00:00", "Expired"],
])("a pass at %s is %s", ([time, expectedLabel]) => {
  const pass = { state: "active", visitDate: "2027-03-13", checkedInAt: null };
  expect(getScanLabel(evaluateGuestPassScan(pass, createVenueTime(time)))).toBe(
    expectedLabel,
  );
});

test.for([
  [{ state: "refunded", usedAt: USED_AT }, "invalid_signature", "matches no"],
  [
    { state: "refunded", usedAt: USED_AT },
    "outside_window",
    "First used on Tue 9 Mar at 22:52",
  ],
  [
    { event: { ...EVENT, cancelledAt: USED_AT } },
    "outside_window",
    "cancelled",
  ],
  [{ state: "refunded" }, "outside_window", "refunded"],
  [{}, "outside_window", "live code"],
  [{}, "valid", "suspended"],
])(
  "the first failed check decides for a suspended holder's early ticket: %j, %s",
  ([values, verification, expectedText]) => {
    const ticket = { ...TICKET, owner: { status: "suspended" }, ...values };
    expect(
      evaluateTicketScan(ticket, verification, createVenueTime()).reason,
    ).toContain(expectedText);
  },
);

test.for([
  ["invalid_signature", "Not valid"],
  ["outside_window", "Old code"],
  ["valid", "Not allowed"],
])(
  "a suspended member's card with verification %s is %s",
  ([verification, expectedLabel]) => {
    const member = { status: "suspended", expiresAt: null };
    expect(
      getScanLabel(evaluateMemberScan(member, verification, createVenueTime())),
    ).toBe(expectedLabel);
  },
);

test("an override admits an early ticket and changes no other decision", () => {
  const ticketArbitrary = fc.record({
    state: fc.constantFrom(...TICKET_STATES),
    usedAt: fc.constantFrom(null, null, USED_AT),
    owner: fc.record({ status: fc.constantFrom(...USER_STATUSES) }),
    event: fc.constantFrom(EVENT, EVENT, { ...EVENT, cancelledAt: USED_AT }),
  });
  fc.assert(
    fc.property(
      ticketArbitrary,
      fc.constantFrom("valid", "outside_window", "invalid_signature"),
      fc.date({
        min: new Date("2027-03-13"),
        max: new Date("2027-03-15"),
        noInvalidDate: true,
      }),
      (ticket, verification, now) => {
        const venueTime = { now, timeZone: TIME_ZONE };
        const decision = evaluateTicketScan(ticket, verification, venueTime);
        const overrideDecision = evaluateTicketScan(
          ticket,
          verification,
          venueTime,
          { isOverride: true },
        );

        expect(overrideDecision).toMatchObject(
          isEarlyTicket({ kind: "ticket", ...decision })
            ? { result: "ok" }
            : decision,
        );
        expect(decision.color === "green").toBe(decision.result === "ok");
        if (overrideDecision.result !== "ok") return;
        expect([verification, ticket.state, ticket.usedAt]).toEqual([
          "valid",
          "valid",
          null,
        ]);
        expect(ticket.owner.status).not.toBe("suspended");
      },
    ),
    { numRuns: 500 },
  );
});
