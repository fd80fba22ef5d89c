import type { VenueTime } from "../model.ts";
import { formatRelativeDate } from "./format.ts";
import {
  getCalendarDate,
  getWallClockTime,
  type Instant,
} from "./venueTime.ts";

/** Returns "Today, 22:00", "Sat 9 Jan, 22:00" or, in another year, "9 Jan 2028, 22:00". */
export function formatRelativeDateTime(
  instant: Instant,
  venueTime: VenueTime,
): string {
  const { timeZone } = venueTime;
  return `${formatRelativeDate(getCalendarDate(instant, timeZone), venueTime)}, ${getWallClockTime(instant, timeZone)}`;
}
