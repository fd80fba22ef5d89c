import { eventEndpoints } from "@hotcue/core/api/events";
import type { ReactElement } from "react";
import EventCheckout from "@/src/app/(member)/eventDetail/EventCheckout";
import QueryState from "@/src/components/QueryState";
import Screen from "@/src/components/Screen";
import { RefusalError } from "@/src/lib/api/errors";
import { useEndpointQuery } from "@/src/lib/api/useEndpointQuery";
import { useScreenParams } from "@/src/lib/ui/navigation";

export default function EventDetailPage(): ReactElement {
  const { eventId } = useScreenParams<"EventDetail">();
  const query = useEndpointQuery(eventEndpoints.get, {
    params: { id: eventId },
  });
  const isRemoved =
    query.error instanceof RefusalError && query.error.statusCode === 404;

  return query.data && !isRemoved ? (
    <EventCheckout key={eventId} event={query.data} />
  ) : (
    <Screen title="Event">
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
