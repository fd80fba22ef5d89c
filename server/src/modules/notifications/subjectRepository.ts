import { and, eq, gt } from "drizzle-orm";
import type { Executor } from "../../db/database.ts";
import { bookings, studios } from "../../db/schema/bookings.ts";
import { guestPasses } from "../../db/schema/guestPasses.ts";
import { events, tickets } from "../../db/schema/ticketing.ts";
import type { NotificationRequest } from "./reminderRepository.ts";

type UpcomingSubject = { name: string; startsAt: string; endsAt: string };

export async function findUpcomingBooking(
  executor: Executor,
  { subjectId }: NotificationRequest,
  now: Date,
): Promise<UpcomingSubject | undefined> {
  const [booking] = await executor
    .select({
      name: studios.name,
      startsAt: bookings.startsAt,
      endsAt: bookings.endsAt,
    })
    .from(bookings)
    .innerJoin(studios, eq(studios.id, bookings.studioId))
    .where(
      and(
        eq(bookings.id, subjectId),
        eq(bookings.state, "confirmed"),
        gt(bookings.startsAt, now.toISOString()),
      ),
    );
  return booking;
}

/** Finds the event only while the user holds a valid ticket for it. */
export async function findUpcomingEvent(
  executor: Executor,
  { subjectId, userId }: NotificationRequest,
  now: Date,
): Promise<UpcomingSubject | undefined> {
  const [event] = await executor
    .select({
      name: events.title,
      startsAt: events.startsAt,
      endsAt: events.endsAt,
    })
    .from(events)
    .innerJoin(tickets, eq(tickets.eventId, events.id))
    .where(
      and(
        eq(events.id, subjectId),
        gt(events.startsAt, now.toISOString()),
        eq(tickets.ownerId, userId),
        eq(tickets.state, "valid"),
      ),
    )
    .limit(1);
  return event;
}

export async function findGuestArrival(
  executor: Executor,
  guestPassId: string,
): Promise<
  { hostId: string; guestName: string; checkedInAt: string | null } | undefined
> {
  const [guestPass] = await executor
    .select()
    .from(guestPasses)
    .where(eq(guestPasses.id, guestPassId));
  return guestPass;
}
