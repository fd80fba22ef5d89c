import type { BookingState, Refusal, VenueTime } from "../model.ts";
import type { Period } from "../time/periods.ts";

type StoredBooking = Period & { state: BookingState };

/** Returns the effective state: a confirmed booking is completed from `endsAt`. */
export function getBookingState(
  { state, endsAt }: Omit<StoredBooking, "startsAt">,
  { now }: VenueTime,
): BookingState {
  return state === "confirmed" && Date.parse(endsAt) <= now.getTime()
    ? "completed"
    : state;
}

/** A future booking is confirmed and has not started. At exactly `startsAt` it can still be made, so it still counts. */
export function isFutureBooking(
  { state, startsAt }: StoredBooking,
  { now }: VenueTime,
): boolean {
  return state === "confirmed" && Date.parse(startsAt) >= now.getTime();
}

export function isBookingInProgress(
  booking: StoredBooking,
  venueTime: VenueTime,
): boolean {
  return (
    getBookingState(booking, venueTime) === "confirmed" &&
    !isFutureBooking(booking, venueTime)
  );
}

/** An admin may cancel a booking until it ends. */
export function validateBookingConfirmed(
  booking: StoredBooking,
  venueTime: VenueTime,
): Refusal | null {
  switch (getBookingState(booking, venueTime)) {
    case "confirmed":
      return null;
    case "cancelled":
      return {
        code: "booking_cancelled",
        message: "This booking was cancelled.",
      };
    case "completed":
      return { code: "booking_ended", message: "This booking has ended." };
  }
}

/** A member may change or cancel a booking until it starts. */
export function validateBookingEditable(
  booking: StoredBooking,
  venueTime: VenueTime,
): Refusal | null {
  return isBookingInProgress(booking, venueTime)
    ? {
        code: "booking_started",
        message:
          "This booking has started, so it can't be changed or cancelled.",
      }
    : validateBookingConfirmed(booking, venueTime);
}
