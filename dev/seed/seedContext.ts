import type { VenueTime } from "@hotcue/core/model";
import { addCalendarDays } from "@hotcue/core/time/calendar";
import { getToday, resolveInstant } from "@hotcue/core/time/venueTime";
import type { Transaction } from "@hotcue/server/db/database";

/** The first parameter of every seed function. */
export type SeedContext = VenueTime & {
  transaction: Transaction;
  currency: string;
};

/** Returns the venue's calendar date `dayOffset` days from today. */
export function getSeedDate(context: SeedContext, dayOffset: number): string {
  return addCalendarDays(getToday(context), dayOffset);
}

/** Returns the ISO 8601 instant of the venue's wall-clock `time`, `dayOffset` days from today. */
export function getSeedInstant(
  context: SeedContext,
  dayOffset: number,
  time: string,
): string {
  return resolveInstant(
    getSeedDate(context, dayOffset),
    time,
    context.timeZone,
  ).toISOString();
}
