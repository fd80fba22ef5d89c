import { formatInTimeZone } from "date-fns-tz/formatInTimeZone";
import { getTimezoneOffset } from "date-fns-tz/getTimezoneOffset";
import type { VenueTime } from "../model.ts";
import { addCalendarDays } from "./calendar.ts";
import { DAY_MS, MINUTE_MS } from "./units.ts";

/** A Date, ISO 8601 text or epoch milliseconds. */
export type Instant = Date | string | number;

/** A half-open range of epoch milliseconds. */
export type TimeRange = { startMs: number; endMs: number };

// UTC offsets change only on quarter hours, and one Intl look-up costs more than a database round trip.
const OFFSET_BUCKET_MS = 15 * MINUTE_MS;
const MAX_CACHED_OFFSET_COUNT = 20_000;
const offsetCache = new Map<string, number>();

// `toZonedTime` and `fromZonedTime` pass through the host's zone and are an hour
// off around the host's own clock changes. The "XXX" token depends on `timeZone` alone.
function getUtcOffsetMs(epochMs: number, timeZone: string): number {
  const cacheKey = `${Math.floor(epochMs / OFFSET_BUCKET_MS)}${timeZone}`;
  let offsetMs = offsetCache.get(cacheKey);
  if (offsetMs === undefined) {
    offsetMs = getTimezoneOffset(formatInTimeZone(epochMs, timeZone, "XXX"));
    if (offsetCache.size >= MAX_CACHED_OFFSET_COUNT) offsetCache.clear();
    offsetCache.set(cacheKey, offsetMs);
  }
  return offsetMs;
}

function getWallClockText(instant: Instant, timeZone: string): string {
  const epochMs = new Date(instant).getTime();
  return new Date(epochMs + getUtcOffsetMs(epochMs, timeZone)).toISOString();
}

/** Returns the "YYYY-MM-DD" date of `instant` in `timeZone`. */
export function getCalendarDate(instant: Instant, timeZone: string): string {
  return getWallClockText(instant, timeZone).slice(0, 10);
}

/** Returns the "HH:mm" time of `instant` in `timeZone`. */
export function getWallClockTime(instant: Instant, timeZone: string): string {
  return getWallClockText(instant, timeZone).slice(11, 16);
}

export function getToday({ now, timeZone }: VenueTime): string {
  return getCalendarDate(now, timeZone);
}

/**
 * Returns the instant at which clocks in `timeZone` show `time` on `date`.
 * A repeated time resolves to its first occurrence; a skipped time moves forward by the gap.
 */
export function resolveInstant(
  date: string,
  time: string,
  timeZone: string,
): Date {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const offsetBeforeMs = getUtcOffsetMs(wallClockMs - DAY_MS, timeZone);
  const offsetAfterMs = getUtcOffsetMs(wallClockMs + DAY_MS, timeZone);
  const offsetMs = [offsetBeforeMs, offsetAfterMs].find(
    (candidateMs) =>
      getUtcOffsetMs(wallClockMs - candidateMs, timeZone) === candidateMs,
  );
  return new Date(wallClockMs - (offsetMs ?? offsetBeforeMs));
}

export function getDayStart(date: string, timeZone: string): Date {
  return resolveInstant(date, "00:00", timeZone);
}

/** Resolves wall-clock times on `date`. An `end` at or before `start` is on the next day. */
export function resolveTimeRange(
  { date, start, end }: { date: string; start: string; end: string },
  timeZone: string,
): TimeRange {
  const endDate = end <= start ? addCalendarDays(date, 1) : date;
  return {
    startMs: resolveInstant(date, start, timeZone).getTime(),
    endMs: resolveInstant(endDate, end, timeZone).getTime(),
  };
}

/** Returns `instant` plus `offsetMs` as ISO 8601 text. */
export function shiftInstant(instant: Instant, offsetMs: number): string {
  return new Date(new Date(instant).getTime() + offsetMs).toISOString();
}
