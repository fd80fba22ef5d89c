import type { Ticket } from "@hotcue/core/api/tickets";
import { isTicketUsable, sortTickets } from "@hotcue/core/rules/tickets";
import { useState, type ReactElement } from "react";
import EventTicketsRow from "@/src/app/(member)/tickets/EventTicketsRow";
import Button from "@/src/components/Button";
import Card from "@/src/components/Card";
import DividedList from "@/src/components/DividedList";
import EmptyState from "@/src/components/EmptyState";
import TicketPager from "@/src/components/TicketPager";
import { useAppNavigation } from "@/src/lib/ui/navigation";
import { useVenueTime } from "@/src/lib/time/useVenueTime";

type Props = { tickets: Ticket[]; requestedEventId: string | undefined };

function groupTicketsByEvent(
  tickets: Ticket[],
): Map<string, [Ticket, ...Ticket[]]> {
  const groups = new Map<string, [Ticket, ...Ticket[]]>();
  for (const ticket of tickets) {
    const group = groups.get(ticket.eventId);
    if (group) group.push(ticket);
    else groups.set(ticket.eventId, [ticket]);
  }
  return groups;
}

export default function TicketList({
  tickets,
  requestedEventId,
}: Props): ReactElement {
  const { openScreen } = useAppNavigation();
  const { now } = useVenueTime();
  const [shownEventId, setShownEventId] = useState<string>();
  const sortedTickets = sortTickets(tickets, now);
  const groups = groupTicketsByEvent(sortedTickets);
  const nextEventId = sortedTickets.find((ticket) =>
    isTicketUsable(ticket, now),
  )?.eventId;
  const eventId = [requestedEventId, shownEventId, nextEventId].find(
    (id) => id !== undefined && groups.has(id),
  );
  // The event stays on screen after its last ticket is scanned, although it then sorts lower.
  if (eventId !== shownEventId) setShownEventId(eventId);
  const otherGroups = [...groups].filter(([id]) => id !== eventId);

  return (
    <>
      {eventId === undefined ? (
        <EmptyState
          icon="tag"
          title="No upcoming tickets"
          message="Tickets that you buy or that friends send you appear here, and work without a connection."
        >
          <Button label="Browse events" onPress={() => openScreen("Events")} />
        </EmptyState>
      ) : (
        <TicketPager tickets={groups.get(eventId) ?? []} />
      )}
      {otherGroups.length > 0 && (
        <Card title="Other tickets">
          <DividedList>
            {otherGroups.map(([id, group]) => (
              <EventTicketsRow
                key={id}
                ticket={group[0]}
                ticketCount={group.length}
              />
            ))}
          </DividedList>
        </Card>
      )}
    </>
  );
}
