import fc from "fast-check";
import { expect, test } from "vitest";
import {
  addCalendarDays,
  countCalendarDays,
  getMonthStart,
} from "./calendar.ts";
import { formatDateTimeRange, formatRelativeDate } from "./format.ts";
import { HOUR_MS } from "./units.ts";
import {
  getCalendarDate,
  getWallClockTime,
  resolveInstant,
  resolveTimeRange,
} from "./venueTime.ts";

const NEW_YORK = "America/New_York";
const timeZoneArbitrary = fc.constantFrom(
  NEW_YORK,
  "Europe/London",
  "Asia/Kathmandu",
  "Australia/Lord_Howe",
  "America/Santiago",
  "UTC",
);
// Within three days of a clock change in one of the zones, or in the host's.
const epochMsArbitrary = fc
  .tuple(
    fc.constantFrom(
      "2027-03-14",
      "2027-03-28",
      "2027-04-04",
      "2027-09-05",
      "2027-10-03",
      "2027-10-31",
      "2027-11-07",
    ),
    fc.integer({ min: -72 * HOUR_MS, max: 72 * HOUR_MS }),
  )
  .map(([date, offsetMs]) => Date.parse(date) + offsetMs);

test("wall-clock conversion agrees with Intl and round-trips", () => {
  fc.assert(
    fc.property(epochMsArbitrary, timeZoneArbitrary, (epochMs, timeZone) => {
      const [date, time] = [
        getCalendarDate(epochMs, timeZone),
        getWallClockTime(epochMs, timeZone),
      ];
      expect(`${date} ${time}`).toBe(
        new Date(epochMs).toLocaleString("sv-SE", { timeZone }).slice(0, 16),
      );
      const instant = resolveInstant(date, time, timeZone);
      expect([
        getCalendarDate(instant, timeZone),
        getWallClockTime(instant, timeZone),
      ]).toEqual([date, time]);
      expect(instant.getTime()).toBeLessThanOrEqual(epochMs);
    }),
    { numRuns: 1000 },
  );
});

test("a venue time that the host's zone skips is unchanged", () => {
  expect(getWallClockTime("2027-03-28T06:30:00Z", NEW_YORK)).toBe("02:30");
});

test("a skipped time moves forward and a repeated time is its first occurrence", () => {
  expect(resolveInstant("2027-03-14", "02:30", NEW_YORK).toISOString()).toBe(
    "2027-03-14T07:30:00.000Z",
  );
  expect(resolveInstant("2027-11-07", "01:30", NEW_YORK).toISOString()).toBe(
    "2027-11-07T05:30:00.000Z",
  );
});

test.each([
  ["2027-03-13", 24],
  ["2027-03-14", 23],
  ["2027-11-07", 25],
])("00:00–00:00 on %s lasts %i hours", (date, expectedHourCount) => {
  const { startMs, endMs } = resolveTimeRange(
    { date, start: "00:00", end: "00:00" },
    NEW_YORK,
  );
  expect((endMs - startMs) / HOUR_MS).toBe(expectedHourCount);
});

test("calendar arithmetic crosses months and years", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -2000, max: 2000 }),
      (dayCount) =>
        countCalendarDays(
          "2027-03-10",
          addCalendarDays("2027-03-10", dayCount),
        ) === dayCount,
    ),
  );
  expect(getMonthStart("2027-01-31", 1)).toBe("2027-02-01");
  expect(getMonthStart("2027-12-31", 1)).toBe("2028-01-01");
});

test("labels use venue time", () => {
  const venueTime = {
    now: new Date("2027-01-10T03:00:00Z"),
    timeZone: NEW_YORK,
  };
  expect(
    ["2027-01-09", "2027-01-10", "2027-01-12", "2028-01-12"].map((date) =>
      formatRelativeDate(date, venueTime),
    ),
  ).toEqual(["Today", "Tomorrow", "Tue 12 Jan", "12 Jan 2028"]);
  expect(
    formatDateTimeRange(venueTime.now, "2027-01-10T09:00:00Z", NEW_YORK),
  ).toBe("Sat 9 Jan, 22:00 – 04:00");
  expect(
    formatDateTimeRange(venueTime.now, "2027-01-11T04:00:00Z", NEW_YORK),
  ).toBe("Sat 9 Jan, 22:00 – Sun 10 Jan, 23:00");
});
