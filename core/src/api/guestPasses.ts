import { z } from "zod";
import { GUEST_PASS_STATES } from "../model.ts";
import type { EndpointGroup } from "./endpoint.ts";
import {
  calendarDateSchema,
  createTextSchema,
  idParamsSchema,
} from "./fields.ts";
import { createPageSchema, pageQuerySchema } from "./paging.ts";

/** The public page that a pass's `url` points to. */
export const GUEST_PAGE_PATH = "/pass/:code";

const guestPassInputSchema = z.object({
  guestName: createTextSchema("Guest name", { maxLength: 60 }),
  visitDate: calendarDateSchema,
  note: createTextSchema("Note", {
    maxLength: 200,
    isEmptyAllowed: true,
    isMultiline: true,
  }).nullish(),
});
export type GuestPassInput = z.output<typeof guestPassInputSchema>;

const guestPassSchema = z.object({
  id: z.string(),
  hostId: z.string(),
  guestName: z.string(),
  visitDate: z.string(),
  note: z.string().nullable(),
  code: z.string(),
  state: z.enum(GUEST_PASS_STATES),
  checkedInAt: z.string().nullable(),
  checkedInBy: z.string().nullable(),
  createdAt: z.string(),
  url: z.string(),
});
export type GuestPass = z.output<typeof guestPassSchema>;

const allowanceSchema = z.object({
  limit: z.number(),
  /** Exceeds `limit` after a move to a tier with fewer passes. */
  usedCount: z.number(),
  resetDate: z.string(),
});
export type GuestPassAllowance = z.output<typeof allowanceSchema>;

const guestPassListSchema = createPageSchema(guestPassSchema).extend({
  allowance: allowanceSchema,
});
export type GuestPassList = z.output<typeof guestPassListSchema>;

export const guestPassEndpoints = {
  list: {
    method: "GET",
    path: "/guest-passes",
    role: "member",
    summary:
      "List the caller's active passes, earliest first, then the others, latest first",
    query: pageQuerySchema,
    response: guestPassListSchema,
  },
  create: {
    method: "POST",
    path: "/guest-passes",
    role: "member",
    summary: "Invite a guest",
    body: guestPassInputSchema,
    response: guestPassSchema,
    isIdempotent: true,
  },
  revoke: {
    method: "DELETE",
    path: "/guest-passes/:id",
    role: "member",
    summary: "Revoke a pass; it still counts toward the monthly limit",
    params: idParamsSchema,
    response: guestPassSchema,
  },
} as const satisfies EndpointGroup;
