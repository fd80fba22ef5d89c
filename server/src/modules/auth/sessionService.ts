import { DAY_MS, HOUR_MS } from "@hotcue/core/time/units";
import { hash } from "node:crypto";
import type { AppContext } from "../../context.ts";
import {
  runInTransaction,
  type Executor,
  type Transaction,
} from "../../db/database.ts";
import { generateSecret } from "../../secrets.ts";
import { replaceTicketSecrets } from "../tickets/repository.ts";
import { lockUser, updateUserRow, type UserRow } from "../users/repository.ts";
import {
  deleteSession,
  deleteUserSessions,
  findSessionUser,
  insertSession,
  updateSessionLastUse,
  type SessionUser,
} from "./sessionRepository.ts";

export const SESSION_LIFETIME_MS = 90 * DAY_MS;

/** `lastUsedAt` is written at most this often, so that most requests authenticate with one read. */
const LAST_USE_RESOLUTION_MS = HOUR_MS;

export function hashToken(token: string): string {
  return hash("sha256", token);
}

/** Stores a new session and returns its token. */
export async function createSession(
  executor: Executor,
  userId: string,
  now: Date,
): Promise<string> {
  const token = generateSecret();
  await insertSession(executor, {
    userId,
    tokenHash: hashToken(token),
    lastUsedAt: now.toISOString(),
  });
  return token;
}

export async function authenticateToken(
  { database, clock }: AppContext,
  token: string,
): Promise<SessionUser | null> {
  const user = await findSessionUser(database, hashToken(token));
  if (!user) return null;
  const now = clock.getCurrentTime();
  const idleMs = now.getTime() - Date.parse(user.lastUsedAt);
  if (idleMs >= SESSION_LIFETIME_MS) return null;
  if (idleMs >= LAST_USE_RESOLUTION_MS)
    await updateSessionLastUse(database, user.sessionId, now.toISOString());
  return user;
}

/** Ends the locked `user`'s sessions except `keptSessionId`, and replaces the secrets that those devices have cached. */
export async function revokeDevices(
  transaction: Transaction,
  user: UserRow,
  keptSessionId?: string,
): Promise<void> {
  await deleteUserSessions(transaction, user, keptSessionId);
  await updateUserRow(transaction, user.id, { qrSecret: generateSecret() });
  await replaceTicketSecrets(transaction, user.id);
}

export function signOut(
  context: AppContext,
  caller: SessionUser,
  scope: "this_device" | "other_devices",
): Promise<void> {
  const endSessions = scope === "this_device" ? deleteSession : revokeDevices;
  return runInTransaction(context.database, async (transaction) => {
    const user = await lockUser(transaction, caller.id);
    if (user) await endSessions(transaction, user, caller.sessionId);
  });
}
