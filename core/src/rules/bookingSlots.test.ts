import fc from "fast-check";
import { expect, test } from "vitest";
import { addCalendarDays, listCalendarDates } from "../time/calendar.ts";
import { getCalendarDate, getDayStart } from "../time/venueTime.ts";
import {
  formatBookingPeriod,
  formatSlotTime,
  getBookableRange,
  isSlotStart,
  listDaySlots,
  listTakenSlots,
  SLOT_MS,
} from "./bookingSlots.ts";

const NEW_YORK = "America/New_York";
const TIME_ZONES = [
  NEW_YORK,
  "Asia/Kathmandu",
  "Pacific/Chatham",
  "Australia/Lord_Howe",
  "America/Santiago",
  "America/Havana",
];

function listSlotLabels(date, timeZone, now = new Date(0)) {
  return listDaySlots(date, { now, timeZone }).map(({ startMs }) =>
    formatSlotTime(startMs, timeZone),
  );
}

test.each([
  [NEW_YORK, "2027-03-13", 48],
  [NEW_YORK, "2027-03-14", 46],
  [NEW_YORK, "2027-11-07", 50],
  ["Pacific/Chatham", "2027-04-04", 50],
  ["Australia/Lord_Howe", "2027-04-04", 49],
  ["America/Havana", "2027-03-14", 46],
  ["America/Havana", "2027-11-07", 50],
])(
  "%s on %s has %i distinctly labelled slots",
  (timeZone, date, expectedCount) => {
    const labels = listSlotLabels(date, timeZone);

    expect(labels).toHaveLength(expectedCount);
    expect(new Set(labels).size).toBe(expectedCount);
  },
);

test("only the repeated hour has an occurrence in its label", () => {
  expect(listSlotLabels("2027-11-07", NEW_YORK).slice(1, 7)).toEqual([
    "00:30",
    "01:00 (1st)",
    "01:30 (1st)",
    "01:00 (2nd)",
    "01:30 (2nd)",
    "02:00",
  ]);
  expect(
    formatBookingPeriod(
      { startsAt: "2027-11-07T05:00:00Z", endsAt: "2027-11-07T06:00:00Z" },
      NEW_YORK,
    ),
  ).toBe("Sun 7 Nov, 01:00 (1st) – 01:00 (2nd)");
});

test.each([
  ["23:00:00.000", ["23:00", "23:30"]],
  ["23:00:00.001", ["23:30"]],
  ["23:45:00.000", []],
])("at %s the remaining slots are %j", (time, expectedLabels) => {
  expect(
    listSlotLabels(
      "2027-03-10",
      NEW_YORK,
      new Date(`2027-03-10T${time}-05:00`),
    ),
  ).toEqual(expectedLabels);
});

test("slot indexes count elapsed time across a clock change", () => {
  const slots = listTakenSlots({
    startsAt: "2027-03-14T05:00:00.000Z",
    takenSlotRanges: [[3, 5]],
  });

  expect(slots.map(({ startMs }) => formatSlotTime(startMs, NEW_YORK))).toEqual(
    ["01:30", "03:00"],
  );
});

test("the slots of 14 days tile the bookable range in every time zone", () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...TIME_ZONES),
      fc.nat(364),
      (timeZone, dayOffset) => {
        const today = addCalendarDays("2027-01-01", dayOffset);
        const venueTime = { now: getDayStart(today, timeZone), timeZone };
        const { startMs, endMs } = getBookableRange(venueTime);

        const slots = listCalendarDates(today, 14).flatMap((date) =>
          listDaySlots(date, venueTime).map((slot) => ({ ...slot, date })),
        );

        const misplacedSlots = slots.filter(
          (slot, index) =>
            slot.startMs !== startMs + index * SLOT_MS ||
            !isSlotStart(slot.startMs, timeZone) ||
            getCalendarDate(slot.startMs, timeZone) !== slot.date,
        );
        expect(misplacedSlots).toEqual([]);
        expect(slots.at(-1).endMs).toBe(endMs);
      },
    ),
    { numRuns: 25 },
  );
});
