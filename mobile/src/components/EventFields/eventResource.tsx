import {
  adminEventEndpoints,
  type EventInput,
  type VenueEvent,
} from "@hotcue/core/api/events";
import type { ResourceFormProps } from "@/src/components/AdminResourcePage/ResourceFormModal";
import EventFields from "@/src/components/EventFields";

export const EVENT_REMOVAL_MESSAGE =
  "It disappears from the app. Its orders stay in the order export.";

export const eventFormProps: ResourceFormProps<
  VenueEvent,
  EventInput,
  EventInput
> = {
  endpoints: adminEventEndpoints,
  noun: "event",
  getFormValues: (event) => ({
    title: event?.title ?? "",
    description: event?.description ?? "",
    startsAt: event?.startsAt,
    endsAt: event?.endsAt,
    priceCents: event?.priceCents,
    capacity: event?.capacity,
    imageUrl: event?.imageUrl ?? null,
  }),
  fieldDependencies: { startsAt: "endsAt", endsAt: "startsAt" },
  renderFields: (form, event) => <EventFields form={form} event={event} />,
};
