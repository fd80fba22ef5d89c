import { z } from "zod";
import { NOTIFICATION_KINDS, USER_ROLES, USER_STATUSES } from "../model.ts";
import type { EndpointGroup } from "./endpoint.ts";
import { createTextSchema, displayNameSchema } from "./fields.ts";
import { tierSchema } from "./tiers.ts";

/** A user without secrets. `status` is the effective status at the time of the response. */
export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  role: z.enum(USER_ROLES),
  tierId: z.string().nullable(),
  status: z.enum(USER_STATUSES),
  expiresAt: z.string().nullable(),
  createdAt: z.string(),
});
export type User = z.output<typeof userSchema>;

/** A user as sent to that user alone. */
export const ownUserSchema = userSchema.extend({
  qrSecret: z.string(),
  notificationSettings: z.record(z.enum(NOTIFICATION_KINDS), z.boolean()),
});
export type OwnUser = z.output<typeof ownUserSchema>;

const venueSchema = z.object({
  name: z.string(),
  address: z.string(),
  timeZone: z.string(),
  currency: z.string(),
});
export type Venue = z.output<typeof venueSchema>;

const profileSchema = z.object({
  user: ownUserSchema,
  tier: tierSchema.nullable(),
  venue: venueSchema,
  serverTime: z.string(),
});
export type Profile = z.output<typeof profileSchema>;

const profileUpdateSchema = z
  .object({
    displayName: displayNameSchema,
    pushToken: createTextSchema("pushToken", { maxLength: 2048 }).nullable(),
    notificationSettings: z.partialRecord(
      z.enum(NOTIFICATION_KINDS),
      z.boolean(),
    ),
  })
  .partial();
export type ProfileUpdate = z.output<typeof profileUpdateSchema>;

export const meEndpoints = {
  get: {
    method: "GET",
    path: "/me",
    role: "member",
    summary: "Get the caller's profile",
    response: profileSchema,
  },
  update: {
    method: "PATCH",
    path: "/me",
    role: "member",
    summary: "Update the caller's profile",
    body: profileUpdateSchema,
    response: profileSchema,
  },
} as const satisfies EndpointGroup;
