import { getVenueTime, type AppContext } from "@hotcue/server/context";
import { runInTransaction } from "@hotcue/server/db/database";
import { users } from "@hotcue/server/db/schema/users";
import { seedGuestPasses } from "./guestPasses.ts";
import { seedBookings } from "./bookings.ts";
import { seedSchedule } from "./schedule.ts";
import { seedEvents } from "./events.ts";
import { seedLogs } from "./logs.ts";
import type { SeedContext } from "./seedContext.ts";
import { seedVenue, type SeededVenue } from "./venue.ts";

type FeatureSeed = (context: SeedContext, venue: SeededVenue) => Promise<void>;

/** Run in this order, after `seedVenue`. */
const FEATURE_SEEDS: FeatureSeed[] = [
  seedGuestPasses,
  seedBookings,
  seedSchedule,
  seedEvents,
  seedLogs,
];

/** Inserts the sample data in one transaction, unless the database has a user. */
export async function seedEmptyDatabase(appContext: AppContext): Promise<void> {
  await runInTransaction(appContext.database, async (transaction) => {
    if ((await transaction.$count(users)) > 0) return;
    const context = {
      ...getVenueTime(appContext),
      currency: appContext.config.venue.currency,
      transaction,
    };
    const venue = await seedVenue(context);
    for (const seedFeature of FEATURE_SEEDS) await seedFeature(context, venue);
  });
}
