import type { StudioPeriod } from "@hotcue/core/api/studioClosures";
import {
  MAX_FUTURE_BOOKING_COUNT,
  type BookingUsage,
} from "@hotcue/core/rules/bookings";
import type { Membership } from "@hotcue/core/rules/membership";
import {
  getOnlyRow,
  type Executor,
  type Transaction,
} from "../../db/database.ts";

type RequestedBooking = StudioPeriod & { id: string; userId: string };

// A migration defines `select_booking_usage`. Its arguments come from `locked`, so it runs after both locks.
const INSERT_SQL = `
  with locked as (
    select users.id as user_id, status, expires_at, studios.id as studio_id, studios.name
    from users, studios
    where users.id = $2 and deleted_at is null and studios.id = $3 and archived_at is null
    for no key update of users, studios
  ), facts as (
    select status, expires_at, name, usage.*
    from locked, select_booking_usage($1, user_id, studio_id, tstzrange($4, $5), $6, $7) as usage
  ), inserted as (
    insert into bookings (id, user_id, studio_id, starts_at, ends_at, idempotency_key)
    select $1, $2, $3, $4, $5, $7 from facts
    where status = $8 and expires_at is not distinct from $9 and "originalBookingId" is null
      and json_array_length("takenRanges") = 0 and json_array_length(closures) = 0
      and "futureBookingCount" < ${MAX_FUTURE_BOOKING_COUNT}
    returning id
  )
  select exists (select from inserted) as "isInserted", name as "studioName",
    json_build_object('status', status, 'expiresAt', expires_at) as "user",
    "takenRanges", closures, "futureBookingCount", "originalBookingId"
  from facts`;

function listUsageParameters(
  { id, userId, studioId, startsAt, endsAt }: RequestedBooking,
  now: Date,
): string[] {
  return [id, userId, studioId, startsAt, endsAt, now.toISOString()];
}

/** Returns the usage without `booking` itself. Its user and studio must be locked. */
export async function selectUsage(
  transaction: Transaction,
  booking: RequestedBooking,
  now: Date,
): Promise<BookingUsage> {
  const { rows } = await transaction.$client.query<BookingUsage>(
    "select * from select_booking_usage($1, $2, $3, tstzrange($4, $5), $6, null)",
    listUsageParameters(booking, now),
  );
  return getOnlyRow(rows);
}

type InsertResult = BookingUsage & {
  isInserted: boolean;
  user: Membership;
  studioName: string;
  /** The booking that an earlier request with the same `idempotencyKey` created. */
  originalBookingId: string | null;
};

/**
 * Locks the user, then the studio, and inserts `booking` if the user still has `validatedMembership` and the usage
 * leaves room. It is one statement, so no lock is held across a round trip. Returns the facts as read under the
 * locks, or undefined for an unknown studio. A null `validatedMembership` only reads them.
 */
export async function insertBookingIfFree(
  executor: Executor,
  booking: RequestedBooking & { idempotencyKey: string | null },
  validatedMembership: Membership | null,
  now: Date,
): Promise<InsertResult | undefined> {
  const { rows } = await executor.$client.query<InsertResult>({
    name: "insert_booking_if_free",
    text: INSERT_SQL,
    values: [
      ...listUsageParameters(booking, now),
      booking.idempotencyKey,
      validatedMembership?.status,
      validatedMembership?.expiresAt,
    ],
  });
  return rows[0];
}
