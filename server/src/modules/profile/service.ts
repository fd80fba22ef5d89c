import type { Profile, ProfileUpdate } from "@hotcue/core/api/me";
import { getVenueTime, type AppContext } from "../../context.ts";
import { runInTransaction } from "../../db/database.ts";
import { requireRecord } from "../../http/refusal.ts";
import type { SessionUser } from "../auth/sessionRepository.ts";
import {
  findUserWithTier,
  lockUser,
  updateUserRow,
} from "../users/repository.ts";
import { serializeOwnUser } from "../users/serializeUser.ts";
import { detachPushToken } from "./repository.ts";

export async function getProfile(
  context: AppContext,
  caller: SessionUser,
): Promise<Profile> {
  const { user, tier } = requireRecord(
    await findUserWithTier(context.database, caller.id),
    "account",
  );
  const venueTime = getVenueTime(context);
  return {
    user: serializeOwnUser(user, venueTime),
    tier,
    venue: context.config.venue,
    serverTime: venueTime.now.toISOString(),
  };
}

export async function updateProfile(
  context: AppContext,
  caller: SessionUser,
  { displayName, pushToken, notificationSettings }: ProfileUpdate,
): Promise<Profile> {
  if (pushToken) await detachPushToken(context.database, pushToken, caller.id);
  await runInTransaction(context.database, async (transaction) => {
    const user = requireRecord(
      await lockUser(transaction, caller.id),
      "account",
    );
    // A device can remove only the token that it registered.
    const isTokenChanged =
      Boolean(pushToken) ||
      (pushToken === null && user.pushSessionId === caller.sessionId);
    await updateUserRow(transaction, user.id, {
      displayName,
      notificationSettings: {
        ...user.notificationSettings,
        ...notificationSettings,
      },
      ...(isTokenChanged && {
        pushToken,
        pushSessionId: pushToken && caller.sessionId,
      }),
    });
  });
  return getProfile(context, caller);
}
