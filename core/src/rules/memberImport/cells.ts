/** A row that has a value. `rowNumber` is the number that a spreadsheet shows for it. */
export type SheetRow = { rowNumber: number; cells: string[] };
export type Sheet = { name: string; rows: SheetRow[] };

const MAX_QUOTED_LENGTH = 80;

// Excludes the zero-width joiners, which are part of emoji and of Persian and Indic names.
const INVISIBLE_PATTERN = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060]/g;

/** The apostrophe with which an export keeps a spreadsheet from evaluating a cell. */
const FORMULA_ESCAPE_PATTERN = /^'(?=[=+\-@])/;

/** Removes the differences that a person does not see in a spreadsheet. */
export function normalizeCell(text: string): string {
  return text
    .replace(INVISIBLE_PATTERN, "")
    .normalize("NFC")
    .replace(/\s+/g, " ")
    .trim()
    .replace(FORMULA_ESCAPE_PATTERN, "");
}

/** Formats a cell's value for a message. */
export function quoteCell(text: string): string {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}

export function hasValue({ cells }: SheetRow): boolean {
  return cells.some((cell) => cell !== "" && normalizeCell(cell) !== "");
}
