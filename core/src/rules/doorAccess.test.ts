import fc from "fast-check";
import { expect, test } from "vitest";
import { MINUTE_MS } from "../time/units.ts";
import { evaluateDoorAccess } from "./doorAccess.ts";

const timeZone = "America/New_York";
const SUNDAY_START_MS = Date.parse("2027-01-03T00:00:00-05:00");
const DAY_MINUTES = 24 * 60;
const WEEK_MINUTES = 7 * DAY_MINUTES;
const ALL_HOURS = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
  weekday,
  start: "00:00",
  end: "00:00",
}));

function evaluateAt(
  instant,
  { user = {}, tier = {}, door = {}, bookings = [] } = {},
) {
  return evaluateDoorAccess(
    {
      user: { role: "member", status: "active", expiresAt: null, ...user },
      tier: tier && {
        doorIds: ["door"],
        accessHours: ALL_HOURS,
        requiresBookingForDoorIds: [],
        ...tier,
      },
      door: { id: "door", disabledReason: null, ...door },
      bookings,
    },
    { now: new Date(instant), timeZone },
  );
}

function formatMinutes(minutes) {
  return new Date(minutes * MINUTE_MS).toISOString().slice(11, 16);
}

test.each([
  [{}, true, "Open to you at any hour"],
  [
    { user: { status: "suspended" }, tier: { doorIds: [] } },
    false,
    "Your membership is suspended. Please talk to staff.",
  ],
  [{ tier: { doorIds: [], accessHours: [] } }, false, "Not in your tier"],
  [
    { tier: { accessHours: [], requiresBookingForDoorIds: ["door"] } },
    false,
    "Your tier has no access hours",
  ],
  [
    { user: { role: "staff" }, tier: { accessHours: [] } },
    true,
    "Open to you at any hour",
  ],
  [{ user: { role: "admin" }, tier: null }, false, "Not in your tier"],
  [
    { user: { role: "admin" }, tier: { requiresBookingForDoorIds: ["door"] } },
    false,
    "Needs a booking",
  ],
  [{ user: { expiresAt: "2027-01-07" } }, true, "Open to you until 00:00"],
])("%j gives isAllowed %s: %s", (input, isAllowed, reason) => {
  expect(evaluateAt("2027-01-07T12:00:00-05:00", input)).toMatchObject({
    isAllowed,
    reason,
  });
});

test.each([
  ["17:44:59", false, "Opens at 17:45 for your booking"],
  ["17:45:00", true, "Open to you until 20:00"],
  ["19:59:59", true, "Open to you until 20:00"],
  ["20:00:00", false, "Needs a booking"],
])(
  "with consecutive bookings of 18:00–20:00, %s gives isAllowed %s",
  (time, isAllowed, reason) => {
    const bookings = [
      {
        doorId: "door",
        startsAt: "2027-01-07T18:00:00-05:00",
        endsAt: "2027-01-07T19:00:00-05:00",
      },
      {
        doorId: "door",
        startsAt: "2027-01-07T19:00:00-05:00",
        endsAt: "2027-01-07T20:00:00-05:00",
      },
      {
        doorId: "other",
        startsAt: "2027-01-07T17:00:00-05:00",
        endsAt: "2027-01-07T21:00:00-05:00",
      },
    ];
    expect(
      evaluateAt(`2027-01-07T${time}-05:00`, {
        tier: { requiresBookingForDoorIds: ["door"] },
        bookings,
      }),
    ).toMatchObject({ isAllowed, reason });
  },
);

test("access hours and nextChangeAt agree with a minute-by-minute model of the week", () => {
  const minutesArbitrary = fc.nat(47).map((index) => index * 30);
  const entryArbitrary = fc.record({
    weekday: fc.nat(6),
    start: minutesArbitrary,
    end: minutesArbitrary,
  });
  fc.assert(
    fc.property(
      fc.array(entryArbitrary, { maxLength: 12 }),
      fc.nat(WEEK_MINUTES - 1),
      (entries, currentMinute) => {
        function isOpenAt(minute) {
          return entries.some(
            ({ weekday, start, end }) =>
              (minute - weekday * DAY_MINUTES - start + WEEK_MINUTES) %
                WEEK_MINUTES <
              end - start + (end <= start ? DAY_MINUTES : 0),
          );
        }
        const changeMinute = Array.from(
          { length: WEEK_MINUTES },
          (_, index) => currentMinute + index,
        ).find((minute) => isOpenAt(minute) !== isOpenAt(currentMinute));
        const accessHours = entries.map(({ weekday, start, end }) => ({
          weekday,
          start: formatMinutes(start),
          end: formatMinutes(end),
        }));

        expect(
          evaluateAt(SUNDAY_START_MS + currentMinute * MINUTE_MS, {
            tier: { accessHours },
          }),
        ).toMatchObject({
          isAllowed: isOpenAt(currentMinute),
          nextChangeAt:
            changeMinute === undefined
              ? null
              : new Date(
                  SUNDAY_START_MS + changeMinute * MINUTE_MS,
                ).toISOString(),
        });
      },
    ),
    { numRuns: 300 },
  );
});
