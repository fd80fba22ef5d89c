import type { VenueTime } from "../model.ts";
import { addCalendarDays } from "../time/calendar.ts";
import { HOUR_MS } from "../time/units.ts";
import {
  getDayStart,
  getToday,
  getWallClockTime,
  shiftInstant,
} from "../time/venueTime.ts";

/** Reminders that concern a whole day wait until this venue time. */
const DAILY_REMINDER_TIME = "09:00";
const MIN_EVENT_NOTICE_MS = 3 * HOUR_MS;
export const MEMBERSHIP_NOTICE_DAYS = 7;

/** Inclusive upper bounds: a reminder is due for everything between `now` and its bound. */
export type ReminderHorizons = {
  bookingStartsAt: string;
  eventStartsAt: string;
  /** Null while no membership reminder is due. */
  membershipExpiresAt: string | null;
};

export function getReminderHorizons(venueTime: VenueTime): ReminderHorizons {
  const { now, timeZone } = venueTime;
  const today = getToday(venueTime);
  const isDaytime = getWallClockTime(now, timeZone) >= DAILY_REMINDER_TIME;
  const restOfDayMs =
    getDayStart(addCalendarDays(today, 1), timeZone).getTime() - now.getTime();
  return {
    bookingStartsAt: shiftInstant(now, HOUR_MS),
    eventStartsAt: shiftInstant(
      now,
      Math.max(MIN_EVENT_NOTICE_MS, isDaytime ? restOfDayMs : 0),
    ),
    membershipExpiresAt: isDaytime
      ? addCalendarDays(today, MEMBERSHIP_NOTICE_DAYS)
      : null,
  };
}
