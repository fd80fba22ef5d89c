import type { AccessHours } from "../api/tiers.ts";
import type { VenueTime } from "../model.ts";
import {
  addCalendarDays,
  getWeekday,
  listCalendarDates,
} from "../time/calendar.ts";
import { mergeTimeRanges } from "../time/periods.ts";
import { DAY_MS } from "../time/units.ts";
import {
  getToday,
  resolveTimeRange,
  type TimeRange,
} from "../time/venueTime.ts";

// Hours repeat weekly, so a range that is still open after 8 days never closes.
const UNBOUNDED_RANGE_MS = 8 * DAY_MS;
const SEARCH_DAY_COUNT = 11;

/**
 * Returns the continuous access range that contains `now`, otherwise the next one,
 * or null for empty `accessHours`. `endMs` is Infinity for round-the-clock access.
 */
export function findAccessRange(
  accessHours: AccessHours,
  venueTime: VenueTime,
): TimeRange | null {
  const nowMs = venueTime.now.getTime();
  const yesterday = addCalendarDays(getToday(venueTime), -1);
  const ranges = listCalendarDates(yesterday, SEARCH_DAY_COUNT).flatMap(
    (date) => {
      const weekday = getWeekday(date);
      return accessHours
        .filter((entry) => entry.weekday === weekday)
        .map((entry) =>
          resolveTimeRange({ ...entry, date }, venueTime.timeZone),
        );
    },
  );
  const range = mergeTimeRanges(ranges).find(({ endMs }) => endMs > nowMs);
  if (!range) return null;
  return range.endMs - range.startMs > UNBOUNDED_RANGE_MS
    ? { ...range, endMs: Infinity }
    : range;
}
