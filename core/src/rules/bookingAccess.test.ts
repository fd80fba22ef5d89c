import fc from "fast-check";
import { expect, test } from "vitest";
import { MINUTE_MS } from "../time/units.ts";
import { getWallClockTime } from "../time/venueTime.ts";
import { getBookingAccessWarning } from "./bookingAccess.ts";
import { evaluateDoorAccess } from "./doorAccess.ts";

const timeZone = "America/New_York";
const FRIDAY = 5;
/** From Friday at 23:00 to Saturday at 01:00. */
const period = {
  startsAt: "2027-03-13T04:00:00.000Z",
  endsAt: "2027-03-13T06:00:00.000Z",
};

function createInput({
  user = {},
  tier = {},
  studio = {},
  hours = [["20:00", "02:00"]],
}) {
  return {
    user: { role: "member", status: "active", expiresAt: null, ...user },
    tier: {
      doorIds: ["door"],
      requiresBookingForDoorIds: ["door"],
      accessHours: hours.map(([start, end]) => ({
        weekday: FRIDAY,
        start,
        end,
      })),
      ...tier,
    },
    studio: {
      name: "Studio A",
      doorId: "door",
      doorDisabledReason: null,
      ...studio,
    },
  };
}

test.each([
  {},
  { hours: [["23:00", "01:00"]] },
  {
    hours: [
      ["20:00", "23:30"],
      ["23:30", "02:00"],
    ],
  },
  { hours: [], user: { role: "staff" } },
])("%j has no warning", (overrides) => {
  expect(
    getBookingAccessWarning(period, createInput(overrides), timeZone),
  ).toBeNull();
});

test.each([
  [{ tier: { doorIds: [] } }, "23:00. Its door is not in your tier."],
  [
    { hours: [["10:00", "22:00"]] },
    "23:00. That is outside your access hours.",
  ],
  [
    {
      hours: [
        ["20:00", "23:40"],
        ["23:45", "02:00"],
      ],
    },
    "23:40. That is outside your access hours.",
  ],
  [
    { user: { expiresAt: "2027-03-12" } },
    "00:00. Your membership ends before then.",
  ],
  [
    { studio: { doorDisabledReason: "Lock repair" } },
    "23:00. Closed: Lock repair",
  ],
])("%j warns from %s", (overrides, expectedSuffix) => {
  expect(
    getBookingAccessWarning(period, createInput(overrides), timeZone),
  ).toBe(`Studio A won't unlock for you at ${expectedSuffix}`);
});

test("the warning names the first instant at which the door rule refuses", () => {
  const startMs = Date.parse(period.startsAt);
  const getStepTime = (stepIndex) =>
    new Date(startMs + stepIndex * 10 * MINUTE_MS);
  const time = fc
    .integer({ min: -6, max: 18 })
    .map((stepIndex) => getWallClockTime(getStepTime(stepIndex), timeZone));
  fc.assert(
    fc.property(fc.array(fc.tuple(time, time), { maxLength: 3 }), (hours) => {
      const input = createInput({ hours });
      const doorInput = {
        ...input,
        door: { id: "door", disabledReason: null },
        bookings: [{ ...period, doorId: "door" }],
      };
      const refusedAt = Array.from({ length: 12 }, (_, stepIndex) =>
        getStepTime(stepIndex),
      ).find(
        (now) => !evaluateDoorAccess(doorInput, { now, timeZone }).isAllowed,
      );

      expect(getBookingAccessWarning(period, input, timeZone)).toEqual(
        refusedAt
          ? expect.stringContaining(
              `at ${getWallClockTime(refusedAt, timeZone)}.`,
            )
          : null,
      );
    }),
  );
});
