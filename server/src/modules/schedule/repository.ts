import type { Page, PageQuery } from "@hotcue/core/api/paging";
import type { DateRange } from "@hotcue/core/rules/schedule";
import { between, eq, sql } from "drizzle-orm";
import {
  getOnlyRow,
  type Executor,
  type Transaction,
} from "../../db/database.ts";
import { selectPage } from "../../db/paging.ts";
import { scheduleSlots } from "../../db/schema/schedule.ts";

export type SlotRow = typeof scheduleSlots.$inferSelect;
type SlotValues = typeof scheduleSlots.$inferInsert;

const SORT_COLUMNS = [scheduleSlots.date, scheduleSlots.start];

export function listSlotRows(
  executor: Executor,
  { from, to }: DateRange,
): Promise<SlotRow[]> {
  return executor
    .select()
    .from(scheduleSlots)
    .where(between(scheduleSlots.date, from, to))
    .orderBy(...SORT_COLUMNS, scheduleSlots.id);
}

export function listSlotPage(
  executor: Executor,
  query: PageQuery,
): Promise<Page<SlotRow>> {
  return selectPage(executor.select().from(scheduleSlots), {
    ...query,
    table: scheduleSlots,
    sortColumns: SORT_COLUMNS,
    isDescending: true,
  });
}

export function insertSlotRows(
  transaction: Transaction,
  values: SlotValues[],
): Promise<SlotRow[]> {
  return transaction.insert(scheduleSlots).values(values).returning();
}

export async function lockSlotRow(
  transaction: Transaction,
  slotId: string,
): Promise<SlotRow | undefined> {
  const [slot] = await transaction
    .select()
    .from(scheduleSlots)
    .where(eq(scheduleSlots.id, slotId))
    .for("no key update");
  return slot;
}

export async function updateSlotRow(
  transaction: Transaction,
  slotId: string,
  changes: Partial<SlotValues>,
): Promise<SlotRow> {
  return getOnlyRow(
    await transaction
      .update(scheduleSlots)
      .set(changes)
      .where(eq(scheduleSlots.id, slotId))
      .returning(),
  );
}

export async function deleteSlotRow(
  transaction: Transaction,
  slotId: string,
): Promise<SlotRow | undefined> {
  const [slot] = await transaction
    .delete(scheduleSlots)
    .where(eq(scheduleSlots.id, slotId))
    .returning();
  return slot;
}

/** Serializes week copies until `transaction` ends; an empty target week has no row to lock. */
export async function lockWeekCopies(transaction: Transaction): Promise<void> {
  await transaction.execute(
    sql`select pg_advisory_xact_lock(hashtext('hotcue_week_copy'))`,
  );
}
