import { auditLogs } from "@hotcue/server/db/schema/auditLogs";
import { unlockLogs } from "@hotcue/server/db/schema/doors";
import { scanLogs } from "@hotcue/server/db/schema/scanLogs";
import { buildAuditLogs } from "./auditLogs.ts";
import { buildScanLogs } from "./scanLogs.ts";
import type { SeedContext } from "./seedContext.ts";
import { buildUnlockLogs } from "./unlockLogs.ts";
import type { SeededVenue } from "./venue.ts";
import { listVisits } from "./visits.ts";

/** Derives the logs from the rows of the other seeds, so it must run last. */
export async function seedLogs(
  context: SeedContext,
  venue: SeededVenue,
): Promise<void> {
  const { transaction, now } = context;
  function isPast({ at }: { at: string }): boolean {
    return at <= now.toISOString();
  }
  const visits = await listVisits(context);
  const scans = await buildScanLogs(context, venue, visits);
  const unlocks = await buildUnlockLogs(context, venue, visits);
  const changes = await buildAuditLogs(context, venue);
  await transaction.insert(scanLogs).values(scans.filter(isPast));
  await transaction.insert(unlockLogs).values(unlocks.filter(isPast));
  await transaction.insert(auditLogs).values(changes.filter(isPast));
}
