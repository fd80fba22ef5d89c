import fc from "fast-check";
import { expect, test } from "vitest";
import {
  addCalendarDays,
  countCalendarDays,
  getWeekday,
} from "../time/calendar.ts";
import {
  getWeekStart,
  isSlotOnNow,
  listLineups,
  listTodaySlots,
  planWeekCopy,
  suggestNextSlot,
} from "./schedule.ts";

const timeZone = "America/New_York";

function createSlot(date, start, end, overrides = {}) {
  return {
    date,
    start,
    end,
    role: "dj",
    performerName: "Lumen",
    room: "Main room",
    ...overrides,
  };
}

const timeArbitrary = fc
  .integer({ min: 0, max: 47 })
  .map((index) => new Date(index * 30 * 60_000).toISOString().slice(11, 16));
// The week after these dates contains the start of daylight saving time.
const slotArbitrary = fc.record({
  date: fc
    .integer({ min: 0, max: 6 })
    .map((offset) => addCalendarDays("2027-03-01", offset)),
  start: timeArbitrary,
  end: timeArbitrary,
  role: fc.constantFrom("dj", "instructor"),
  performerName: fc.constantFrom("Lumen", "Junie B"),
  room: fc.constantFrom("Main room", "Lab"),
});

test.each([
  ["2027-01-09T12:00", ["21:00", "23:00"], []],
  ["2027-01-09T21:00", ["21:00", "23:00"], ["21:00"]],
  ["2027-01-09T23:00", ["21:00", "23:00"], ["23:00"]],
  ["2027-01-10T00:30", ["23:00", "13:00"], ["23:00"]],
  ["2027-01-10T02:00", ["13:00"], []],
])(
  "at %s, Today lists the slots of %j, and %j is on now",
  (wallClockText, expectedStarts, expectedRunningStarts) => {
    const slots = [
      createSlot("2027-01-10", "13:00", "15:00"),
      createSlot("2027-01-09", "23:00", "02:00"),
      createSlot("2027-01-09", "21:00", "23:00"),
    ];
    const venueTime = { now: new Date(`${wallClockText}-05:00`), timeZone };

    expect(listTodaySlots(slots, venueTime).map(({ start }) => start)).toEqual(
      expectedStarts,
    );
    expect(
      slots
        .filter((slot) => isSlotOnNow(slot, venueTime))
        .map(({ start }) => start),
    ).toEqual(expectedRunningStarts);
  },
);

test("a set until 02:00 is on through the repeated hour of a clock change", () => {
  const now = new Date("2027-11-07T01:30-05:00");
  expect(
    isSlotOnNow(createSlot("2027-11-06", "23:00", "02:00"), { now, timeZone }),
  ).toBe(true);
});

test("Today contains every slot that is on now", () => {
  fc.assert(
    fc.property(
      fc.array(slotArbitrary),
      fc.date({
        min: new Date("2027-03-01"),
        max: new Date("2027-03-09"),
        noInvalidDate: true,
      }),
      (slots, now) => {
        const venueTime = { now, timeZone };
        expect(listTodaySlots(slots, venueTime)).toEqual(
          expect.arrayContaining(
            slots.filter((slot) => isSlotOnNow(slot, venueTime)),
          ),
        );
      },
    ),
  );
});

test("a lineup uses the earliest uploaded graphic of its date, otherwise a generated one", () => {
  const slots = [
    createSlot("2027-01-09", "23:00", "02:00", { graphicUrl: "/images/late" }),
    createSlot("2027-01-09", "21:00", "23:00", { graphicUrl: "/images/early" }),
    createSlot("2027-01-09", "19:00", "21:00", { graphicUrl: null }),
    createSlot("2027-01-10", "13:00", "15:00", { graphicUrl: null }),
  ];
  expect(listLineups(slots, (date) => `/generated/${date}`)).toEqual([
    { date: "2027-01-09", graphicUrl: "/images/early" },
    { date: "2027-01-10", graphicUrl: "/generated/2027-01-10" },
  ]);
});

test("a week starts on the Monday at most six days earlier", () => {
  fc.assert(
    fc.property(fc.nat(5000), (offset) => {
      const date = addCalendarDays("2020-01-01", offset);
      expect(getWeekday(getWeekStart(date))).toBe(1);
      expect([0, 1, 2, 3, 4, 5, 6]).toContain(
        countCalendarDays(getWeekStart(date), date),
      );
    }),
  );
});

test("copying to an empty week moves every slot by seven days, and repeating it adds nothing", () => {
  fc.assert(
    fc.property(fc.array(slotArbitrary), (slots) => {
      const copies = planWeekCopy(slots, []);
      expect(copies).toEqual(
        slots.map((slot) => ({ ...slot, date: addCalendarDays(slot.date, 7) })),
      );
      expect(planWeekCopy(slots, copies)).toEqual([]);
    }),
    { examples: [[[createSlot("2027-03-07", "02:00", "03:00")]]] },
  );
});

test.each([
  ["the room is taken", "22:00", { performerName: "Junie B" }, 0],
  ["the performer is in another room", "22:00", { room: "Lab" }, 0],
  [
    "another performer is in another room",
    "22:00",
    { performerName: "Junie B", room: "Lab" },
    1,
  ],
  ["the next slot starts at its end", "23:00", {}, 1],
])(
  "when %s, a slot at %s with %j leaves %i copies",
  (_, start, overrides, expectedCount) => {
    expect(
      planWeekCopy(
        [createSlot("2027-03-01", "21:00", "23:00")],
        [createSlot("2027-03-08", start, "01:00", overrides)],
      ),
    ).toHaveLength(expectedCount);
  },
);

test.each([
  [undefined, { start: "20:00", end: "22:00", room: "" }],
  [
    createSlot("2027-01-09", "21:00", "23:00"),
    { start: "23:00", end: "01:00", room: "Main room" },
  ],
  [
    createSlot("2027-01-09", "23:00", "02:00"),
    { start: "20:00", end: "22:00", room: "Main room" },
  ],
])("the slot suggested after %j is %j", (previousSlot, expectedSlot) => {
  expect(suggestNextSlot("2027-01-09", previousSlot)).toMatchObject({
    ...expectedSlot,
    date: "2027-01-09",
    performerName: "",
  });
});
