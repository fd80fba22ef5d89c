import type { ReactElement } from "react";
import EmptyState from "@/src/components/EmptyState";
import QueryState from "@/src/components/QueryState";
import TicketPager from "@/src/components/TicketPager";
import { useTicketsQuery } from "@/src/lib/resources/tickets";

type Props = { orderId: string };

export default function OrderTickets({ orderId }: Props): ReactElement {
  const { data, error, refetch, isFetchedAfterMount } = useTicketsQuery({
    isPolled: true,
  });
  const orderTickets = data?.filter((ticket) => ticket.orderId === orderId);
  // A list that was cached before the payment has none of the order's tickets.
  const isOutdated =
    orderTickets?.length === 0 && (!isFetchedAfterMount || error !== null);
  return (
    <QueryState
      query={{ data: isOutdated ? undefined : orderTickets, error, refetch }}
    >
      {(tickets) =>
        tickets.length > 0 ? (
          <TicketPager tickets={tickets} />
        ) : (
          <EmptyState
            icon="send"
            title="No tickets left in this order"
            message="You sent them to friends, or the event is long over."
          />
        )
      }
    </QueryState>
  );
}
