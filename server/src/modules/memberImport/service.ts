import type { ImportReport } from "@hotcue/core/api/memberImport";
import { formatCount } from "@hotcue/core/labels";
import type { VenueTime } from "@hotcue/core/model";
import {
  planMemberImport,
  type ImportPlan,
} from "@hotcue/core/rules/memberImport/plan";
import {
  createImportReport,
  validateImportPlan,
} from "@hotcue/core/rules/memberImport/report";
import {
  parseMemberRows,
  type MemberRow,
} from "@hotcue/core/rules/memberImport/rows";
import { describeUserChanges } from "@hotcue/core/rules/membershipChange";
import { getVenueTime, type AppContext } from "../../context.ts";
import type { Executor, Transaction } from "../../db/database.ts";
import { assertNoRefusal } from "../../http/refusal.ts";
import { runAuditedTransaction } from "../audit/auditedTransaction.ts";
import type { SessionUser } from "../auth/sessionRepository.ts";
import { tierRepository } from "../tiers/repository.ts";
import { lockUserAddresses } from "../users/adminRepository.ts";
import { readMemberTable } from "./readMemberTable.ts";
import {
  insertUsers,
  listUsersByEmail,
  lockUsersByEmail,
  updateUsers,
} from "./repository.ts";

/** Bounds the memory that one statement's parameters take. */
const ROWS_PER_STATEMENT = 1000;

function* splitIntoChunks<Row>(rows: Row[]): Generator<Row[]> {
  for (let index = 0; index < rows.length; index += ROWS_PER_STATEMENT)
    yield rows.slice(index, index + ROWS_PER_STATEMENT);
}

/** Plans `rows` against the stored users with one of `emails`; any other row is a new member. */
async function loadPlan(
  executor: Executor,
  rows: MemberRow[],
  emails: string[],
  venueTime: VenueTime,
): Promise<ImportPlan> {
  const users = await listUsersByEmail(executor, emails);
  const tiers = await tierRepository.listAll(executor);
  return planMemberImport(rows, { users, tiers }, venueTime);
}

/** Plans from locked rows, so that no concurrent edit is overwritten with a stale value. */
async function saveRows(
  transaction: Transaction,
  adminId: string,
  rows: MemberRow[],
  venueTime: VenueTime,
): Promise<ImportPlan> {
  const lockedEmails = await lockUsersByEmail(
    transaction,
    rows.map(({ email }) => email),
  );
  const plan = await loadPlan(transaction, rows, lockedEmails, venueTime);
  assertNoRefusal(400, validateImportPlan(plan));

  for (const chunk of splitIntoChunks(plan.plannedRows)) {
    const changedUsers = chunk.flatMap(({ stored, result, isChanged }) =>
      stored && isChanged
        ? {
            ...result,
            id: stored.id,
            description: `Changed member by import: ${describeUserChanges(stored, result)}`,
          }
        : [],
    );
    await updateUsers(transaction, changedUsers, adminId, venueTime.now);
  }

  const newRows = plan.plannedRows.filter(({ stored }) => !stored);
  let insertedCount = 0;
  for (const chunk of splitIntoChunks(newRows))
    insertedCount += await insertUsers(
      transaction,
      chunk.map(({ result }) => result),
      venueTime.now,
    );
  // An address that signed in for the first time since the lock is now an update.
  if (insertedCount < newRows.length)
    await saveRows(
      transaction,
      adminId,
      newRows.map(({ row }) => row),
      venueTime,
    );
  return plan;
}

export async function previewImport(
  context: AppContext,
  data: Buffer,
): Promise<ImportReport> {
  const venueTime = getVenueTime(context);
  const table = await readMemberTable(data);
  const rows = parseMemberRows(table);
  const emails = rows.map(({ email }) => email);
  const plan = await loadPlan(context.database, rows, emails, venueTime);
  return createImportReport(table, plan, venueTime);
}

export async function importMembers(
  context: AppContext,
  admin: SessionUser,
  data: Buffer,
): Promise<ImportReport> {
  const table = await readMemberTable(data);
  const rows = parseMemberRows(table);
  return runAuditedTransaction(
    context,
    admin,
    async (transaction, recordChange) => {
      await lockUserAddresses(transaction);
      const venueTime = getVenueTime(context);
      const plan = await saveRows(transaction, admin.id, rows, venueTime);
      const report = createImportReport(table, plan, venueTime);
      if (report.changes.length > 0)
        await recordChange(
          `Imported a file: ${formatCount(report.createdCount, "member")} added, ${formatCount(report.updatedCount, "member")} changed`,
        );
      return report;
    },
  );
}
