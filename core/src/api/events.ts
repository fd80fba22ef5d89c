import { z } from "zod";
import { defineAdminResource } from "./adminResource.ts";
import type { EndpointGroup } from "./endpoint.ts";
import {
  createIntegerSchema,
  createTextSchema,
  idParamsSchema,
  instantSchema,
  searchTextSchema,
} from "./fields.ts";
import { imageUrlSchema } from "./images.ts";
import { createPageSchema, pageQuerySchema } from "./paging.ts";

export const eventInputSchema = z.object({
  title: createTextSchema("Title", { maxLength: 120 }),
  description: createTextSchema("Description", {
    maxLength: 4000,
    isEmptyAllowed: true,
    isMultiline: true,
  }).optional(),
  startsAt: instantSchema,
  endsAt: instantSchema,
  // The maximum keeps the amount of a 10-ticket order within a 32-bit integer.
  priceCents: z
    .int("Enter a price such as 15 or 12.50, or 0 for a free event.")
    .min(0, "The price can't be negative.")
    .max(100_000_000, "That price is too high."),
  capacity: createIntegerSchema("Capacity", 1, 1_000_000),
  imageUrl: imageUrlSchema,
});
export type EventInput = z.output<typeof eventInputSchema>;

/** The part of an event that orders and tickets show. */
export const eventSummarySchema = z.object({
  id: z.string(),
  title: z.string(),
  startsAt: z.string(),
  endsAt: z.string(),
  imageUrl: z.string().nullable(),
  cancelledAt: z.string().nullable(),
});
export type EventSummary = z.output<typeof eventSummarySchema>;

const eventSchema = eventSummarySchema.extend({
  description: z.string(),
  priceCents: z.number(),
  capacity: z.number(),
  sold: z.number(),
  seatsLeft: z.number(),
});
export type VenueEvent = z.output<typeof eventSchema>;

const eventQuerySchema = pageQuerySchema.extend({
  search: searchTextSchema.optional(),
});
const adminEventQuerySchema = eventQuerySchema.extend({
  period: z.enum(["upcoming", "past"]).optional(),
});
export type EventQuery = z.output<typeof adminEventQuerySchema>;

export const eventEndpoints = {
  list: {
    method: "GET",
    path: "/events",
    role: "member",
    summary: "List the events that have not ended, earliest first",
    query: eventQuerySchema,
    response: createPageSchema(eventSchema),
  },
  get: {
    method: "GET",
    path: "/events/:id",
    role: "member",
    summary: "Get an event",
    params: idParamsSchema,
    response: eventSchema,
  },
} as const satisfies EndpointGroup;

const eventTotalsSchema = z.object({
  paidOrderCount: z.number(),
  /** Includes `complimentaryTicketCount`. */
  ticketCount: z.number(),
  complimentaryTicketCount: z.number(),
  checkedInCount: z.number(),
  /** The total of the orders that are paid and not refunded. */
  revenueCents: z.number(),
  refundedCents: z.number(),
  /** Card refunds by state; the progress of a cancellation. */
  refundCounts: z.object({
    pending: z.number(),
    succeeded: z.number(),
    failed: z.number(),
  }),
});
export type EventTotals = z.output<typeof eventTotalsSchema>;

const resourceEndpoints = defineAdminResource("events", {
  item: eventSchema,
  create: eventInputSchema,
  update: eventInputSchema.partial(),
});

export const adminEventEndpoints = {
  ...resourceEndpoints,
  list: { ...resourceEndpoints.list, query: adminEventQuerySchema },
  getTotals: {
    method: "GET",
    path: "/admin/events/:id/totals",
    role: "admin",
    summary: "Get an event's sales, arrivals and refund progress",
    params: idParamsSchema,
    response: eventTotalsSchema,
  },
  cancel: {
    method: "POST",
    path: "/admin/events/:id/cancel",
    role: "admin",
    summary: "Stop sales, refund every order and notify the holders",
    params: idParamsSchema,
    response: eventSchema,
  },
} as const satisfies EndpointGroup;
