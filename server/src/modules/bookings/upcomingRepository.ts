import type { Period } from "@hotcue/core/time/periods";
import { and, eq, gt, sql } from "drizzle-orm";
import { definePreparedQuery, type Executor } from "../../db/database.ts";
import { bookings, studios } from "../../db/schema/bookings.ts";

type UpcomingBooking = Period & {
  id: string;
  studioName: string;
  doorId: string;
};

const getUpcomingBookingsQuery = definePreparedQuery((executor) =>
  executor
    .select({
      id: bookings.id,
      studioName: studios.name,
      doorId: studios.doorId,
      startsAt: bookings.startsAt,
      endsAt: bookings.endsAt,
    })
    .from(bookings)
    .innerJoin(studios, eq(studios.id, bookings.studioId))
    .where(
      and(
        eq(bookings.userId, sql.placeholder("userId")),
        eq(bookings.state, "confirmed"),
        gt(bookings.endsAt, sql.placeholder("now")),
      ),
    )
    .orderBy(bookings.startsAt)
    .prepare("list_upcoming_bookings"),
);

/** Lists the user's confirmed bookings that have not ended, earliest first. */
export function listUpcomingBookings(
  executor: Executor,
  userId: string,
  now: Date,
): Promise<UpcomingBooking[]> {
  return getUpcomingBookingsQuery(executor).execute({
    userId,
    now: now.toISOString(),
  });
}
