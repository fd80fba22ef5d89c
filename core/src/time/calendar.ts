import { DAY_MS } from "./units.ts";

// A calendar date is "YYYY-MM-DD" text. `Date.parse` reads it as UTC midnight,
// so this arithmetic is independent of the host's time zone.

export function addCalendarDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

/** Returns the number of days from `fromDate` to `toDate`; negative when `toDate` is earlier. */
export function countCalendarDays(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

export function listCalendarDates(
  firstDate: string,
  dayCount: number,
): string[] {
  return Array.from({ length: dayCount }, (_, index) =>
    addCalendarDays(firstDate, index),
  );
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}

/** Returns the first date of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: string, monthOffset: number = 0): string {
  const monthStart = new Date(date);
  monthStart.setUTCMonth(monthStart.getUTCMonth() + monthOffset, 1);
  return monthStart.toISOString().slice(0, 10);
}
