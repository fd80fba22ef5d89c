import type { Booking } from "@hotcue/core/api/bookings";
import type { Transaction } from "../../db/database.ts";
import { requireRecord } from "../../http/refusal.ts";
import { lockStudios } from "../studios/repository.ts";
import { lockUser, type UserRow } from "../users/repository.ts";
import { findBooking } from "./repository.ts";

type LockTarget = {
  bookingId: string;
  ownerId: string;
  /** The studio that the booking is about to move to. */
  targetStudioId?: string;
};

/**
 * Locks the booking's owner and studios, one of which every writer of a booking holds, and returns the
 * current rows. Throws a 404 unless the booking belongs to `ownerId`. `user` is undefined for a deleted account.
 */
export async function lockBooking(
  transaction: Transaction,
  { bookingId, ownerId, targetStudioId }: LockTarget,
): Promise<{ user: UserRow | undefined; booking: Booking }> {
  async function getOwnedBooking(): Promise<Booking> {
    const booking = await findBooking(transaction, bookingId);
    return requireRecord(
      booking?.userId === ownerId ? booking : null,
      "booking",
    );
  }

  const user = await lockUser(transaction, ownerId);
  const { studioId } = await getOwnedBooking();
  await lockStudios(transaction, [studioId, targetStudioId ?? studioId]);
  // A closure can cancel the booking while this transaction waits for the studio.
  return { user, booking: await getOwnedBooking() };
}
