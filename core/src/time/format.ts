import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import type { VenueTime } from "../model.ts";
import { countCalendarDays } from "./calendar.ts";
import {
  getCalendarDate,
  getToday,
  getWallClockTime,
  type Instant,
} from "./venueTime.ts";

export const WEEKDAY_NAMES = [
  "Sunday",
  "Monday",
  "Tuesday",
  "Wednesday",
  "Thursday",
  "Friday",
  "Saturday",
] as const;

const DATE_PATTERNS = {
  /** Sat 9 */
  weekdayDay: "EEE d",
  /** 9 Jan */
  dayMonth: "d MMM",
  /** Sat 9 Jan */
  short: "EEE d MMM",
  /** 9 Jan 2027 */
  withYear: "d MMM yyyy",
  /** Saturday 9 January */
  long: "EEEE d MMMM",
};

const RELATIVE_DAY_LABELS: Record<number, string> = {
  [-1]: "Yesterday",
  0: "Today",
  1: "Tomorrow",
};

export function formatDate(
  date: string,
  style: keyof typeof DATE_PATTERNS = "short",
): string {
  return format(parseISO(date), DATE_PATTERNS[style]);
}

/** Returns "Today", "Tomorrow", "Yesterday", "Sat 9 Jan" or, in another year, "9 Jan 2028". */
export function formatRelativeDate(date: string, venueTime: VenueTime): string {
  const today = getToday(venueTime);
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return (
    RELATIVE_DAY_LABELS[countCalendarDays(today, date)] ??
    formatDate(date, isSameYear ? "short" : "withYear")
  );
}

/** Returns "Sat 9 Jan, 22:00". */
export function formatDateTime(instant: Instant, timeZone: string): string {
  return `${formatDate(getCalendarDate(instant, timeZone))}, ${getWallClockTime(instant, timeZone)}`;
}

/** Returns "22:00 – 04:00". */
export function formatTimeRange(
  start: Instant,
  end: Instant,
  timeZone: string,
): string {
  return `${getWallClockTime(start, timeZone)} – ${getWallClockTime(end, timeZone)}`;
}

/** Returns "Sat 9 Jan, 22:00 – 04:00". The end has its own date when the range lasts a day or more. */
export function formatDateTimeRange(
  start: Instant,
  end: Instant,
  timeZone: string,
): string {
  const dayCount = countCalendarDays(
    getCalendarDate(start, timeZone),
    getCalendarDate(end, timeZone),
  );
  const endTime = getWallClockTime(end, timeZone);
  const isUnderOneDay =
    dayCount === 0 ||
    (dayCount === 1 && endTime < getWallClockTime(start, timeZone));
  return `${formatDateTime(start, timeZone)} – ${isUnderOneDay ? endTime : formatDateTime(end, timeZone)}`;
}

/** Returns a sentence fragment: "at 22:52" for today, otherwise "on Sat 9 Jan at 22:52". */
export function formatInstantPhrase(
  instant: Instant,
  venueTime: VenueTime,
): string {
  const date = getCalendarDate(instant, venueTime.timeZone);
  const timePhrase = `at ${getWallClockTime(instant, venueTime.timeZone)}`;
  return date === getToday(venueTime)
    ? timePhrase
    : `on ${formatDate(date)} ${timePhrase}`;
}

/** Returns "30 min", "2 h" or "1 h 30 min". */
export function formatDuration(durationMinutes: number): string {
  const hourCount = Math.floor(durationMinutes / 60);
  const minuteCount = durationMinutes % 60;
  if (hourCount === 0) return `${minuteCount} min`;
  return minuteCount === 0
    ? `${hourCount} h`
    : `${hourCount} h ${minuteCount} min`;
}

/** Returns "2027-01-09 22:00", which spreadsheets read as a date and time. */
export function formatSpreadsheetDateTime(
  instant: Instant,
  timeZone: string,
): string {
  return `${getCalendarDate(instant, timeZone)} ${getWallClockTime(instant, timeZone)}`;
}

/** Returns "Today, 22:00", "Sat 9 Jan, 22:00" or, in another year, "9 Jan 2028, 22:00". */
export function formatRelativeDateTime(
  instant: Instant,
  venueTime: VenueTime,
): string {
  const { timeZone } = venueTime;
  return `${formatRelativeDate(getCalendarDate(instant, timeZone), venueTime)}, ${getWallClockTime(instant, timeZone)}`;
}
