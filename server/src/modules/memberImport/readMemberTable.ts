import {
  findMemberTable,
  type MemberTable,
} from "@hotcue/core/rules/memberImport/table";
import { RefusalError } from "../../http/refusal.ts";
import { readCsv } from "./readCsv.ts";
import { isZipArchive, readWorkbook } from "./readWorkbook.ts";

/** Reads an .xlsx workbook or CSV text, whatever the file is called. */
export async function readMemberTable(data: Buffer): Promise<MemberTable> {
  const sheets = isZipArchive(data)
    ? await readWorkbook(data)
    : [{ name: "", rows: readCsv(data) }];
  const result = findMemberTable(sheets);
  if ("code" in result) throw new RefusalError(400, result);
  return result;
}
