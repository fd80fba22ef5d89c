import type { Availability } from "../api/studios.ts";
import type { VenueTime } from "../model.ts";
import { addCalendarDays } from "../time/calendar.ts";
import { formatDate, formatRelativeDate } from "../time/format.ts";
import { getDayRange, type Period } from "../time/periods.ts";
import { HOUR_MS, MINUTE_MS } from "../time/units.ts";
import {
  getCalendarDate,
  getDayStart,
  getToday,
  getWallClockTime,
  type TimeRange,
} from "../time/venueTime.ts";

export const SLOT_MINUTES = 30;
export const SLOT_MS = SLOT_MINUTES * MINUTE_MS;
export const MAX_DURATION_MINUTES = 240;
export const BOOKABLE_DAY_COUNT = 14;

/** Every amount by which a time zone sets its clocks back. */
const CLOCK_CHANGES_MS = [30 * MINUTE_MS, HOUR_MS, 2 * HOUR_MS];

/** Returns the range of today and the following 13 days. */
export function getBookableRange(venueTime: VenueTime): TimeRange {
  const today = getToday(venueTime);
  const endDate = addCalendarDays(today, BOOKABLE_DAY_COUNT);
  return {
    startMs: getDayStart(today, venueTime.timeZone).getTime(),
    endMs: getDayStart(endDate, venueTime.timeZone).getTime(),
  };
}

/** Slots follow the venue's clock: at UTC+5:45 they start at a quarter past and a quarter to the UTC hour. */
export function isSlotStart(instantMs: number, timeZone: string): boolean {
  const minute = Number(getWallClockTime(instantMs, timeZone).slice(3));
  return instantMs % MINUTE_MS === 0 && minute % SLOT_MINUTES === 0;
}

function splitIntoSlots({ startMs, endMs }: TimeRange): TimeRange[] {
  return Array.from({ length: (endMs - startMs) / SLOT_MS }, (_, index) => ({
    startMs: startMs + index * SLOT_MS,
    endMs: startMs + (index + 1) * SLOT_MS,
  }));
}

/** Lists the slots of `date` that have not started. */
export function listDaySlots(
  date: string,
  { now, timeZone }: VenueTime,
): TimeRange[] {
  return splitIntoSlots(getDayRange(date, timeZone)).filter(
    ({ startMs }) => startMs >= now.getTime(),
  );
}

export function listTakenSlots({
  startsAt,
  takenSlotRanges,
}: Availability): TimeRange[] {
  const originMs = Date.parse(startsAt);
  return takenSlotRanges.flatMap(([startIndex, endIndex]) =>
    splitIntoSlots({
      startMs: originMs + startIndex * SLOT_MS,
      endMs: originMs + endIndex * SLOT_MS,
    }),
  );
}

/** Returns "18:00", or "01:00 (1st)" and "01:00 (2nd)" for a time that occurs twice when clocks go back. */
export function formatSlotTime(instantMs: number, timeZone: string): string {
  const time = getWallClockTime(instantMs, timeZone);
  for (const changeMs of CLOCK_CHANGES_MS) {
    if (getWallClockTime(instantMs + changeMs, timeZone) === time)
      return `${time} (1st)`;
    if (getWallClockTime(instantMs - changeMs, timeZone) === time)
      return `${time} (2nd)`;
  }
  return time;
}

/** Returns "18:00 – 19:30". */
export function formatBookingTimes(
  { startsAt, endsAt }: Period,
  timeZone: string,
): string {
  return [startsAt, endsAt]
    .map((instant) => formatSlotTime(Date.parse(instant), timeZone))
    .join(" – ");
}

/** Returns "Sat 9 Jan, 18:00 – 19:30". */
export function formatBookingPeriod(period: Period, timeZone: string): string {
  const date = getCalendarDate(period.startsAt, timeZone);
  return `${formatDate(date)}, ${formatBookingTimes(period, timeZone)}`;
}

/** Returns "Today, 18:00 – 19:30". */
export function formatRelativeBookingPeriod(
  period: Period,
  venueTime: VenueTime,
): string {
  const date = getCalendarDate(period.startsAt, venueTime.timeZone);
  return `${formatRelativeDate(date, venueTime)}, ${formatBookingTimes(period, venueTime.timeZone)}`;
}
