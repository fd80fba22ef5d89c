import type {
  ScheduleSlot,
  ScheduleSlotInput,
  SlotDetails,
  WeekCopy,
} from "@hotcue/core/api/schedule";
import { formatCount } from "@hotcue/core/labels";
import {
  getDateRange,
  planWeekCopy,
  WEEK_DAY_COUNT,
} from "@hotcue/core/rules/schedule";
import { addCalendarDays } from "@hotcue/core/time/calendar";
import { formatDate } from "@hotcue/core/time/format";
import type { AppContext } from "../../context.ts";
import { getOnlyRow } from "../../db/database.ts";
import { requireRecord } from "../../http/refusal.ts";
import { runAuditedTransaction } from "../audit/auditedTransaction.ts";
import { describeChanges } from "../audit/describeChanges.ts";
import type { SessionUser } from "../auth/sessionRepository.ts";
import { resolveImageId } from "../images/service.ts";
import {
  deleteSlotRow,
  insertSlotRows,
  listSlotRows,
  lockSlotRow,
  lockWeekCopies,
  updateSlotRow,
} from "./repository.ts";
import { serializeSlot } from "./service.ts";

const FIELD_LABELS = {
  date: "date",
  start: "start",
  end: "end",
  role: "role",
  performerName: "performer",
  room: "room",
  graphicId: "graphic",
};

function describeSlot({ performerName, date, start }: SlotDetails): string {
  return `schedule slot “${performerName}” (${formatDate(date)}, ${start})`;
}

export function createSlot(
  context: AppContext,
  admin: SessionUser,
  { graphicUrl, ...details }: ScheduleSlotInput,
): Promise<ScheduleSlot> {
  return runAuditedTransaction(
    context,
    admin,
    async (transaction, recordChange) => {
      const graphicId = await resolveImageId(
        transaction,
        graphicUrl,
        "graphicUrl",
      );
      const rows = await insertSlotRows(transaction, [
        { ...details, graphicId },
      ]);
      await recordChange(`Added ${describeSlot(details)}`);
      return serializeSlot(context, getOnlyRow(rows));
    },
  );
}

export async function updateSlot(
  context: AppContext,
  admin: SessionUser,
  slotId: string,
  { graphicUrl, ...details }: Partial<ScheduleSlotInput>,
): Promise<ScheduleSlot> {
  const updatedSlot = await runAuditedTransaction(
    context,
    admin,
    async (transaction, recordChange) => {
      const slot = requireRecord(
        await lockSlotRow(transaction, slotId),
        "slot",
      );
      const changes = {
        ...details,
        graphicId: await resolveImageId(transaction, graphicUrl, "graphicUrl"),
      };
      const changedFields = describeChanges(slot, changes, FIELD_LABELS);
      if (!changedFields) return slot;
      await recordChange(`Changed ${describeSlot(slot)}: ${changedFields}`);
      return updateSlotRow(transaction, slotId, changes);
    },
  );
  return serializeSlot(context, updatedSlot);
}

export function removeSlot(
  context: AppContext,
  admin: SessionUser,
  slotId: string,
): Promise<void> {
  return runAuditedTransaction(
    context,
    admin,
    async (transaction, recordChange) => {
      const slot = requireRecord(
        await deleteSlotRow(transaction, slotId),
        "slot",
      );
      await recordChange(`Removed ${describeSlot(slot)}`);
    },
  );
}

export function copyWeekForward(
  context: AppContext,
  admin: SessionUser,
  weekStart: string,
): Promise<WeekCopy> {
  const targetWeekStart = addCalendarDays(weekStart, WEEK_DAY_COUNT);
  return runAuditedTransaction(
    context,
    admin,
    async (transaction, recordChange) => {
      await lockWeekCopies(transaction);
      const sourceSlots = await listSlotRows(
        transaction,
        getDateRange(weekStart, WEEK_DAY_COUNT),
      );
      const targetSlots = await listSlotRows(
        transaction,
        getDateRange(targetWeekStart, WEEK_DAY_COUNT),
      );
      const copies = planWeekCopy(sourceSlots, targetSlots);
      if (copies.length > 0) {
        await insertSlotRows(transaction, copies);
        await recordChange(
          `Copied ${formatCount(copies.length, "schedule slot")} to the week of ${formatDate(targetWeekStart, "withYear")}`,
        );
      }
      return {
        copiedCount: copies.length,
        skippedCount: sourceSlots.length - copies.length,
      };
    },
  );
}
