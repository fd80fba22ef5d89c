import { displayNameSchema, emailSchema } from "../../api/fields.ts";
import { normalizeCell, quoteCell, type SheetRow } from "./cells.ts";
import { findDateOrder, parseExpiry, type ParsedExpiry } from "./dates.ts";
import type { ImportField, MemberTable } from "./table.ts";

/** A data row. Empty text stands for a blank cell, and for an `email` that is not valid. */
export type MemberRow = {
  rowNumber: number;
  email: string;
  displayName: string;
  tierName: string;
  expiry: ParsedExpiry;
  errorMessages: string[];
};

function getRawCell(
  { header }: MemberTable,
  row: SheetRow,
  field: ImportField,
): string {
  return (
    row.cells[header.columns.findIndex((column) => column.field === field)] ??
    ""
  );
}

function getCell(
  table: MemberTable,
  row: SheetRow,
  field: ImportField,
): string {
  return normalizeCell(getRawCell(table, row, field));
}

function parseEmail(text: string): string {
  return emailSchema.safeParse(text.replace(/^mailto:/i, "")).data ?? "";
}

function describeEmailError(
  text: string,
  email: string,
  earlierRowNumber: number | undefined,
): string | undefined {
  if (text === "")
    return "The e-mail address is missing. Add it, or remove the row.";
  if (email === "")
    return `${quoteCell(text)} is not a valid e-mail address. Correct it, or remove the row.`;
  if (earlierRowNumber !== undefined)
    return `${quoteCell(text)} is a duplicate of the address in row ${earlierRowNumber}. Keep one of the two rows.`;
  return undefined;
}

function describeNameError(displayName: string): string | undefined {
  if (displayName === "") return undefined;
  const issue = displayNameSchema.safeParse(displayName).error?.issues[0];
  return issue && `${issue.message} Correct ${quoteCell(displayName)}.`;
}

/** Detects an unquoted separator, which shifts cells, and a pair of stray quotes, which joins rows. */
function describeStructureError(
  table: MemberTable,
  row: SheetRow,
  expectedCellCount: number,
): string | undefined {
  const columnCount = table.header.columns.length;
  if (
    row.cells.length > expectedCellCount ||
    row.cells.slice(columnCount).some(normalizeCell)
  )
    return `${quoteCell(row.cells.join(" | "))} has ${row.cells.length} cells, but there are ${columnCount} column names. Remove the extra cell, or put quotes around a value that contains the separator.`;
  const name = getRawCell(table, row, "name");
  if (name.includes("\n") && name.includes("@"))
    return `The name ${quoteCell(normalizeCell(name))} runs into the next row. Remove the stray quote before it.`;
  return undefined;
}

/** Validates everything about the data rows that needs no stored data. */
export function parseMemberRows(table: MemberTable): MemberRow[] {
  const { header, dataRows } = table;
  const dateOrder = findDateOrder(
    dataRows.map((row) => getCell(table, row, "expiry")),
  );
  // Some exports end every data row, but not the header, with a separator.
  const expectedCellCount = Math.max(
    header.columns.length,
    Math.min(...dataRows.map(({ cells }) => cells.length)),
  );
  const rowNumbersByEmail = new Map<string, number>();

  return dataRows.map((row) => {
    const { rowNumber } = row;
    const structureError = describeStructureError(
      table,
      row,
      expectedCellCount,
    );
    if (structureError)
      return {
        rowNumber,
        email: "",
        displayName: "",
        tierName: "",
        expiry: {},
        errorMessages: [structureError],
      };

    const getText = (field: ImportField): string => getCell(table, row, field);
    const email = parseEmail(getText("email"));
    const displayName =
      getText("name") ||
      `${getText("firstName")} ${getText("lastName")}`.trim();
    const expiry = parseExpiry(getText("expiry"), dateOrder);
    const earlierRowNumber = rowNumbersByEmail.get(email);
    rowNumbersByEmail.set(email, earlierRowNumber ?? rowNumber);
    const errorMessages = [
      describeEmailError(getText("email"), email, earlierRowNumber),
      describeNameError(displayName),
      expiry.errorMessage,
    ].filter((message) => message !== undefined);
    return {
      rowNumber,
      email,
      displayName,
      tierName: getText("tier"),
      expiry,
      errorMessages,
    };
  });
}

/** Lists the rows above the header that look like members, as after sorting a sheet together with its header. */
export function listSkippedRowNumbers(table: MemberTable): number[] {
  return table.titleRows
    .filter((row) => parseEmail(getCell(table, row, "email")))
    .map(({ rowNumber }) => rowNumber);
}
