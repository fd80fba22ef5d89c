import writeExcelFile, { type SheetData } from "write-excel-file/node";

/** Creates an .xlsx file from the rows of each named sheet. */
export function createWorkbook(rowsBySheetName: Record<string, SheetData>) {
  return writeExcelFile(
    Object.entries(rowsBySheetName).map(([sheet, data]) => ({ sheet, data })),
  ).toBuffer();
}
