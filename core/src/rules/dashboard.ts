import type { VenueTime } from "../model.ts";
import { addCalendarDays } from "../time/calendar.ts";
import { MINUTE_MS } from "../time/units.ts";
import {
  getToday,
  getWallClockTime,
  resolveTimeRange,
  type TimeRange,
} from "../time/venueTime.ts";

/** Later than midnight, so that one night's arrivals are counted together. */
const OPERATING_DAY_START = "06:00";

/** Returns the operating day that contains `venueTime.now`. */
export function getOperatingDayRange(venueTime: VenueTime): TimeRange {
  const { now, timeZone } = venueTime;
  const isBeforeStart = getWallClockTime(now, timeZone) < OPERATING_DAY_START;
  return resolveTimeRange(
    {
      date: addCalendarDays(getToday(venueTime), isBeforeStart ? -1 : 0),
      start: OPERATING_DAY_START,
      end: OPERATING_DAY_START,
    },
    timeZone,
  );
}

/** Sums the parts of `ranges` that lie within `bounds`, in elapsed minutes. */
export function sumOverlapMinutes(
  ranges: readonly TimeRange[],
  bounds: TimeRange,
): number {
  let overlapMs = 0;
  for (const { startMs, endMs } of ranges)
    overlapMs += Math.max(
      0,
      Math.min(endMs, bounds.endMs) - Math.max(startMs, bounds.startMs),
    );
  return Math.round(overlapMs / MINUTE_MS);
}
