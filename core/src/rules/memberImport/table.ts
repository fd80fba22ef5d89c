import { MAX_IMPORT_ROW_COUNT } from "../../api/memberImport.ts";
import { formatCount } from "../../labels.ts";
import type { Refusal } from "../../model.ts";
import {
  normalizeCell,
  quoteCell,
  type Sheet,
  type SheetRow,
} from "./cells.ts";

/** The number of leading rows that are searched for the header. */
export const HEADER_SEARCH_ROW_COUNT = 50;

/** Matched against a header's lower-case letters and digits. */
const HEADER_PATTERNS = {
  email:
    /^(members?|contact|user|primary|your)?e?mail(address|addr|id)?(es|s)?$/,
  name: /^((members?|contact|your)?(full|display)?names?|member)$/,
  firstName: /^(first|given|fore)names?$/,
  lastName: /^(last|family|sur)name$/,
  tier: /^((member|membership)?(tier|level|plan)(name|level)?|membership|(member|membership)type)$/,
  expiry:
    /^(membership)?((expiry|expires?|expiration|exp|ends?)(date|at|on)?|(valid|paid|active)(through|thru|until|till|to)|renewaldate|dateofexpiry)$/,
};
export type ImportField = keyof typeof HEADER_PATTERNS;
const IMPORT_FIELDS = Object.keys(HEADER_PATTERNS) as ImportField[];

type Column = { title: string; field: ImportField | undefined };
type Header = { rowNumber: number; columns: Column[]; fieldCount: number };
export type MemberTable = {
  header: Header;
  titleRows: SheetRow[];
  dataRows: SheetRow[];
};

export const TOO_MANY_ROWS_REFUSAL: Refusal = {
  code: "too_many_rows",
  message: `That file is over the limit of ${formatCount(MAX_IMPORT_ROW_COUNT, "row")}. Split it and import each part.`,
};

function parseColumn(cell: string): Column {
  const title = normalizeCell(cell);
  const key = title
    .normalize("NFKC")
    .toLowerCase()
    .replace(/\([^()]*\)|[^\p{L}\p{N}]/gu, "");
  return {
    title,
    field: IMPORT_FIELDS.find((field) => HEADER_PATTERNS[field].test(key)),
  };
}

/** Returns the leading row that names the e-mail column and the most other fields. */
export function findHeader(rows: SheetRow[]): Header | undefined {
  return rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map(({ rowNumber, cells }) => {
      const columns = cells.map(parseColumn);
      return {
        rowNumber,
        columns,
        fieldCount: columns.filter(({ field }) => field).length,
      };
    })
    .filter(({ columns }) => columns.some(({ field }) => field === "email"))
    .sort((left, right) => right.fieldCount - left.fieldCount)[0];
}

function validateHeader({ rowNumber, columns }: Header): Refusal | null {
  const listTitles = (...fields: ImportField[]): string[] =>
    columns
      .filter(({ field }) => field && fields.includes(field))
      .map(({ title }) => quoteCell(title));
  const createRefusal = (titles: string[], fix: string): Refusal => ({
    code: "ambiguous_columns",
    message: `Row ${rowNumber}: the columns ${titles.slice(0, 2).join(" and ")} could mean the same thing. ${fix}`,
  });

  const duplicateTitles = IMPORT_FIELDS.map((field) => listTitles(field)).find(
    (titles) => titles.length > 1,
  );
  if (duplicateTitles)
    return createRefusal(
      duplicateTitles,
      "Remove or rename the one that should not be imported.",
    );
  // Beside one part of the name, "Name" is either the other part or the whole.
  const nameTitles = listTitles("name", "firstName", "lastName");
  if (nameTitles.length === 2 && listTitles("name").length === 1)
    return createRefusal(
      nameTitles,
      "Call them “First name” and “Last name”, or keep only “Name”.",
    );
  return null;
}

/** Finds the one sheet that lists members, and splits it at its header. */
export function findMemberTable(sheets: Sheet[]): MemberTable | Refusal {
  const [firstRow] = sheets.flatMap(({ rows }) => rows.slice(0, 1));
  if (!firstRow) return { code: "empty_file", message: "That file is empty." };

  const tables = sheets.flatMap(({ name, rows }) => {
    const header = findHeader(rows);
    if (!header) return [];
    return {
      name,
      header,
      titleRows: rows.filter((row) => row.rowNumber < header.rowNumber),
      dataRows: rows.filter((row) => row.rowNumber > header.rowNumber),
    };
  });
  if (tables.length === 0)
    return {
      code: "header_missing",
      message: `We found no column called “E-mail”. Row ${firstRow.rowNumber} reads ${quoteCell(firstRow.cells.filter(Boolean).join(", "))}. Put a row with the column names E-mail, Name, Tier and Expiry above the members.`,
    };

  const [table, otherTable] = tables.filter(
    ({ dataRows }) => dataRows.length > 0,
  );
  if (!table)
    return {
      code: "empty_file",
      message: "That file has column names but no members below them.",
    };
  if (otherTable)
    return {
      code: "ambiguous_sheets",
      message: `The sheets ${quoteCell(table.name)} and ${quoteCell(otherTable.name)} both have an e-mail column. Save the one with your members as its own file.`,
    };
  if (table.dataRows.length > MAX_IMPORT_ROW_COUNT)
    return TOO_MANY_ROWS_REFUSAL;
  return validateHeader(table.header) ?? table;
}
