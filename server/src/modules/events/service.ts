import type { EventQuery, VenueEvent } from "@hotcue/core/api/events";
import type { Page } from "@hotcue/core/api/paging";
import { formatDateTimeRange } from "@hotcue/core/time/format";
import type { AppContext } from "../../context.ts";
import { mapPage } from "../../db/paging.ts";
import { requireRecord } from "../../http/refusal.ts";
import { getImageUrl } from "../images/service.ts";
import { findEvent, listEvents, type EventRow } from "./repository.ts";

export function serializeEvent<Row extends EventRow>(
  context: AppContext,
  event: Row,
): Row & { imageUrl: string | null } {
  return {
    ...event,
    imageUrl: event.imageId && getImageUrl(context, event.imageId),
  };
}

/** Returns "Open Decks Night, Sat 9 Jan, 22:00 – 04:00". */
export function describeEvent({ config }: AppContext, event: EventRow): string {
  return `${event.title}, ${formatDateTimeRange(event.startsAt, event.endsAt, config.venue.timeZone)}`;
}

export async function getEvent(
  context: AppContext,
  eventId: string,
): Promise<VenueEvent> {
  const event = await findEvent(
    context.database,
    eventId,
    context.clock.getCurrentTime(),
  );
  return serializeEvent(context, requireRecord(event, "event"));
}

export async function listEventPage(
  context: AppContext,
  query: EventQuery & { isCancelledIncluded: boolean },
): Promise<Page<VenueEvent>> {
  const page = await listEvents(
    context.database,
    query,
    context.clock.getCurrentTime(),
  );
  return mapPage(page, (event) => serializeEvent(context, event));
}
