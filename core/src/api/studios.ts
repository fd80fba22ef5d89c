import { z } from "zod";
import { defineAdminResource } from "./adminResource.ts";
import type { EndpointGroup } from "./endpoint.ts";
import { createTextSchema, idParamsSchema, idSchema } from "./fields.ts";
import { createPageSchema } from "./paging.ts";

const studioInputSchema = z.object({
  name: createTextSchema("Name", { maxLength: 60 }),
  doorId: idSchema,
});
export type StudioInput = z.output<typeof studioInputSchema>;

const studioSchema = z.object({
  id: z.string(),
  name: z.string(),
  doorId: z.string(),
});
export type Studio = z.output<typeof studioSchema>;

const memberStudioSchema = studioSchema.extend({
  doorDisabledReason: z.string().nullable(),
});
export type MemberStudio = z.output<typeof memberStudioSchema>;

const availabilitySchema = z.object({
  /** The start of today and of slot 0. Slot `n` starts `n` × 30 minutes later. */
  startsAt: z.string(),
  /** The number of slots in the 14 bookable days. */
  slotCount: z.number(),
  /** Booked slots as ascending half-open index ranges. Adjacent bookings form one range. */
  takenSlotRanges: z.array(z.tuple([z.number(), z.number()])),
  closures: z.array(
    z.object({ startsAt: z.string(), endsAt: z.string(), reason: z.string() }),
  ),
});
export type Availability = z.output<typeof availabilitySchema>;

export const studioEndpoints = {
  list: {
    method: "GET",
    path: "/studios",
    role: "member",
    summary: "List the studios",
    response: createPageSchema(memberStudioSchema),
  },
  getAvailability: {
    method: "GET",
    path: "/studios/:id/availability",
    role: "member",
    summary: "Get a studio's taken 30-minute slots and closures for 14 days",
    params: idParamsSchema,
    response: availabilitySchema,
  },
} as const satisfies EndpointGroup;

export const adminStudioEndpoints = defineAdminResource("studios", {
  item: studioSchema,
  create: studioInputSchema,
  update: studioInputSchema.partial(),
});
