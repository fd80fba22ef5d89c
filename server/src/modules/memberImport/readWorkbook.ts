import { MAX_IMPORT_ROW_COUNT } from "@hotcue/core/api/memberImport";
import { formatCount } from "@hotcue/core/labels";
import { hasValue, type Sheet } from "@hotcue/core/rules/memberImport/cells";
import { strFromU8, unzipSync, zipSync, type Unzipped } from "fflate";
import readXlsxFile, { type Row } from "read-excel-file/universal";
import { RefusalError } from "../../http/refusal.ts";

const MAX_INFLATED_BYTES = 40_000_000;
const MAX_CELL_COUNT = 4_000_000;
/** An empty row takes as much memory as this many empty cells. */
const MIN_ROW_WIDTH = 10;

const CELL_ADDRESS_PATTERN = /\sr=["']([A-Z]*)(\d+)["'][^<>]*(?<!\/)>/g;

function createSizeError(limit: string): RefusalError {
  return new RefusalError(413, {
    code: "workbook_too_large",
    message: `That workbook is over the limit of ${limit}. Copy only the member list, at most ${formatCount(MAX_IMPORT_ROW_COUNT, "row")}, into a new file.`,
  });
}

/** fflate allocates the size that an entry declares and no more, so the sum of those sizes bounds memory. */
function inflateXmlEntries(data: Buffer): Unzipped {
  let byteCount = 0;
  return unzipSync(data, {
    filter: ({ name, size, originalSize }) => {
      if (!/\.(xml|rels)$/.test(name)) return false;
      byteCount += Math.max(size, originalSize);
      if (byteCount > MAX_INFLATED_BYTES)
        throw createSizeError(`${MAX_INFLATED_BYTES / 1e6} MB when unpacked`);
      return true;
    },
  });
}

/** The reader allocates every cell up to the last row and column in use, so one distant value can exhaust memory. */
function countAllocatedCells(xml: Uint8Array): number {
  let rowCount = 0;
  let columnCount = MIN_ROW_WIDTH;
  for (const [, letters = "", digits] of strFromU8(xml).matchAll(
    CELL_ADDRESS_PATTERN,
  )) {
    const columnNumber = [...letters].reduce(
      (number, letter) => number * 26 + parseInt(letter, 36) - 9,
      0,
    );
    rowCount = Math.max(rowCount, Number(digits));
    columnCount = Math.max(columnCount, columnNumber);
  }
  return rowCount * columnCount;
}

/** The reader returns a date cell as that wall-clock time in UTC. */
function formatCell(cell: Row[number]): string {
  return cell instanceof Date
    ? cell.toISOString().slice(0, 10)
    : String(cell ?? "");
}

export function isZipArchive(data: Buffer): boolean {
  return data.toString("latin1", 0, 4) === "PK\x03\x04";
}

/** Returns the measured entries as an uncompressed archive, which the reader gets instead of the upload. */
function repackWithinLimits(data: Buffer): ArrayBuffer {
  const entries = inflateXmlEntries(data);
  const cellCount = Object.values(entries).reduce(
    (sum, xml) => sum + countAllocatedCells(xml),
    0,
  );
  if (cellCount > MAX_CELL_COUNT)
    throw createSizeError(
      `${formatCount(MAX_CELL_COUNT, "cell")}, counting the empty ones between values`,
    );
  return zipSync(entries, { level: 0 }).buffer;
}

export async function readWorkbook(data: Buffer): Promise<Sheet[]> {
  try {
    const sheets = await readXlsxFile(repackWithinLimits(data));
    return sheets.map(({ sheet, data: rows }) => ({
      name: sheet,
      rows: rows
        .map((cells, index) => ({
          rowNumber: index + 1,
          cells: cells.map(formatCell),
        }))
        .filter(hasValue),
    }));
  } catch (error) {
    if (error instanceof RefusalError) throw error;
    throw new RefusalError(400, {
      code: "unreadable_workbook",
      message:
        "We couldn't read that file as an Excel workbook. Save it again as .xlsx or as “CSV UTF-8”.",
    });
  }
}
