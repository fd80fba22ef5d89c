import { resolveInstant } from "@hotcue/core/time/venueTime";
import { TEST_ENVIRONMENT } from "./testEnvironment.ts";

export const TIME_ZONE = TEST_ENVIRONMENT.VENUE_TIME_ZONE;

/** A Wednesday, four days before daylight saving time starts. */
export const DEFAULT_TEST_TIME = "2027-03-10 12:00";

/** Converts venue wall-clock text such as "2027-03-10 18:00" to ISO 8601. */
export function toInstant(wallClockText: string) {
  const [date, time] = wallClockText.split(" ");
  return resolveInstant(date, time, TIME_ZONE).toISOString();
}

export function createVenueTime(wallClockText = DEFAULT_TEST_TIME) {
  return { now: new Date(toInstant(wallClockText)), timeZone: TIME_ZONE };
}
