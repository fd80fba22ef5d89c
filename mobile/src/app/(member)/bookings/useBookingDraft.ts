import type { Booking, BookingInput } from "@hotcue/core/api/bookings";
import { getDurationMinutes } from "@hotcue/core/rules/bookings";
import {
  getCalendarDate,
  getToday,
  getWallClockTime,
  resolveInstant,
} from "@hotcue/core/time/venueTime";
import { useState } from "react";
import { useVenueTime } from "@/src/lib/time/useVenueTime";

const DEFAULT_DURATION_MINUTES = 60;

export type BookingDraft = Partial<BookingInput> & {
  durationMinutes: number;
  /** The day on screen, which is the day of `startsAt` once that is set. */
  date: string;
  setStudioId: (studioId: string) => void;
  /** Moves a chosen start to the same wall-clock time on `date`. */
  setDate: (date: string) => void;
  setStartsAt: (startsAt: string) => void;
  setDurationMinutes: (durationMinutes: number) => void;
};

/** Holds the member's choices, which start from `editedBooking` for a change. */
export function useBookingDraft(
  editedBooking: Booking | undefined,
): BookingDraft {
  const venueTime = useVenueTime();
  const { timeZone } = venueTime;
  const today = getToday(venueTime);
  const [studioId, setStudioId] = useState(editedBooking?.studioId);
  const [startsAt, setStartsAt] = useState(editedBooking?.startsAt);
  const [chosenDate, setChosenDate] = useState(today);
  const [durationMinutes, setDurationMinutes] = useState(
    editedBooking
      ? getDurationMinutes(editedBooking)
      : DEFAULT_DURATION_MINUTES,
  );
  const date = startsAt ? getCalendarDate(startsAt, timeZone) : chosenDate;

  function setDate(nextDate: string): void {
    setChosenDate(nextDate);
    if (!startsAt || nextDate === date) return;
    const time = getWallClockTime(startsAt, timeZone);
    setStartsAt(resolveInstant(nextDate, time, timeZone).toISOString());
  }

  return {
    studioId,
    // The screen can stay open past midnight.
    date: date < today ? today : date,
    startsAt,
    durationMinutes,
    setStudioId,
    setDate,
    setStartsAt,
    setDurationMinutes,
  };
}
