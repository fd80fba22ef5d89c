import {
  EMAIL_LIMIT_WINDOW_MS,
  IP_LIMIT_WINDOW_MS,
  type SignInAttempt,
  type SignInRequest,
} from "@hotcue/core/rules/signInLimits";
import { shiftInstant } from "@hotcue/core/time/venueTime";
import { and, desc, eq, gt, lte, or, sql } from "drizzle-orm";
import {
  getOnlyRow,
  type Executor,
  type Transaction,
} from "../../db/database.ts";
import { signInAttempts, signInCodes } from "../../db/schema/auth.ts";

export type SignInCodeRow = typeof signInCodes.$inferSelect;

/** Serializes the sign-in requests of `email`, which may have no user row to lock. */
export async function lockEmailAddress(
  transaction: Transaction,
  email: string,
): Promise<void> {
  await transaction.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${email}, 0))`,
  );
}

export function listRecentAttempts(
  executor: Executor,
  { email, ipAddress }: SignInRequest,
  now: Date,
): Promise<SignInAttempt[]> {
  return executor
    .select()
    .from(signInAttempts)
    .where(
      or(
        and(
          eq(signInAttempts.email, email),
          gt(signInAttempts.at, shiftInstant(now, -EMAIL_LIMIT_WINDOW_MS)),
        ),
        and(
          eq(signInAttempts.ipAddress, ipAddress),
          gt(signInAttempts.at, shiftInstant(now, -IP_LIMIT_WINDOW_MS)),
        ),
      ),
    );
}

export async function insertAttempt(
  executor: Executor,
  attempt: typeof signInAttempts.$inferInsert,
): Promise<void> {
  await executor.insert(signInAttempts).values(attempt);
}

export async function resetAttempts(
  executor: Executor,
  { email, ipAddress }: SignInRequest,
): Promise<void> {
  await executor
    .update(signInAttempts)
    .set({ isReset: true })
    .where(
      and(
        eq(signInAttempts.email, email),
        eq(signInAttempts.ipAddress, ipAddress),
      ),
    );
}

export async function insertCode(
  executor: Executor,
  code: typeof signInCodes.$inferInsert,
): Promise<SignInCodeRow> {
  return getOnlyRow(
    await executor.insert(signInCodes).values(code).returning(),
  );
}

export function listNewestCodes(
  executor: Executor,
  email: string,
  codeCount: number,
): Promise<SignInCodeRow[]> {
  return executor
    .select()
    .from(signInCodes)
    .where(eq(signInCodes.email, email))
    .orderBy(desc(signInCodes.id))
    .limit(codeCount);
}

/** Deletes a code and the attempt that requested it, which then counts toward no limit. */
export async function deleteCodeRequest(
  executor: Executor,
  { id, email }: SignInCodeRow,
): Promise<void> {
  await executor.delete(signInCodes).where(eq(signInCodes.id, id));
  await executor
    .delete(signInAttempts)
    .where(and(eq(signInAttempts.email, email), eq(signInAttempts.codeId, id)));
}

export async function deleteCodes(
  executor: Executor,
  email: string,
): Promise<void> {
  await executor.delete(signInCodes).where(eq(signInCodes.email, email));
}

export async function deleteExpiredSignInRows(
  executor: Executor,
  now: Date,
): Promise<void> {
  await executor
    .delete(signInCodes)
    .where(lte(signInCodes.expiresAt, now.toISOString()));
  await executor
    .delete(signInAttempts)
    .where(lte(signInAttempts.at, shiftInstant(now, -EMAIL_LIMIT_WINDOW_MS)));
}
