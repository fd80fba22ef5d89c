import { and, eq, lte, ne, type SQL } from "drizzle-orm";
import {
  buildLookupCondition,
  defineBatchedLookup,
} from "../../db/batching.ts";
import {
  definePreparedQuery,
  type Executor,
  type Transaction,
} from "../../db/database.ts";
import { sessions } from "../../db/schema/auth.ts";
import { users } from "../../db/schema/users.ts";
import type { UserRow } from "../users/repository.ts";

/** The caller of a request, read anew for each request. `status` is the stored status. */
export type SessionUser = Pick<
  UserRow,
  "id" | "role" | "tierId" | "status" | "expiresAt"
> & { sessionId: string; lastUsedAt: string };

const getSessionUserQuery = definePreparedQuery((executor) =>
  executor
    .select({
      key: sessions.tokenHash,
      id: users.id,
      role: users.role,
      tierId: users.tierId,
      status: users.status,
      expiresAt: users.expiresAt,
      sessionId: sessions.id,
      lastUsedAt: sessions.lastUsedAt,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(buildLookupCondition(sessions.tokenHash))
    .prepare("find_session_user"),
);

/** Takes the hash of a token. */
export const findSessionUser =
  defineBatchedLookup<SessionUser>(getSessionUserQuery);

export async function insertSession(
  executor: Executor,
  session: typeof sessions.$inferInsert,
): Promise<void> {
  await executor.insert(sessions).values(session);
}

export async function updateSessionLastUse(
  executor: Executor,
  sessionId: string,
  lastUsedAt: string,
): Promise<void> {
  await executor
    .update(sessions)
    .set({ lastUsedAt })
    .where(eq(sessions.id, sessionId));
}

async function deleteMatchingSessions(
  transaction: Transaction,
  user: UserRow,
  condition: SQL | undefined,
): Promise<void> {
  const deletedSessions = await transaction
    .delete(sessions)
    .where(and(eq(sessions.userId, user.id), condition))
    .returning({ id: sessions.id });
  if (deletedSessions.some(({ id }) => id === user.pushSessionId)) {
    await transaction
      .update(users)
      .set({ pushToken: null, pushSessionId: null })
      .where(eq(users.id, user.id));
  }
}

/** Deletes one session of the locked `user`, and the push token that it registered. */
export function deleteSession(
  transaction: Transaction,
  user: UserRow,
  sessionId: string,
): Promise<void> {
  return deleteMatchingSessions(transaction, user, eq(sessions.id, sessionId));
}

/** Deletes every session of the locked `user` except `keptSessionId`, and the push token that one of them registered. */
export function deleteUserSessions(
  transaction: Transaction,
  user: UserRow,
  keptSessionId?: string,
): Promise<void> {
  return deleteMatchingSessions(
    transaction,
    user,
    keptSessionId ? ne(sessions.id, keptSessionId) : undefined,
  );
}

export async function deleteSessionsUnusedSince(
  executor: Executor,
  cutoff: string,
): Promise<void> {
  await executor.delete(sessions).where(lte(sessions.lastUsedAt, cutoff));
}
