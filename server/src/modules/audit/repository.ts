import type { Transaction } from "../../db/database.ts";
import { auditLogs } from "../../db/schema/auditLogs.ts";

export async function insertAuditEntry(
  transaction: Transaction,
  entry: typeof auditLogs.$inferInsert,
): Promise<void> {
  await transaction.insert(auditLogs).values(entry);
}
