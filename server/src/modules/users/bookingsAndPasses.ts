import type { BookingAndPassCounts } from "@hotcue/core/api/users";
import type { VenueTime } from "@hotcue/core/model";
import { getToday } from "@hotcue/core/time/venueTime";
import { and, eq, gte, sql, type SQL } from "drizzle-orm";
import type { Executor, Transaction } from "../../db/database.ts";
import { bookings } from "../../db/schema/bookings.ts";
import { guestPasses } from "../../db/schema/guestPasses.ts";
import { cancelBookings } from "../bookings/repository.ts";

function buildFutureBookingCondition(userId: string, { now }: VenueTime): SQL {
  return sql`${bookings.userId} = ${userId} and ${bookings.state} = 'confirmed' and ${bookings.startsAt} > ${now.toISOString()}`;
}

function buildActivePassCondition(
  userId: string,
  venueTime: VenueTime,
): SQL | undefined {
  return and(
    eq(guestPasses.hostId, userId),
    eq(guestPasses.state, "active"),
    gte(guestPasses.visitDate, getToday(venueTime)),
  );
}

/** Counts what `cancelBookingsAndPasses` would change. */
export async function countBookingsAndPasses(
  executor: Executor,
  userId: string,
  venueTime: VenueTime,
): Promise<BookingAndPassCounts> {
  return {
    futureBookingCount: await executor.$count(
      bookings,
      buildFutureBookingCondition(userId, venueTime),
    ),
    activePassCount: await executor.$count(
      guestPasses,
      buildActivePassCondition(userId, venueTime),
    ),
  };
}

/** Cancels the bookings that have not started and revokes the active guest passes. The row of `userId` must be locked. */
export async function cancelBookingsAndPasses(
  transaction: Transaction,
  userId: string,
  venueTime: VenueTime,
  cancellationReason: string | null = null,
): Promise<BookingAndPassCounts> {
  const cancelledBookings = await cancelBookings(
    transaction,
    buildFutureBookingCondition(userId, venueTime),
    cancellationReason,
  );
  const revocation = await transaction
    .update(guestPasses)
    .set({ state: "revoked" })
    .where(buildActivePassCondition(userId, venueTime));
  return {
    futureBookingCount: cancelledBookings.length,
    activePassCount: revocation.rowCount ?? 0,
  };
}
