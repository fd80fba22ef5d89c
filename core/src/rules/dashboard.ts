import type { VenueTime } from "../model.ts";
import { addCalendarDays, listCalendarDates } from "../time/calendar.ts";
import { getDayRange } from "../time/periods.ts";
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

export type ReportPeriod = {
  days: (TimeRange & { date: string })[];
  /** The union of `days`. */
  bounds: TimeRange;
};

/** Returns the last `dayCount` calendar days, ending with the whole of today. */
export function getReportPeriod(
  dayCount: number,
  venueTime: VenueTime,
): ReportPeriod {
  const { timeZone } = venueTime;
  const today = getToday(venueTime);
  const firstDate = addCalendarDays(today, 1 - dayCount);
  return {
    days: listCalendarDates(firstDate, dayCount).map((date) => ({
      date,
      ...getDayRange(date, timeZone),
    })),
    bounds: {
      startMs: getDayRange(firstDate, timeZone).startMs,
      endMs: getDayRange(today, timeZone).endMs,
    },
  };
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
