import { z } from "zod";
import { defineAdminResource } from "./adminResource.ts";
import {
  createIntegerSchema,
  createTextSchema,
  idSchema,
  wallClockTimeSchema,
} from "./fields.ts";

const accessHoursSchema = z
  .array(
    z.object({
      weekday: createIntegerSchema("Weekday", 0, 6),
      start: wallClockTimeSchema,
      end: wallClockTimeSchema,
    }),
  )
  .max(42, "A tier can have at most 42 access periods.");
export type AccessHours = z.output<typeof accessHoursSchema>;

const doorIdsSchema = z
  .array(idSchema)
  .max(200, "A tier can have at most 200 doors.");

export const tierInputSchema = z.object({
  name: createTextSchema("Name", { maxLength: 60 }),
  privileges: z
    .array(createTextSchema("A privilege", { maxLength: 120 }))
    .max(20, "A tier can list at most 20 privileges."),
  guestPassesPerMonth: createIntegerSchema("Guest passes", 0, 1000),
  doorIds: doorIdsSchema,
  accessHours: accessHoursSchema,
  requiresBookingForDoorIds: doorIdsSchema,
});
export type TierInput = z.output<typeof tierInputSchema>;

export const tierSchema = z.object({
  id: z.string(),
  name: z.string(),
  privileges: z.array(z.string()),
  guestPassesPerMonth: z.number(),
  doorIds: z.array(z.string()),
  accessHours: accessHoursSchema,
  requiresBookingForDoorIds: z.array(z.string()),
});
export type Tier = z.output<typeof tierSchema>;

export const adminTierEndpoints = defineAdminResource("tiers", {
  item: tierSchema,
  create: tierInputSchema,
  update: tierInputSchema.partial(),
});
