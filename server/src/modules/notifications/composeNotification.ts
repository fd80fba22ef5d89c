import {
  formatDate,
  formatInstantPhrase,
  formatTimeRange,
} from "@hotcue/core/time/format";
import { getVenueTime, type AppContext } from "../../context.ts";
import { listUpcomingBookings } from "../bookings/upcomingRepository.ts";
import type { UserRow } from "../users/repository.ts";
import type { NotificationRequest } from "./reminderRepository.ts";
import { findGuestArrival, findUpcomingEvent } from "./subjectRepository.ts";

export type Notification = { title: string; body: string; screenPath: string };

/** Returns null when the subject was cancelled or has started since the job was enqueued. */
export async function composeNotification(
  context: AppContext,
  request: NotificationRequest,
  user: UserRow,
): Promise<Notification | null> {
  const { database, config } = context;
  const venueTime = getVenueTime(context);
  switch (request.kind) {
    case "bookingReminder": {
      const bookings = await listUpcomingBookings(
        database,
        user.id,
        venueTime.now,
      );
      const booking = bookings.find(({ id }) => id === request.subjectId);
      if (!booking || booking.startsAt <= venueTime.now.toISOString())
        return null;
      return {
        title: `Your session starts ${formatInstantPhrase(booking.startsAt, venueTime)}`,
        body: `${booking.studioName} is booked for you, ${formatTimeRange(booking.startsAt, booking.endsAt, venueTime.timeZone)}.`,
        screenPath: "bookings",
      };
    }
    case "eventToday": {
      const event = await findUpcomingEvent(database, request, venueTime.now);
      if (!event) return null;
      return {
        title: `${event.title} starts ${formatInstantPhrase(event.startsAt, venueTime)}`,
        body: "Show your ticket's live code at the door.",
        screenPath: "tickets",
      };
    }
    case "guestArrived": {
      const arrival = await findGuestArrival(database, request.subjectId);
      if (!arrival?.checkedInAt) return null;
      return {
        title: "Your guest has arrived",
        body: `${arrival.guestName} checked in ${formatInstantPhrase(arrival.checkedInAt, venueTime)}.`,
        screenPath: "guests",
      };
    }
    case "membershipEnding":
      if (user.status !== "active" || !user.expiresAt) return null;
      return {
        title: "Your membership is ending",
        body: `Its last day is ${formatDate(user.expiresAt, "long")}. Ask ${config.venue.name} staff to renew it.`,
        screenPath: "card",
      };
  }
}
