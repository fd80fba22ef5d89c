import type { VenueEvent } from "@hotcue/core/api/events";
import type { ReactElement } from "react";
import Badge from "@/src/components/Badge";
import { getEventPhaseBadge } from "@/src/lib/resources/events";
import { useVenueTime } from "@/src/lib/time/useVenueTime";

type Props = { event: VenueEvent };

export default function EventStatusBadge({ event }: Props): ReactElement {
  const phaseBadge = getEventPhaseBadge(event, useVenueTime().now);
  if (phaseBadge) return <Badge {...phaseBadge} />;
  return event.seatsLeft === 0 ? (
    <Badge label="Sold out" tone="purple" />
  ) : (
    <Badge label="On sale" tone="info" />
  );
}
