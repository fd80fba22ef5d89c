import { and, eq, isNotNull } from "drizzle-orm";
import type { Transaction } from "../../db/database.ts";
import { signInAttempts, signInCodes } from "../../db/schema/auth.ts";
import { bookings } from "../../db/schema/bookings.ts";
import { guestPasses } from "../../db/schema/guestPasses.ts";
import { updateUserRow, type UserRow } from "../users/repository.ts";

/** Removes every name, address and note of the locked `user`. The row stays, so orders and logs keep their references. */
export async function erasePersonalData(
  transaction: Transaction,
  { id, email }: UserRow,
  now: Date,
): Promise<void> {
  for (const table of [signInCodes, signInAttempts]) {
    if (email) await transaction.delete(table).where(eq(table.email, email));
  }
  await transaction
    .update(guestPasses)
    .set({ guestName: "Guest", note: null })
    .where(eq(guestPasses.hostId, id));
  // An admin wrote this text for the member and may have used their name.
  await transaction
    .update(bookings)
    .set({ cancellationReason: null })
    .where(
      and(eq(bookings.userId, id), isNotNull(bookings.cancellationReason)),
    );
  await updateUserRow(transaction, id, {
    email: null,
    displayName: "",
    role: "member",
    status: "expired",
    tierId: null,
    expiresAt: null,
    pushToken: null,
    notificationSettings: {},
    deletedAt: now.toISOString(),
  });
}
