import { and, eq, gt } from "drizzle-orm";
import type { Executor } from "../../db/database.ts";
import { guestPasses } from "../../db/schema/guestPasses.ts";
import { events, tickets } from "../../db/schema/ticketing.ts";
import type { NotificationRequest } from "./reminderRepository.ts";

/** Finds the event only while the user holds a valid ticket for it. */
export async function findUpcomingEvent(
  executor: Executor,
  { subjectId, userId }: NotificationRequest,
  now: Date,
): Promise<{ title: string; startsAt: string } | undefined> {
  const [event] = await executor
    .select({
      title: events.title,
      startsAt: events.startsAt,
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
