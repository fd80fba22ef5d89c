import type {
  AdminBookingQuery,
  Booking,
  BookingQuery,
} from "@hotcue/core/api/bookings";
import type { Page } from "@hotcue/core/api/paging";
import type { StudioPeriod } from "@hotcue/core/api/studioClosures";
import { MAX_DURATION_MINUTES } from "@hotcue/core/rules/bookingSlots";
import {
  createPeriod,
  getDayRange,
  type Period,
} from "@hotcue/core/time/periods";
import { MINUTE_MS } from "@hotcue/core/time/units";
import { shiftInstant } from "@hotcue/core/time/venueTime";
import { and, eq, gt, inArray, lt, not, sql, type SQL } from "drizzle-orm";
import type { Executor, Transaction } from "../../db/database.ts";
import { selectPage } from "../../db/paging.ts";
import { bookings, studios } from "../../db/schema/bookings.ts";
import { users } from "../../db/schema/users.ts";
import type { UserRow } from "../users/repository.ts";

// The `state` that this module returns is the stored one. `applyBookingState` derives "completed".

const BOOKING_COLUMNS = {
  id: bookings.id,
  userId: bookings.userId,
  studioId: bookings.studioId,
  studioName: studios.name,
  startsAt: bookings.startsAt,
  endsAt: bookings.endsAt,
  state: bookings.state,
  cancellationReason: bookings.cancellationReason,
};
const PAGE_ORDER = { table: bookings, sortColumns: [bookings.startsAt] };
const isBookedStudio = eq(studios.id, bookings.studioId);
const isConfirmed = eq(bookings.state, "confirmed");

function buildOverlapCondition({ startsAt, endsAt }: Period): SQL | undefined {
  return and(
    // Implied by the maximum duration; it gives the `starts_at` index scan a lower bound.
    gt(
      bookings.startsAt,
      shiftInstant(startsAt, -MAX_DURATION_MINUTES * MINUTE_MS),
    ),
    lt(bookings.startsAt, endsAt),
    gt(bookings.endsAt, startsAt),
  );
}

/** Matches the studio's bookings that have not ended and, when `period` is set, overlap it. */
export function buildStudioBookingCondition(
  studioId: string,
  now: Date,
  period?: Period,
): SQL {
  return sql`${and(
    eq(bookings.studioId, studioId),
    gt(bookings.endsAt, now.toISOString()),
    period && buildOverlapCondition(period),
  )}`;
}

export async function findBooking(
  executor: Executor,
  bookingId: string,
): Promise<Booking | undefined> {
  const [booking] = await executor
    .select(BOOKING_COLUMNS)
    .from(bookings)
    .innerJoin(studios, isBookedStudio)
    .where(eq(bookings.id, bookingId));
  return booking;
}

export function selectUserBookings(
  executor: Executor,
  userId: string,
  { period, ...pageQuery }: BookingQuery,
  now: Date,
): Promise<Page<Booking>> {
  const isUpcoming = sql`(${gt(bookings.endsAt, now.toISOString())} and (${isConfirmed} or ${bookings.cancellationReason} is not null))`;
  return selectPage(
    executor
      .select(BOOKING_COLUMNS)
      .from(bookings)
      .innerJoin(studios, isBookedStudio),
    {
      ...pageQuery,
      ...PAGE_ORDER,
      isDescending: period !== "upcoming",
      where: and(
        eq(bookings.userId, userId),
        period && (period === "upcoming" ? isUpcoming : not(isUpcoming)),
      ),
    },
  );
}

export function selectAllBookings(
  executor: Executor,
  { userId, studioId, date, ...pageQuery }: AdminBookingQuery,
  timeZone: string,
): Promise<Page<Booking & Pick<UserRow, "displayName" | "email">>> {
  return selectPage(
    executor
      .select({
        ...BOOKING_COLUMNS,
        displayName: users.displayName,
        email: users.email,
      })
      .from(bookings)
      .innerJoin(studios, isBookedStudio)
      .innerJoin(users, eq(users.id, bookings.userId)),
    {
      ...pageQuery,
      ...PAGE_ORDER,
      isDescending: date === undefined,
      where: and(
        userId ? eq(bookings.userId, userId) : undefined,
        studioId ? eq(bookings.studioId, studioId) : undefined,
        date
          ? buildOverlapCondition(createPeriod(getDayRange(date, timeZone)))
          : undefined,
      ),
    },
  );
}

export function countConfirmedBookings(
  executor: Executor,
  condition: SQL,
): Promise<number> {
  return executor.$count(bookings, and(isConfirmed, condition));
}

export async function moveBooking(
  transaction: Transaction,
  bookingId: string,
  target: StudioPeriod,
): Promise<void> {
  await transaction
    .update(bookings)
    .set(target)
    .where(eq(bookings.id, bookingId));
}

/** Cancels the confirmed bookings that match `condition` and returns their ids. */
export function cancelBookings(
  transaction: Transaction,
  condition: SQL,
  cancellationReason: string | null,
): Promise<{ bookingId: string }[]> {
  // Lock in id order: a cancellation by user and one by studio share no other lock, and could deadlock.
  const lockedIds = transaction
    .select({ id: bookings.id })
    .from(bookings)
    .where(and(isConfirmed, condition))
    .orderBy(bookings.id)
    .for("no key update");
  return transaction
    .update(bookings)
    .set({ state: "cancelled", cancellationReason })
    .where(inArray(bookings.id, lockedIds))
    .returning({ bookingId: bookings.id });
}
