import type { Page } from "@hotcue/core/api/paging";
import {
  ticketEndpoints,
  type OwnTicket,
  type Ticket,
} from "@hotcue/core/api/tickets";
import { isTicketUsable } from "@hotcue/core/rules/tickets";
import { SECOND_MS } from "@hotcue/core/time/units";
import type { UseQueryResult } from "@tanstack/react-query";
import { queryClient } from "@/src/lib/api/queryClient";
import {
  getQueryOptions,
  useEndpointQuery,
} from "@/src/lib/api/useEndpointQuery";
import { pruneCodeSecrets, saveCodeSecret } from "@/src/lib/codes/codeSecrets";
import { useVenueTime } from "@/src/lib/time/useVenueTime";

const POLL_INTERVAL_MS = 4 * SECOND_MS;

/** Leaves exactly the secrets of the valid tickets in the secret store, and returns the tickets without secrets. */
async function storeTicketSecrets({
  items,
}: Page<OwnTicket>): Promise<Ticket[]> {
  const tickets = await Promise.all(
    items.map(async ({ secret, ...ticket }) => {
      if (ticket.state === "valid")
        await saveCodeSecret({ kind: "ticket", id: ticket.id }, secret);
      return ticket;
    }),
  );
  await pruneCodeSecrets(
    "ticket",
    tickets.filter(({ state }) => state === "valid").map(({ id }) => id),
  );
  return tickets;
}

/** Set `isPolled` while a code is on screen, so that a scanned ticket changes to "Used". */
export function useTicketsQuery({
  isPolled = false,
}: { isPolled?: boolean } = {}): UseQueryResult<Ticket[]> {
  return useEndpointQuery(
    ticketEndpoints.list,
    {},
    {
      transform: storeTicketSecrets,
      refetchInterval: isPolled && POLL_INTERVAL_MS,
    },
  );
}

export function useUsableTickets(): Ticket[] {
  const { now } = useVenueTime();
  return (useTicketsQuery().data ?? []).filter((ticket) =>
    isTicketUsable(ticket, now),
  );
}

/** Loads the tickets and stores their secrets, whether or not a screen shows them. Never rejects. */
export async function refreshTickets(): Promise<void> {
  const options = getQueryOptions(ticketEndpoints.list, {}, storeTicketSecrets);
  // A fetch that is in flight would be reused, and its response may predate the change.
  await queryClient.cancelQueries({ queryKey: options.queryKey });
  await queryClient.prefetchQuery(options);
}
