import { resolveStoredStatus } from "@hotcue/core/rules/membershipChange";
import { runInTransaction, type Database } from "../../db/database.ts";
import { insertAuditEntry } from "../audit/repository.ts";
import { findOrCreateUser, updateUserRow } from "./repository.ts";

/** Creates or promotes the user with `email`. Lifts a suspension, since a suspended admin has no rights. */
export function promoteToAdmin(
  database: Database,
  email: string,
  now: Date,
): Promise<void> {
  return runInTransaction(database, async (transaction) => {
    const user = await findOrCreateUser(transaction, email, now);
    const reinstatedStatus = resolveStoredStatus(user, { status: "active" });
    await updateUserRow(transaction, user.id, {
      role: "admin",
      status: user.status === "suspended" ? reinstatedStatus : user.status,
    });
    await insertAuditEntry(transaction, {
      userId: user.id,
      description: "Made an admin from the command line",
      at: now.toISOString(),
    });
  });
}
