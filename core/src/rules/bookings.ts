import type { BookingInput } from "../api/bookings.ts";
import type { Refusal, VenueTime } from "../model.ts";
import { countCalendarDays } from "../time/calendar.ts";
import { hasOverlap, parsePeriod, type Period } from "../time/periods.ts";
import { MINUTE_MS } from "../time/units.ts";
import {
  getCalendarDate,
  getToday,
  shiftInstant,
  type TimeRange,
} from "../time/venueTime.ts";
import { BOOKABLE_DAY_COUNT, isSlotStart } from "./bookingSlots.ts";
import { validateEventTimes } from "./events.ts";
import { validateActiveMembership, type Membership } from "./membership.ts";

export const MAX_FUTURE_BOOKING_COUNT = 3;

/** `bookingInputSchema` enforces the limits of `durationMinutes`. */
type BookingRequest = Pick<BookingInput, "startsAt" | "durationMinutes">;

/** The stored data that a request competes with. For a change, it omits the booking being changed. */
export type BookingUsage = {
  /** The studio's confirmed bookings; at least those that overlap the request. */
  takenRanges: readonly TimeRange[];
  /** The studio's closures; at least those that overlap the request. */
  closures: readonly (Period & { reason: string })[];
  /** The number of the user's bookings for which `isFutureBooking` holds. */
  futureBookingCount: number;
};

export const BOOKING_REFUSAL_STATUS_CODES = {
  membership_inactive: 403,
  start_off_boundary: 400,
  start_in_past: 400,
  start_too_far_ahead: 400,
  studio_closed: 409,
  booking_overlap: 409,
  booking_limit_reached: 409,
} as const;

export type BookingRefusal = Refusal<keyof typeof BOOKING_REFUSAL_STATUS_CODES>;

export function getBookingPeriod({
  startsAt,
  durationMinutes,
}: BookingRequest): Period {
  return {
    startsAt,
    endsAt: shiftInstant(startsAt, durationMinutes * MINUTE_MS),
  };
}

export function getDurationMinutes(period: Period): number {
  const { startMs, endMs } = parsePeriod(period);
  return (endMs - startMs) / MINUTE_MS;
}

/** Returns the request that results from applying the partial `changes` to `booking`. */
export function applyBookingChanges(
  booking: Period & { studioId: string },
  changes: Partial<BookingInput>,
): BookingInput {
  return {
    studioId: changes.studioId ?? booking.studioId,
    startsAt: changes.startsAt ?? booking.startsAt,
    durationMinutes: changes.durationMinutes ?? getDurationMinutes(booking),
  };
}

export function validateBookingStart(
  startsAt: string,
  venueTime: VenueTime,
): BookingRefusal | null {
  const { now, timeZone } = venueTime;
  const startMs = Date.parse(startsAt);
  const field = "startsAt";
  if (!isSlotStart(startMs, timeZone))
    return {
      code: "start_off_boundary",
      message: "Bookings start on the hour or at 30 minutes past.",
      field,
    };
  if (startMs < now.getTime())
    return {
      code: "start_in_past",
      message: "That start time has passed. Choose a later one.",
      field,
    };
  const dayOffset = countCalendarDays(
    getToday(venueTime),
    getCalendarDate(startMs, timeZone),
  );
  if (dayOffset >= BOOKABLE_DAY_COUNT)
    return {
      code: "start_too_far_ahead",
      message: `Choose a start within the next ${BOOKABLE_DAY_COUNT} days, counting today.`,
      field,
    };
  return null;
}

export function validateBookingLimit(
  futureBookingCount: number,
): BookingRefusal | null {
  if (futureBookingCount < MAX_FUTURE_BOOKING_COUNT) return null;
  return {
    code: "booking_limit_reached",
    message: `You've reached the limit of ${MAX_FUTURE_BOOKING_COUNT} upcoming bookings. Change or cancel one first.`,
  };
}

function validateStudioFree(
  range: TimeRange,
  { studioName, takenRanges, closures }: BookingUsage & { studioName: string },
): BookingRefusal | null {
  const closure = closures.find((period) =>
    hasOverlap(parsePeriod(period), range),
  );
  if (closure)
    return {
      code: "studio_closed",
      message: `${studioName} is closed at that time: ${closure.reason}`,
    };
  if (takenRanges.some((takenRange) => hasOverlap(takenRange, range)))
    return {
      code: "booking_overlap",
      message: `That time is already booked in ${studioName}.`,
    };
  return null;
}

/** Decides a new or changed booking. Returns the first refusal in the order of the checks. */
export function validateBookingRequest(
  request: BookingRequest,
  facts: BookingUsage & { user: Membership; studioName: string },
  venueTime: VenueTime,
): BookingRefusal | null {
  return (
    validateActiveMembership(facts.user, venueTime) ??
    validateBookingStart(request.startsAt, venueTime) ??
    validateStudioFree(parsePeriod(getBookingPeriod(request)), facts) ??
    validateBookingLimit(facts.futureBookingCount)
  );
}

export function validateClosurePeriod(
  period: Period,
  { now }: VenueTime,
): Refusal | null {
  if (Date.parse(period.endsAt) <= now.getTime())
    return {
      code: "closure_in_past",
      message: "The end must be in the future.",
      field: "endsAt",
    };
  return validateEventTimes(period);
}
