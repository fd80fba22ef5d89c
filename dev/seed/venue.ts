import { seedDoors, type DoorIds } from "./doors.ts";
import type { SeedContext } from "./seedContext.ts";
import { seedStudios, type StudioIds } from "./studios.ts";
import { seedTiers, type TierIds } from "./tiers.ts";
import { seedUsers, type SeededUsers } from "./users.ts";

/** The records that the seeds of the other features refer to. */
export type SeededVenue = {
  doorIds: DoorIds;
  studioIds: StudioIds;
  tierIds: TierIds;
  users: SeededUsers;
};

export async function seedVenue(context: SeedContext): Promise<SeededVenue> {
  const doorIds = await seedDoors(context);
  const studioIds = await seedStudios(context, doorIds);
  const tierIds = await seedTiers(context, doorIds);
  const users = await seedUsers(context, tierIds);
  return { doorIds, studioIds, tierIds, users };
}
