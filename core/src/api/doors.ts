import { z } from "zod";
import { UNLOCK_RESULTS } from "../model.ts";
import { SECOND_MS } from "../time/units.ts";
import { defineAdminResource } from "./adminResource.ts";
import type { EndpointGroup } from "./endpoint.ts";
import { createTextSchema, idParamsSchema } from "./fields.ts";
import { createPageSchema } from "./paging.ts";

export const LOCK_TIMEOUT_MS = 10 * SECOND_MS;
export const LOCK_ERROR_MESSAGE =
  "Door did not respond, try again or ask staff";

const memberDoorSchema = z.object({
  id: z.string(),
  name: z.string(),
  isAllowed: z.boolean(),
  reason: z.string(),
  nextChangeAt: z.string().nullable(),
});
export type MemberDoor = z.output<typeof memberDoorSchema>;

const unlockResponseSchema = z.object({
  result: z.enum(UNLOCK_RESULTS),
  reason: z.string(),
});
export type UnlockResponse = z.output<typeof unlockResponseSchema>;

export const doorEndpoints = {
  list: {
    method: "GET",
    path: "/doors",
    role: "member",
    summary: "List doors with the caller's current access",
    response: createPageSchema(memberDoorSchema),
  },
  unlock: {
    method: "POST",
    path: "/doors/:id/unlock",
    role: "member",
    summary: "Unlock a door",
    params: idParamsSchema,
    response: unlockResponseSchema,
  },
} as const satisfies EndpointGroup;

export const doorInputSchema = z.object({
  name: createTextSchema("Name", { maxLength: 60 }),
  lockDeviceId: createTextSchema("Lock", { maxLength: 255 }),
  /** Text disables the door for everyone; null enables it. */
  disabledReason: createTextSchema("Reason", { maxLength: 120 }).nullish(),
});
export type DoorInput = z.output<typeof doorInputSchema>;

const doorSchema = z.object({
  id: z.string(),
  name: z.string(),
  lockDeviceId: z.string(),
  disabledReason: z.string().nullable(),
});
export type Door = z.output<typeof doorSchema>;

const lockDeviceSchema = z.object({
  id: z.string(),
  name: z.string(),
  isAvailable: z.boolean(),
});
export type LockDevice = z.output<typeof lockDeviceSchema>;

export const adminDoorEndpoints = {
  ...defineAdminResource("doors", {
    item: doorSchema,
    create: doorInputSchema,
    update: doorInputSchema.partial(),
  }),
  listLockDevices: {
    method: "GET",
    path: "/admin/lock-devices",
    role: "admin",
    summary: "List the locks known to the lock service",
    response: createPageSchema(lockDeviceSchema),
  },
} as const satisfies EndpointGroup;
