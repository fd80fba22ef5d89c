import type { ReactElement } from "react";
import TicketList from "@/src/app/(member)/tickets/TicketList";
import QueryState from "@/src/components/QueryState";
import Screen from "@/src/components/Screen";
import { useScreenParams } from "@/src/lib/ui/navigation";
import { useTicketsQuery } from "@/src/lib/resources/tickets";

export default function TicketsPage(): ReactElement {
  const { eventId } = useScreenParams<"Tickets">();
  const query = useTicketsQuery({ isPolled: true });
  // The key resets the scroll position, which brings the chosen event's code into view.
  return (
    <Screen key={eventId} title="My tickets">
      <QueryState query={query}>
        {(tickets) => (
          <TicketList tickets={tickets} requestedEventId={eventId} />
        )}
      </QueryState>
    </Screen>
  );
}
