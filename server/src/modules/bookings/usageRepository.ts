import type { StudioPeriod } from "@hotcue/core/api/studioClosures";
import type { BookingUsage } from "@hotcue/core/rules/bookings";
import type { Membership } from "@hotcue/core/rules/membership";
import { and, eq, isNull, sql } from "drizzle-orm";
import {
  definePreparedQuery,
  getOnlyRow,
  type Transaction,
} from "../../db/database.ts";
import { studios } from "../../db/schema/bookings.ts";
import { users } from "../../db/schema/users.ts";

type RequestedBooking = StudioPeriod & { id: string; userId: string };

const getLockQuery = definePreparedQuery((executor) =>
  executor
    .select({
      status: users.status,
      expiresAt: users.expiresAt,
      studioName: studios.name,
    })
    .from(users)
    .innerJoin(studios, eq(studios.id, sql.placeholder("studioId")))
    .where(
      and(
        eq(users.id, sql.placeholder("userId")),
        isNull(users.deletedAt),
        isNull(studios.archivedAt),
      ),
    )
    // PostgreSQL locks the rows in the order of `of`.
    .for("no key update", { of: [users, studios] })
    .prepare("lock_user_and_studio"),
);

/** Locks the user, then the studio. Read the usage in a later statement: this one's snapshot predates the locks. */
export async function lockUserAndStudio(
  transaction: Transaction,
  userId: string,
  studioId: string,
): Promise<(Membership & { studioName: string }) | undefined> {
  const [row] = await getLockQuery(transaction).execute({ userId, studioId });
  return row;
}

const USAGE_SQL = `
  select
    (select coalesce(json_agg(json_build_object(
        'startMs', date_part('epoch', starts_at) * 1000, 'endMs', date_part('epoch', ends_at) * 1000)), '[]')
      from bookings
      where studio_id = $3 and state = 'confirmed' and tstzrange(starts_at, ends_at) && tstzrange($4, $5) and id <> $1
    ) as "takenRanges",
    (select coalesce(json_agg(json_build_object('startsAt', starts_at, 'endsAt', ends_at, 'reason', reason)), '[]')
      from studio_closures
      where studio_id = $3 and ends_at > $4 and starts_at < $5
    ) as closures,
    (select count(*)::int
      from bookings
      where user_id = $2 and ends_at > $6 and starts_at >= $6 and state <> 'cancelled' and id <> $1
    ) as "futureBookingCount"`;

const INSERT_SQL = `
  with usage as (
    ${USAGE_SQL},
    (select id from bookings where user_id = $2 and idempotency_key = $7) as "originalBookingId"
  ), inserted as (
    insert into bookings (id, user_id, studio_id, starts_at, ends_at, idempotency_key)
    select $1, $2, $3, $4, $5, $7 from usage
    where "originalBookingId" is null and json_array_length("takenRanges") = 0
  )
  select * from usage`;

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
  const { rows } = await transaction.$client.query<BookingUsage>({
    name: "select_booking_usage",
    text: USAGE_SQL,
    values: listUsageParameters(booking, now),
  });
  return getOnlyRow(rows);
}

type InsertResult = BookingUsage & {
  /** The booking that an earlier request with the same `idempotencyKey` created. */
  originalBookingId: string | null;
};

/**
 * Like `selectUsage`, and in the same round trip inserts `booking` unless that would violate a constraint.
 * The caller must validate the returned usage and roll back on a refusal.
 */
export async function insertTentativeBooking(
  transaction: Transaction,
  booking: RequestedBooking,
  idempotencyKey: string | null,
  now: Date,
): Promise<InsertResult> {
  const { rows } = await transaction.$client.query<InsertResult>({
    name: "insert_tentative_booking",
    text: INSERT_SQL,
    values: [...listUsageParameters(booking, now), idempotencyKey],
  });
  return getOnlyRow(rows);
}
