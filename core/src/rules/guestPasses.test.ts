import fc from "fast-check";
import { expect, test } from "vitest";
import { addCalendarDays } from "../time/calendar.ts";
import {
  getAllowancePeriod,
  validateAllowance,
  validateVisitDate,
} from "./guestPasses.ts";

const timeZone = "America/New_York";
// 23:30 on 10 March in New York is 11 March in UTC.
const venueTime = { now: new Date("2027-03-10T23:30:00-05:00"), timeZone };

test.each([
  [
    "2027-03-31T23:59:59-04:00",
    "2027-03-01T05:00:00.000Z",
    "2027-04-01T04:00:00.000Z",
    "2027-04-01",
  ],
  [
    "2027-12-01T00:00:00-05:00",
    "2027-12-01T05:00:00.000Z",
    "2028-01-01T05:00:00.000Z",
    "2028-01-01",
  ],
])(
  "the allowance period at %s is the venue's calendar month",
  (instant, startsAt, endsAt, resetDate) => {
    expect(getAllowancePeriod({ now: new Date(instant), timeZone })).toEqual({
      startsAt,
      endsAt,
      resetDate,
    });
  },
);

test("allowance periods contain their instant and leave no gap, in any time zone", () => {
  fc.assert(
    fc.property(
      fc.date({
        min: new Date("2020-01-01"),
        max: new Date("2040-01-01"),
        noInvalidDate: true,
      }),
      fc.constantFrom(
        timeZone,
        "Asia/Tokyo",
        "Asia/Kathmandu",
        "America/Asuncion",
        "Pacific/Kiritimati",
      ),
      (now, venueZone) => {
        const { startsAt, endsAt } = getAllowancePeriod({
          now,
          timeZone: venueZone,
        });
        expect(Date.parse(startsAt)).toBeLessThanOrEqual(now.getTime());
        expect(Date.parse(endsAt)).toBeGreaterThan(now.getTime());
        expect(
          getAllowancePeriod({ now: new Date(endsAt), timeZone: venueZone })
            .startsAt,
        ).toBe(endsAt);
      },
    ),
  );
});

test.each([
  [2, 1, undefined],
  [
    2,
    2,
    "You've reached your monthly limit of 2 guest passes. You can invite again on 1 Apr.",
  ],
  [
    1,
    5,
    "You've reached your monthly limit of 1 guest pass. You can invite again on 1 Apr.",
  ],
  [
    0,
    0,
    "Your membership has a monthly limit of 0 guest passes. Ask staff about a tier that includes them.",
  ],
])(
  "a limit of %i with %i used gives %s",
  (limit, usedCount, expectedMessage) => {
    expect(
      validateAllowance({ limit, usedCount, resetDate: "2027-04-01" })?.message,
    ).toBe(expectedMessage);
  },
);

test.each([
  ["2027-03-10", null, undefined],
  ["2027-05-09", null, undefined],
  ["2027-03-20", "2027-03-20", undefined],
  [
    "2027-03-09",
    null,
    "That date is in the past. Choose today or a later date.",
  ],
  [
    "2027-05-10",
    "2028-01-01",
    "You can invite up to 60 days ahead. Choose 9 May 2027 or an earlier date.",
  ],
  [
    "2027-03-21",
    "2027-03-20",
    "Your membership ends on 20 Mar 2027. Choose that date or an earlier one.",
  ],
])(
  "a visit on %s with a membership until %s gives %s",
  (visitDate, expiresAt, expectedMessage) => {
    expect(
      validateVisitDate(visitDate, { expiresAt }, venueTime)?.message,
    ).toBe(expectedMessage);
  },
);

test("a visit date is valid from today until the earlier of 60 days ahead and the host's expiry", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -5, max: 70 }),
      fc.integer({ min: 0, max: 70 }),
      (visitOffset, expiryOffset) => {
        const refusal = validateVisitDate(
          addCalendarDays("2027-03-10", visitOffset),
          { expiresAt: addCalendarDays("2027-03-10", expiryOffset) },
          venueTime,
        );
        expect(refusal === null).toBe(
          visitOffset >= 0 && visitOffset <= Math.min(60, expiryOffset),
        );
      },
    ),
  );
});
