import type { AdminUser, UserInput } from "@hotcue/core/api/users";
import { formatCount } from "@hotcue/core/labels";
import type { VenueTime } from "@hotcue/core/model";
import { hasRole } from "@hotcue/core/rules/membership";
import {
  applyMembershipChange,
  describeUserChanges,
} from "@hotcue/core/rules/membershipChange";
import { DatabaseError } from "pg";
import { getVenueTime, type AppContext } from "../../context.ts";
import type { Transaction } from "../../db/database.ts";
import { RefusalError, requireRecord } from "../../http/refusal.ts";
import { runAuditedTransaction } from "../audit/auditedTransaction.ts";
import type { SessionUser } from "../auth/sessionRepository.ts";
import { revokeDevices } from "../auth/sessionService.ts";
import { tierRepository } from "../tiers/repository.ts";
import { insertUser, lockUserAddresses } from "./adminRepository.ts";
import { cancelBookingsAndPasses } from "./bookingsAndPasses.ts";
import { assertAnotherAdminRemains } from "./lastAdmin.ts";
import { requireAdminUserRow } from "./queryService.ts";
import { lockUser, updateUserRow, type UserRow } from "./repository.ts";
import { serializeAdminUser } from "./serializeUser.ts";

function rethrowDuplicateEmail(error: Error): never {
  if (
    error.cause instanceof DatabaseError &&
    error.cause.constraint === "users_email_unique"
  )
    throw new RefusalError(409, {
      code: "email_taken",
      message: "Another member already has that e-mail address.",
      field: "email",
    });
  throw error;
}

/** Applies `changes` to the locked row `stored`. `description` is empty when nothing changed. */
async function saveUserChanges(
  transaction: Transaction,
  stored: UserRow,
  changes: Partial<UserInput>,
  venueTime: VenueTime,
): Promise<{ user: AdminUser; description: string }> {
  const values = {
    ...changes,
    ...applyMembershipChange(stored, changes, venueTime),
  };
  if (
    values.tierId !== null &&
    values.tierId !== stored.tierId &&
    !(await tierRepository.findById(transaction, values.tierId))
  )
    throw new RefusalError(400, {
      code: "unknown_tier",
      message: "That tier no longer exists. Choose another.",
      field: "tierId",
    });
  if (!hasRole({ ...stored, ...values }, "admin"))
    await assertAnotherAdminRemains(transaction, stored);

  await updateUserRow(transaction, stored.id, values);
  const user = await requireAdminUserRow(transaction, stored.id);
  let description = describeUserChanges(stored, user);
  if (user.status === "suspended" && stored.status !== "suspended") {
    const counts = await cancelBookingsAndPasses(
      transaction,
      user.id,
      venueTime,
      "Your membership was suspended.",
    );
    description += ` (${formatCount(counts.futureBookingCount, "booking")} cancelled, ${formatCount(counts.activePassCount, "guest pass", "guest passes")} revoked)`;
  }
  return { user: serializeAdminUser(user, venueTime), description };
}

export function createUser(
  context: AppContext,
  admin: SessionUser,
  input: UserInput,
): Promise<AdminUser> {
  const venueTime = getVenueTime(context);
  return runAuditedTransaction(
    context,
    admin,
    async (transaction, recordChange) => {
      const stored = await insertUser(transaction, input.email, venueTime.now);
      const { user, description } = await saveUserChanges(
        transaction,
        stored,
        input,
        venueTime,
      );
      await recordChange(`Added member: ${description || "no tier"}`, user.id);
      return user;
    },
  ).catch(rethrowDuplicateEmail);
}

/** A new address ends the user's sessions, except the one in which an admin changes their own. */
export function updateUser(
  context: AppContext,
  admin: SessionUser,
  userId: string,
  changes: Partial<UserInput>,
): Promise<AdminUser> {
  return runAuditedTransaction(
    context,
    admin,
    async (transaction, recordChange) => {
      if (changes.email) await lockUserAddresses(transaction);
      const stored = requireRecord(
        await lockUser(transaction, userId),
        "member",
      );
      const { user, description } = await saveUserChanges(
        transaction,
        stored,
        changes,
        getVenueTime(context),
      );
      if (user.email !== stored.email)
        await revokeDevices(transaction, stored, admin.sessionId);
      if (description)
        await recordChange(`Changed member: ${description}`, userId);
      return user;
    },
  ).catch(rethrowDuplicateEmail);
}

export function signOutUserDevices(
  context: AppContext,
  admin: SessionUser,
  userId: string,
): Promise<void> {
  return runAuditedTransaction(
    context,
    admin,
    async (transaction, recordChange) => {
      const user = requireRecord(await lockUser(transaction, userId), "member");
      await revokeDevices(transaction, user, admin.sessionId);
      await recordChange("Signed out the member's devices", userId);
    },
  );
}
