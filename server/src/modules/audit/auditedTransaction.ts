import type { AppContext } from "../../context.ts";
import { runInTransaction, type Transaction } from "../../db/database.ts";
import { insertAuditEntry } from "./repository.ts";

/** `description` is for admins and names no member; `userId` identifies the member concerned. */
export type RecordChange = (
  description: string,
  userId?: string,
) => Promise<void>;

/** Runs an admin's change in a transaction, so that the change and its audit entries commit together. */
export function runAuditedTransaction<Result>(
  context: AppContext,
  admin: { id: string },
  callback: (
    transaction: Transaction,
    recordChange: RecordChange,
  ) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(context.database, (transaction) =>
    callback(transaction, (description, userId) =>
      insertAuditEntry(transaction, {
        adminId: admin.id,
        userId,
        description,
        at: context.clock.getCurrentTime().toISOString(),
      }),
    ),
  );
}
