import type { ImportReport } from "../../api/memberImport.ts";
import { formatCount } from "../../labels.ts";
import type { Refusal, VenueTime } from "../../model.ts";
import { getMembershipStatus } from "../membership.ts";
import { describeUserChanges } from "../membershipChange.ts";
import type { ImportPlan, PlannedRow } from "./plan.ts";
import { listSkippedRowNumbers } from "./rows.ts";
import type { MemberTable } from "./table.ts";

const MAX_LISTED_COUNT = 100;
const MAX_INLINE_COUNT = 10;

const WARNING_PREDICATES: Record<
  string,
  (plannedRow: PlannedRow, venueTime: VenueTime) => boolean
> = {
  "New with no expiry date, so the membership never ends.": ({ stored, row }) =>
    !stored && row.expiry.date === undefined,
  "New with no tier, so the member stays pending.": ({ stored, result }) =>
    !stored && result.tierId === null,
  "The expiry date has passed, so the membership is expired.": (
    { isChanged, result },
    venueTime,
  ) => isChanged && getMembershipStatus(result, venueTime) === "expired",
  "Suspended. An import never lifts a suspension.": ({ result }) =>
    result.status === "suspended",
  "The year has two digits. The last number of the date is read as the year.":
    ({ isChanged, row }) => isChanged && row.expiry.hasShortYear === true,
};

function listWarnings(
  table: MemberTable,
  { plannedRows }: ImportPlan,
  venueTime: VenueTime,
): ImportReport["warnings"] {
  return [
    {
      message: "Above the column names, so it is not imported.",
      rowNumbers: listSkippedRowNumbers(table),
    },
    ...Object.entries(WARNING_PREDICATES).map(([message, isAffected]) => ({
      message,
      rowNumbers: plannedRows
        .filter((plannedRow) => isAffected(plannedRow, venueTime))
        .map(({ row }) => row.rowNumber),
    })),
  ]
    .filter(({ rowNumbers }) => rowNumbers.length > 0)
    .map(({ message, rowNumbers }) => ({
      message,
      rowCount: rowNumbers.length,
      rowNumbers: rowNumbers.slice(0, MAX_INLINE_COUNT),
    }));
}

export function createImportReport(
  table: MemberTable,
  plan: ImportPlan,
  venueTime: VenueTime,
): ImportReport {
  const changedRows = plan.plannedRows.filter(({ isChanged }) => isChanged);
  const createdRows = changedRows.filter(({ stored }) => !stored);
  const updatedRows = changedRows.filter(({ stored }) => stored);
  return {
    createdCount: createdRows.length,
    updatedCount: updatedRows.length,
    unchangedCount: plan.plannedRows.length - changedRows.length,
    errorCount: plan.errors.length,
    errors: plan.errors.slice(0, MAX_LISTED_COUNT),
    warnings: listWarnings(table, plan, venueTime),
    // Updates come first, since they overwrite stored values.
    changes: [...updatedRows, ...createdRows]
      .slice(0, MAX_LISTED_COUNT)
      .map(({ row, stored, result }) => ({
        rowNumber: row.rowNumber,
        isNew: !stored,
        description: stored ? describeUserChanges(stored, result) : null,
        email: row.email,
        displayName: result.displayName,
        tierName: result.tierName,
        expiresAt: result.expiresAt,
      })),
    ignoredColumns: table.header.columns
      .filter(({ title, field }) => title && !field)
      .slice(0, MAX_LISTED_COUNT)
      .map(({ title }) => title),
  };
}

/** One error refuses the whole file. */
export function validateImportPlan({ errors }: ImportPlan): Refusal | null {
  if (errors.length === 0) return null;
  const lines = errors
    .slice(0, MAX_INLINE_COUNT)
    .map(({ rowNumber, message }) => `Row ${rowNumber}: ${message}`);
  return {
    code: "invalid_rows",
    message: [
      `Nothing was imported: the file has errors in ${formatCount(errors.length, "row")}.`,
      ...lines,
    ].join("\n"),
  };
}
