import { MAX_IMPORT_ROW_COUNT } from "@hotcue/core/api/memberImport";
import { formatCount } from "@hotcue/core/labels";
import {
  hasValue,
  quoteCell,
  type SheetRow,
} from "@hotcue/core/rules/memberImport/cells";
import {
  findHeader,
  HEADER_SEARCH_ROW_COUNT,
  TOO_MANY_ROWS_REFUSAL,
} from "@hotcue/core/rules/memberImport/table";
import Papa from "papaparse";
import { RefusalError } from "../../http/refusal.ts";

const DELIMITERS = [",", ";", "\t", "|"];

/** Excel hides this line, so it has no row number. The header identifies the delimiter without it. */
const SEPARATOR_LINE_PATTERN = /^"?sep=.{1,2}\n/i;

// The size of an Excel sheet. It bounds the time spent on empty rows and cells.
const MAX_ROW_NUMBER = 1_048_576;
const MAX_COLUMN_COUNT = 16_384;
/** Papa allocates all the cells of a row before they can be counted. */
const MAX_LINE_LENGTH = 100_000;

type ParsedCsv = { rows: SheetRow[]; malformedRow?: SheetRow };

function decodeText(data: Buffer): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(data);
  } catch {
    throw new RefusalError(400, {
      code: "not_utf8",
      message:
        "That file is not UTF-8 text. In your spreadsheet, save it as “CSV UTF-8” or as an .xlsx workbook with no password.",
    });
  }
}

function assertLinesWithinLimits(text: string): void {
  let lineNumber = 0;
  for (const [line] of text.matchAll(/[^\r\n]*\r?\n?/g)) {
    lineNumber += 1;
    if (lineNumber > MAX_ROW_NUMBER)
      throw new RefusalError(400, TOO_MANY_ROWS_REFUSAL);
    if (line.length > MAX_LINE_LENGTH)
      throw new RefusalError(400, {
        code: "line_too_long",
        message: `Line ${lineNumber} is over the limit of ${formatCount(MAX_LINE_LENGTH, "character")}. Put each member on their own line.`,
      });
  }
}

/** Parses until `maxRowCount` rows with a value, or the first row with a malformed quote. */
function parseRows(
  text: string,
  delimiter: string,
  maxRowCount: number,
): ParsedCsv {
  // Papa recognises a quoted cell only when the quote is its first character.
  const paddedQuotePattern = new RegExp(
    `(^|[${delimiter}]) *((?:"[^"]*")+)`,
    "gm",
  );
  const parsedCsv: ParsedCsv = { rows: [] };
  let rowNumber = 0;
  Papa.parse<string[]>(text.replace(paddedQuotePattern, "$1$2"), {
    delimiter,
    newline: "\n",
    // Fast mode splits the whole text into lines before the first step.
    fastMode: false,
    step: ({ data, errors }, parser) => {
      rowNumber += 1;
      const row = { rowNumber, cells: data.slice(0, MAX_COLUMN_COUNT) };
      if (errors.length > 0) parsedCsv.malformedRow = row;
      if (hasValue(row)) parsedCsv.rows.push(row);
      if (parsedCsv.malformedRow || parsedCsv.rows.length === maxRowCount)
        parser.abort();
    },
  });
  return parsedCsv;
}

/** Selects the delimiter by the header that it yields. Counting delimiters fails on title rows and on commas in names. */
function selectDelimiter(text: string): string {
  const fieldCounts = DELIMITERS.map(
    (delimiter) =>
      findHeader(parseRows(text, delimiter, HEADER_SEARCH_ROW_COUNT).rows)
        ?.fieldCount ?? 0,
  );
  return DELIMITERS[fieldCounts.indexOf(Math.max(...fieldCounts))] ?? ",";
}

/** Returns the rows that have a value. It stops once there are provably more than the import allows. */
export function readCsv(data: Buffer): SheetRow[] {
  const decodedText = decodeText(data).trimEnd();
  assertLinesWithinLimits(decodedText);
  const text = decodedText
    .replace(/\r\n?/g, "\n")
    .replace(SEPARATOR_LINE_PATTERN, "");
  const { rows, malformedRow } = parseRows(
    text,
    selectDelimiter(text),
    HEADER_SEARCH_ROW_COUNT + MAX_IMPORT_ROW_COUNT + 1,
  );
  if (malformedRow) {
    const [firstLine = ""] = malformedRow.cells.join(" | ").split("\n", 1);
    throw new RefusalError(400, {
      code: "malformed_quote",
      message: `Row ${malformedRow.rowNumber}: ${quoteCell(firstLine)} has a quote that is not closed at the end of its cell. Close or remove the quote.`,
    });
  }
  return rows;
}
