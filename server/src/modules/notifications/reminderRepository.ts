import type { NotificationKind, VenueTime } from "@hotcue/core/model";
import {
  getReminderHorizons,
  MEMBERSHIP_NOTICE_DAYS,
} from "@hotcue/core/rules/reminders";
import { DAY_MS } from "@hotcue/core/time/units";
import { getToday, shiftInstant } from "@hotcue/core/time/venueTime";
import { lt, sql } from "drizzle-orm";
import type { Transaction } from "../../db/database.ts";
import { enqueuedReminders } from "../../db/schema/reminders.ts";

export type NotificationRequest = {
  kind: NotificationKind;
  userId: string;
  subjectId: string;
};

/** Records and returns the due reminders that no process has claimed yet. */
export async function claimDueReminders(
  transaction: Transaction,
  venueTime: VenueTime,
): Promise<NotificationRequest[]> {
  const now = venueTime.now.toISOString();
  const { bookingStartsAt, eventStartsAt, membershipExpiresAt } =
    getReminderHorizons(venueTime);
  // An import must cause no mail, so a new account gets no membership reminder until it signs in.
  const newAccountCutoff = shiftInstant(now, -MEMBERSHIP_NOTICE_DAYS * DAY_MS);
  // ORDER BY gives concurrent runs one insertion order, which rules out a deadlock.
  const { rows } = await transaction.execute<NotificationRequest>(sql`
    insert into enqueued_reminders (kind, user_id, subject_id, subject_time)
    select 'bookingReminder'::notification_kind, user_id, id, starts_at from bookings
    where state = 'confirmed' and starts_at > ${now} and starts_at <= ${bookingStartsAt}
    union
    select 'eventToday', owner_id, events.id, starts_at from events join tickets on tickets.event_id = events.id
    where tickets.state = 'valid' and starts_at > ${now} and starts_at <= ${eventStartsAt}
    union
    select 'membershipEnding', id, id, expires_at::timestamp at time zone 'UTC' from users
    where status = 'active' and expires_at between ${getToday(venueTime)} and ${membershipExpiresAt}
      and (created_at < ${newAccountCutoff} or exists (select from sessions where sessions.user_id = users.id))
    order by 3, 2
    on conflict do nothing
    returning kind, user_id as "userId", subject_id as "subjectId"`);
  return rows;
}

export async function deletePastReminders(
  transaction: Transaction,
  now: Date,
): Promise<void> {
  await transaction
    .delete(enqueuedReminders)
    .where(lt(enqueuedReminders.subjectTime, shiftInstant(now, -2 * DAY_MS)));
}
