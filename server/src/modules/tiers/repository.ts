import { sql } from "drizzle-orm";
import { createArchivableRepository } from "../../db/archivable.ts";
import type { Executor } from "../../db/database.ts";
import { tiers } from "../../db/schema/tiers.ts";

export type TierRow = typeof tiers.$inferSelect;

export const tierRepository = createArchivableRepository(tiers);

export async function removeDoorFromTiers(
  executor: Executor,
  doorId: string,
): Promise<void> {
  await executor.update(tiers).set({
    doorIds: sql`array_remove(${tiers.doorIds}, ${doorId})`,
    requiresBookingForDoorIds: sql`array_remove(${tiers.requiresBookingForDoorIds}, ${doorId})`,
  });
}
