import { eventEndpoints } from "@hotcue/core/api/events";
import { useState, type ReactElement } from "react";
import EventCard from "@/src/app/(member)/events/EventCard";
import EmptyState from "@/src/components/EmptyState";
import PagedList from "@/src/components/PagedList";
import PendingOrderCard from "@/src/components/PendingOrderCard";
import Screen from "@/src/components/Screen";
import SearchBar from "@/src/components/SearchBar";
import { useInfiniteEndpointQuery } from "@/src/lib/api/paging";
import { usePendingOrdersQuery } from "@/src/lib/resources/orders";
import { useUsableTickets } from "@/src/lib/resources/tickets";
import { useLayout } from "@/src/lib/ui/useLayout";
import { useVenueTime } from "@/src/lib/time/useVenueTime";

export default function EventsPage(): ReactElement {
  const { columnCount } = useLayout();
  const { now } = useVenueTime();
  const [search, setSearch] = useState("");
  const eventsQuery = useInfiniteEndpointQuery(eventEndpoints.list, {
    query: { search: search || undefined },
  });
  const pendingOrders = usePendingOrdersQuery().data?.items ?? [];
  const tickets = useUsableTickets();

  return (
    <Screen title="Upcoming events" width="wide" isScrollable={false}>
      <SearchBar placeholder="Search events" onSearch={setSearch} />
      <PagedList
        query={eventsQuery}
        columnCount={columnCount}
        header={
          pendingOrders.length > 0 &&
          pendingOrders.map((order) => (
            <PendingOrderCard key={order.id} order={order} />
          ))
        }
        renderItem={(event) => (
          <EventCard
            event={event}
            now={now}
            ownTicketCount={
              tickets.filter(({ eventId }) => eventId === event.id).length
            }
          />
        )}
        empty={
          search ? (
            <EmptyState
              icon="search"
              title="No events match"
              message="Check the spelling or try a shorter search."
            />
          ) : (
            <EmptyState
              icon="music"
              title="No upcoming events"
              message="New events appear here as soon as they go on sale."
            />
          )
        }
      />
    </Screen>
  );
}
