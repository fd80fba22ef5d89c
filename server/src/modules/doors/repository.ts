import type { UnlockResponse } from "@hotcue/core/api/doors";
import { eq, sql } from "drizzle-orm";
import { createArchivableRepository } from "../../db/archivable.ts";
import { getOnlyRow, type Executor } from "../../db/database.ts";
import { doors, unlockLogs } from "../../db/schema/doors.ts";

export type DoorRow = typeof doors.$inferSelect;
export type UnlockLogRow = typeof unlockLogs.$inferSelect;

export const doorRepository = createArchivableRepository(doors);

/** Inserts `log`. When `log` is pending and the user has a pending log for that door, returns that one instead. */
export async function insertUnlockLog(
  executor: Executor,
  log: typeof unlockLogs.$inferInsert,
): Promise<UnlockLogRow> {
  return getOnlyRow(
    await executor
      .insert(unlockLogs)
      .values(log)
      .onConflictDoUpdate({
        target: [unlockLogs.userId, unlockLogs.doorId],
        targetWhere: sql`is_pending`,
        set: { isPending: true },
      })
      .returning(),
  );
}

export async function getUnlockLog(
  executor: Executor,
  logId: string,
): Promise<UnlockLogRow> {
  return getOnlyRow(
    await executor.select().from(unlockLogs).where(eq(unlockLogs.id, logId)),
  );
}

/** Ends the pending state. Without `outcome` the log keeps the result with which it was inserted. */
export async function completeUnlockLog(
  executor: Executor,
  logId: string,
  outcome?: UnlockResponse,
): Promise<void> {
  await executor
    .update(unlockLogs)
    .set({ ...outcome, isPending: false })
    .where(eq(unlockLogs.id, logId));
}
