import { hasRole } from "@hotcue/core/rules/membership";
import { and, eq, isNull, ne, sql } from "drizzle-orm";
import type { Executor, Transaction } from "../../db/database.ts";
import { users } from "../../db/schema/users.ts";
import { RefusalError } from "../../http/refusal.ts";
import type { UserRow } from "./repository.ts";

type RoleHolder = Pick<UserRow, "id" | "role" | "status">;

export async function isLastAdmin(
  executor: Executor,
  user: RoleHolder,
): Promise<boolean> {
  if (!hasRole(user, "admin")) return false;
  const otherAdminCount = await executor.$count(
    users,
    and(
      eq(users.role, "admin"),
      ne(users.status, "suspended"),
      isNull(users.deletedAt),
      ne(users.id, user.id),
    ),
  );
  return otherAdminCount === 0;
}

/**
 * Refuses to demote, suspend or delete the locked `user` when no other admin would remain.
 * Call it before updating the row: changing `email` blocks the audit entry of the lock's holder.
 */
export async function assertAnotherAdminRemains(
  transaction: Transaction,
  user: RoleHolder,
): Promise<void> {
  if (!hasRole(user, "admin")) return;
  // Locking the other admins' rows instead deadlocks when two admins remove each other.
  await transaction.execute(
    sql`select pg_advisory_xact_lock(hashtext('hotcue_admin_removal'))`,
  );
  if (await isLastAdmin(transaction, user))
    throw new RefusalError(409, {
      code: "last_admin",
      message:
        "This is the venue's only admin. Make someone else an admin first.",
    });
}
