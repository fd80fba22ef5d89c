import type { UnlockResponse } from "@hotcue/core/api/doors";
import type { DoorAccessInput } from "@hotcue/core/rules/doorAccess";
import { and, eq, gt, sql } from "drizzle-orm";
import { createArchivableRepository } from "../../db/archivable.ts";
import {
  definePreparedQuery,
  getOnlyRow,
  type Executor,
} from "../../db/database.ts";
import { bookings, studios } from "../../db/schema/bookings.ts";
import { doors, unlockLogs } from "../../db/schema/doors.ts";

export type DoorRow = typeof doors.$inferSelect;
export type UnlockLogRow = typeof unlockLogs.$inferSelect;

export const doorRepository = createArchivableRepository(doors);

const getDoorBookingsQuery = definePreparedQuery((executor) =>
  executor
    .select({
      doorId: studios.doorId,
      startsAt: bookings.startsAt,
      endsAt: bookings.endsAt,
    })
    .from(bookings)
    .innerJoin(studios, eq(studios.id, bookings.studioId))
    .where(
      and(
        eq(bookings.userId, sql.placeholder("userId")),
        eq(bookings.state, "confirmed"),
        gt(bookings.endsAt, sql.placeholder("now")),
      ),
    )
    .prepare("list_door_bookings"),
);

/** Lists the user's confirmed bookings that have not ended. */
export function listDoorBookings(
  executor: Executor,
  userId: string,
  now: Date,
): Promise<DoorAccessInput["bookings"]> {
  return getDoorBookingsQuery(executor).execute({
    userId,
    now: now.toISOString(),
  });
}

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
