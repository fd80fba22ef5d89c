import { and, eq, ne } from "drizzle-orm";
import type { Executor } from "../../db/database.ts";
import { users } from "../../db/schema/users.ts";

/** Removes `pushToken` from every user but `userId`, so that a device gets one account's notifications. */
export async function detachPushToken(
  executor: Executor,
  pushToken: string,
  userId: string,
): Promise<void> {
  await executor
    .update(users)
    .set({ pushToken: null, pushSessionId: null })
    .where(and(eq(users.pushToken, pushToken), ne(users.id, userId)));
}
