import { z } from "zod";
import { GUEST_PASS_STATES, USER_ROLES, USER_STATUSES } from "../model.ts";
import { DOOR_CONDITION_NAMES } from "../rules/doorAccess.ts";
import { defineAdminResource } from "./adminResource.ts";
import type { EndpointGroup } from "./endpoint.ts";
import {
  calendarDateSchema,
  createTextSchema,
  emailSchema,
  idParamsSchema,
  idSchema,
  searchTextSchema,
} from "./fields.ts";
import { userSchema } from "./me.ts";
import { createPageSchema, pageQuerySchema } from "./paging.ts";

export const userInputSchema = z.object({
  email: emailSchema,
  displayName: createTextSchema("Name", {
    maxLength: 60,
    isEmptyAllowed: true,
  }).optional(),
  role: z.enum(USER_ROLES, "Choose a role.").optional(),
  tierId: idSchema.nullish(),
  expiresAt: calendarDateSchema.nullish(),
  /** See `applyMembershipChange` for the status that results. */
  status: z.enum(USER_STATUSES, "Choose a status.").optional(),
});
export type UserInput = z.output<typeof userInputSchema>;

const adminUserSchema = userSchema.extend({ tierName: z.string().nullable() });
export type AdminUser = z.output<typeof adminUserSchema>;

/** The effective statuses, and "expiring": active with an expiry date within `EXPIRING_SOON_DAYS`. */
export const USER_FILTERS = [...USER_STATUSES, "expiring"] as const;
export type UserFilter = (typeof USER_FILTERS)[number];

const userQuerySchema = z.object({
  search: searchTextSchema.optional(),
  filter: z.enum(USER_FILTERS).optional(),
});
export type UserQuery = z.output<typeof userQuerySchema>;

const userCountsSchema = z.record(z.enum(["all", ...USER_FILTERS]), z.number());
export type UserCounts = z.output<typeof userCountsSchema>;

const bookingAndPassCountsSchema = z.object({
  futureBookingCount: z.number(),
  activePassCount: z.number(),
});
export type BookingAndPassCounts = z.output<typeof bookingAndPassCountsSchema>;

const userDoorSchema = z.object({
  id: z.string(),
  name: z.string(),
  isAllowed: z.boolean(),
  /** The text that the member sees for this door. */
  reason: z.string(),
  conditions: z.array(
    z.object({
      name: z.enum(DOOR_CONDITION_NAMES),
      failureReason: z.string().nullable(),
    }),
  ),
});
export type UserDoor = z.output<typeof userDoorSchema>;

const userGuestPassSchema = z.object({
  id: z.string(),
  guestName: z.string(),
  visitDate: z.string(),
  state: z.enum(GUEST_PASS_STATES),
  checkedInAt: z.string().nullable(),
});
export type UserGuestPass = z.output<typeof userGuestPassSchema>;

const { list, create, update } = defineAdminResource("users", {
  item: adminUserSchema,
  create: userInputSchema,
  update: userInputSchema.partial(),
});

export const adminUserEndpoints = {
  list: { ...list, query: pageQuerySchema.extend(userQuerySchema.shape) },
  create,
  update,
  getCounts: {
    method: "GET",
    path: "/admin/users/counts",
    role: "admin",
    summary: "Count the users that match each filter",
    query: userQuerySchema.pick({ search: true }),
    response: userCountsSchema,
  },
  export: {
    method: "GET",
    path: "/admin/users/export",
    role: "admin",
    summary: "Export users as CSV",
    query: userQuerySchema,
    responseType: "text/csv",
  },
  get: {
    method: "GET",
    path: "/admin/users/:id",
    role: "admin",
    summary: "Get a user, with the counts of what a suspension would cancel",
    params: idParamsSchema,
    response: adminUserSchema.extend(bookingAndPassCountsSchema.shape),
  },
  signOutDevices: {
    method: "DELETE",
    path: "/admin/users/:id/sessions",
    role: "admin",
    summary: "End a user's sessions and replace their card and ticket secrets",
    params: idParamsSchema,
  },
  listDoors: {
    method: "GET",
    path: "/admin/users/:id/doors",
    role: "admin",
    summary: "List doors with the conditions that a user passes now",
    params: idParamsSchema,
    response: createPageSchema(userDoorSchema),
  },
  listGuestPasses: {
    method: "GET",
    path: "/admin/users/:id/guest-passes",
    role: "admin",
    summary: "List a user's guest passes, newest first",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(userGuestPassSchema),
  },
} as const satisfies EndpointGroup;
