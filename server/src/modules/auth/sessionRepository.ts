import { and, eq, lte, ne, sql, type SQL } from "drizzle-orm";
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
    .where(eq(sessions.tokenHash, sql.placeholder("tokenHash")))
    .prepare("find_session_user"),
);

export async function findSessionUser(
  executor: Executor,
  tokenHash: string,
): Promise<SessionUser | undefined> {
  const [user] = await getSessionUserQuery(executor).execute({ tokenHash });
  return user;
}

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
