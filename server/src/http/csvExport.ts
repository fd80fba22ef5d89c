import type { Page, PageQuery } from "@hotcue/core/api/paging";
import type { FastifyReply } from "fastify";
import { Readable } from "node:stream";
import Papa from "papaparse";

type CsvExport<Row> = {
  /** ASCII, with no extension. */
  fileName: string;
  /** Maps each header to the function that computes its cell. */
  columns: Record<string, (row: Row) => string | number | null>;
  loadPage: (query: PageQuery) => Promise<Page<Row>>;
};

const BATCH_SIZE = 2000;

/** A spreadsheet evaluates a cell that starts with one of these. Papa's default pattern misses multi-line cells. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

function formatRows(rows: unknown[][]): string {
  return rows.length === 0
    ? ""
    : `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

async function* generateCsv<Row>(
  { columns, loadPage }: CsvExport<Row>,
  firstPage: Page<Row>,
): AsyncGenerator<string> {
  // Excel reads the file as UTF-8 only with a byte-order mark.
  yield Papa.BYTE_ORDER_MARK + formatRows([Object.keys(columns)]);
  const cellFunctions = Object.values(columns);
  for (
    let page = firstPage;
    ;
    page = await loadPage({ limit: BATCH_SIZE, cursor: page.nextCursor })
  ) {
    yield formatRows(
      page.items.map((row) => cellFunctions.map((getCell) => getCell(row))),
    );
    if (!page.nextCursor) return;
  }
}

/** Streams every page of `loadPage` as a CSV download. No database connection is held between pages. */
export async function streamCsv<Row>(
  reply: FastifyReply,
  csvExport: CsvExport<Row>,
): Promise<Readable> {
  const firstPage = await csvExport.loadPage({ limit: BATCH_SIZE });
  reply
    .type("text/csv; charset=utf-8")
    .header(
      "content-disposition",
      `attachment; filename="${csvExport.fileName}.csv"`,
    );
  return Readable.from(generateCsv(csvExport, firstPage), {
    objectMode: false,
  });
}
