import fc from "fast-check";
import { expect, test } from "vitest";
import { bookingInputSchema } from "../api/bookings.ts";
import { createPeriod } from "../time/periods.ts";
import { validateBookingRequest, validateBookingStart } from "./bookings.ts";
import { SLOT_MS } from "./bookingSlots.ts";
import {
  getBookingState,
  validateBookingConfirmed,
  validateBookingEditable,
} from "./bookingState.ts";

const now = new Date("2027-03-10T12:00:00-05:00");
const venueTime = { now, timeZone: "America/New_York" };

function createSlotRange(slotIndex, slotCount) {
  const startMs = now.getTime() + slotIndex * SLOT_MS;
  return { startMs, endMs: startMs + slotCount * SLOT_MS };
}

function getRefusalCode([slotIndex, slotCount], facts) {
  return validateBookingRequest(
    {
      startsAt: createPeriod(createSlotRange(slotIndex, slotCount)).startsAt,
      durationMinutes: slotCount * 30,
    },
    {
      user: { status: "active", expiresAt: null },
      studioName: "Studio A",
      takenRanges: [],
      closures: [],
      futureBookingCount: 0,
      ...facts,
    },
    venueTime,
  )?.code;
}

test.each([
  ["2027-03-10T12:00:00-05:00", undefined],
  ["2027-03-10T11:30:00-05:00", "start_in_past"],
  ["2027-03-10T18:15:00-05:00", "start_off_boundary"],
  ["2027-03-10T18:00:01-05:00", "start_off_boundary"],
  ["2027-03-10T18:00:00.001-05:00", "start_off_boundary"],
  ["2027-03-23T23:30:00-04:00", undefined],
  ["2027-03-24T00:00:00-04:00", "start_too_far_ahead"],
])("a start of %s gives the refusal %s", (startsAt, expectedCode) => {
  expect(validateBookingStart(startsAt, venueTime)?.code).toBe(expectedCode);
});

test.each([
  ["2027-03-12T18:00:00+05:45", undefined],
  ["2027-03-12T18:30:00+05:45", undefined],
  ["2027-03-12T12:00:00Z", "start_off_boundary"],
])(
  "in Kathmandu a start of %s gives the refusal %s",
  (startsAt, expectedCode) => {
    expect(
      validateBookingStart(startsAt, { now, timeZone: "Asia/Kathmandu" })?.code,
    ).toBe(expectedCode);
  },
);

test("the valid durations are the multiples of 30 from 30 to 240", () => {
  const candidates = Array.from({ length: 800 }, (_, index) => index / 2 - 60);

  expect(
    candidates.filter(
      (minutes) =>
        bookingInputSchema.shape.durationMinutes.safeParse(minutes).success,
    ),
  ).toEqual([30, 60, 90, 120, 150, 180, 210, 240]);
});

test("refusals are ordered: membership, closure, overlap, limit", () => {
  const range = createSlotRange(4, 2);
  const atLimit = { futureBookingCount: 3 };
  const overlapping = { ...atLimit, takenRanges: [range] };
  const closed = {
    ...overlapping,
    closures: [{ ...createPeriod(range), reason: "Repairs" }],
  };
  const lapsed = {
    ...closed,
    user: { status: "active", expiresAt: "2027-03-09" },
  };

  expect(
    [lapsed, closed, overlapping, atLimit, { futureBookingCount: 2 }].map(
      (facts) => getRefusalCode([4, 2], facts),
    ),
  ).toEqual([
    "membership_inactive",
    "studio_closed",
    "booking_overlap",
    "booking_limit_reached",
    undefined,
  ]);
});

test("a request overlaps exactly when it shares a slot with a booking", () => {
  const slotRange = fc.tuple(fc.nat(40), fc.integer({ min: 1, max: 8 }));
  const listSlotIndexes = ([slotIndex, slotCount]) =>
    Array.from({ length: slotCount }, (_, offset) => slotIndex + offset);
  fc.assert(
    fc.property(
      slotRange,
      fc.array(slotRange, { maxLength: 4 }),
      (request, bookings) => {
        const takenIndexes = new Set(bookings.flatMap(listSlotIndexes));
        const sharesSlot = listSlotIndexes(request).some((index) =>
          takenIndexes.has(index),
        );

        const code = getRefusalCode(request, {
          takenRanges: bookings.map((booking) => createSlotRange(...booking)),
        });

        expect(code).toBe(sharesSlot ? "booking_overlap" : undefined);
      },
    ),
  );
});

test.each([
  ["confirmed", 0, "confirmed", undefined, undefined],
  ["confirmed", -1, "confirmed", "booking_started", undefined],
  ["confirmed", -2, "completed", "booking_ended", "booking_ended"],
  ["cancelled", 1, "cancelled", "booking_cancelled", "booking_cancelled"],
  ["cancelled", -2, "cancelled", "booking_cancelled", "booking_cancelled"],
])(
  "a %s two-slot booking at slot offset %i is %s",
  (state, slotIndex, expectedState, expectedMemberCode, expectedAdminCode) => {
    const booking = { state, ...createPeriod(createSlotRange(slotIndex, 2)) };

    expect(getBookingState(booking, venueTime)).toBe(expectedState);
    expect(validateBookingEditable(booking, venueTime)?.code).toBe(
      expectedMemberCode,
    );
    expect(validateBookingConfirmed(booking, venueTime)?.code).toBe(
      expectedAdminCode,
    );
  },
);
