import type { DeletionPreview } from "../api/accountDeletion.ts";
import type { Ticket } from "../api/tickets.ts";
import type { Refusal, TicketState, UserStatus } from "../model.ts";
import {
  hasEventEnded,
  validateEventOpen,
  type EventLifetime,
} from "./events.ts";

export function isTicketUsable(
  ticket: Pick<Ticket, "state" | "event">,
  now: Date,
): boolean {
  return ticket.state === "valid" && !hasEventEnded(ticket.event, now);
}

/** Returns usable tickets with the next event first, followed by all others with the latest event first. */
export function sortTickets<Item extends Ticket>(
  tickets: readonly Item[],
  now: Date,
): Item[] {
  const ascendingTickets = [...tickets].sort((left, right) =>
    left.event.startsAt + left.eventId + left.id <
    right.event.startsAt + right.eventId + right.id
      ? -1
      : 1,
  );
  return [
    ...ascendingTickets.filter((ticket) => isTicketUsable(ticket, now)),
    ...ascendingTickets
      .filter((ticket) => !isTicketUsable(ticket, now))
      .reverse(),
  ];
}

export function validateTicketTransfer(
  ticket: { state: TicketState; event: EventLifetime },
  ownerStatus: UserStatus,
  now: Date,
): Refusal | null {
  if (ticket.state !== "valid")
    return {
      code: "ticket_not_valid",
      message: `A ${ticket.state} ticket can't be sent.`,
    };
  if (ownerStatus === "suspended")
    return {
      code: "membership_suspended",
      message: "You can't send tickets while your membership is suspended.",
    };
  return validateEventOpen(ticket.event, now);
}

/** Counts the usable `tickets` of each event, next event first. */
export function countUsableTicketsByEvent(
  tickets: readonly Ticket[],
  now: Date,
): DeletionPreview["lostTickets"] {
  const usableTickets = sortTickets(tickets, now).filter((ticket) =>
    isTicketUsable(ticket, now),
  );
  const eventsById = new Map(
    usableTickets.map(({ event }) => [event.id, event]),
  );
  return [...eventsById.values()].map(({ id, title, startsAt }) => ({
    eventId: id,
    title,
    startsAt,
    ticketCount: usableTickets.filter(({ eventId }) => eventId === id).length,
  }));
}
