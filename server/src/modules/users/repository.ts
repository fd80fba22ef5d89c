import { and, eq, isNull, sql } from "drizzle-orm";
import {
  definePreparedQuery,
  getOnlyRow,
  type Executor,
  type Transaction,
} from "../../db/database.ts";
import { tiers } from "../../db/schema/tiers.ts";
import { users } from "../../db/schema/users.ts";
import { generateSecret } from "../../secrets.ts";
import type { TierRow } from "../tiers/repository.ts";

export type UserRow = typeof users.$inferSelect;

const isRequestedUser = and(
  eq(users.id, sql.placeholder("userId")),
  isNull(users.deletedAt),
);

const getUserWithTierQuery = definePreparedQuery((executor) =>
  executor
    .select({ user: users, tier: tiers })
    .from(users)
    .leftJoin(tiers, eq(tiers.id, users.tierId))
    .where(isRequestedUser)
    .prepare("find_user_with_tier"),
);

/** Returns undefined for an unknown or deleted user. */
export async function findUserWithTier(
  executor: Executor,
  userId: string,
): Promise<{ user: UserRow; tier: TierRow | null } | undefined> {
  const [row] = await getUserWithTierQuery(executor).execute({ userId });
  return row;
}

const getLockUserQuery = definePreparedQuery((executor) =>
  executor
    .select()
    .from(users)
    .where(isRequestedUser)
    .for("no key update")
    .prepare("lock_user"),
);

/**
 * Serializes changes to one user's records and returns the current row; undefined for a deleted user.
 * Count toward a per-user limit in a later statement: this one's snapshot predates the lock.
 */
export async function lockUser(
  transaction: Transaction,
  userId: string,
): Promise<UserRow | undefined> {
  const [user] = await getLockUserQuery(transaction).execute({ userId });
  return user;
}

/** Returns the column values of a new pending user. */
export function createUserValues(
  email: string,
  now: Date,
): typeof users.$inferInsert {
  return { email, qrSecret: generateSecret(), createdAt: now.toISOString() };
}

/** Returns the user with `email`, locked, and creates a pending one if there is none. */
export async function findOrCreateUser(
  transaction: Transaction,
  email: string,
  now: Date,
): Promise<UserRow> {
  return getOnlyRow(
    await transaction
      .insert(users)
      .values(createUserValues(email, now))
      // Assigning a non-key column takes the same lock as `lockUser`.
      .onConflictDoUpdate({
        target: users.email,
        set: { role: sql`${users.role}` },
      })
      .returning(),
  );
}

export async function updateUserRow(
  executor: Executor,
  userId: string,
  changes: Partial<typeof users.$inferInsert>,
): Promise<UserRow> {
  return getOnlyRow(
    await executor
      .update(users)
      .set(changes)
      .where(eq(users.id, userId))
      .returning(),
  );
}
