import { z } from "zod";
import { cancellationSchema } from "./bookings.ts";
import type { EndpointGroup } from "./endpoint.ts";
import {
  calendarDateSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
} from "./fields.ts";
import { createPageSchema, pageQuerySchema } from "./paging.ts";

const studioPeriodSchema = z.object({
  studioId: idSchema,
  startsAt: instantSchema,
  endsAt: instantSchema,
});
export type StudioPeriod = z.output<typeof studioPeriodSchema>;

const closureInputSchema = studioPeriodSchema.extend(cancellationSchema.shape);
export type StudioClosureInput = z.output<typeof closureInputSchema>;

const closureSchema = z.object({
  id: z.string(),
  studioId: z.string(),
  studioName: z.string(),
  startsAt: z.string(),
  endsAt: z.string(),
  reason: z.string(),
});
export type StudioClosure = z.output<typeof closureSchema>;

const closureImpactSchema = z.object({ cancelledBookingCount: z.number() });
export type ClosureImpact = z.output<typeof closureImpactSchema>;

const closureQuerySchema = pageQuerySchema.extend({
  date: calendarDateSchema.optional(),
});
export type StudioClosureQuery = z.output<typeof closureQuerySchema>;

export const studioClosureEndpoints = {
  list: {
    method: "GET",
    path: "/admin/studio-closures",
    role: "admin",
    summary: "List the closures on a date, or all that have not ended",
    query: closureQuerySchema,
    response: createPageSchema(closureSchema),
  },
  preview: {
    method: "GET",
    path: "/admin/studio-closures/preview",
    role: "admin",
    summary: "Count the bookings that a closure would cancel",
    query: studioPeriodSchema,
    response: closureImpactSchema,
  },
  create: {
    method: "POST",
    path: "/admin/studio-closures",
    role: "admin",
    summary:
      "Close a studio for a period, cancel its bookings and notify their members",
    body: closureInputSchema,
    response: closureSchema.extend(closureImpactSchema.shape),
  },
  remove: {
    method: "DELETE",
    path: "/admin/studio-closures/:id",
    role: "admin",
    summary: "Reopen a studio; cancelled bookings stay cancelled",
    params: idParamsSchema,
  },
} as const satisfies EndpointGroup;
