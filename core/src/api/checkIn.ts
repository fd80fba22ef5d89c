import { z } from "zod";
import { SCAN_KINDS } from "../model.ts";
import type { EndpointGroup } from "./endpoint.ts";
import { idSchema, searchTextSchema } from "./fields.ts";
import {
  scanDetailsSchema,
  scanEventSchema,
  scanResponseSchema,
  scanDecisionSchema,
} from "./scan.ts";

const checkInInputSchema = z.object({
  kind: z.enum(SCAN_KINDS),
  /** The user, guest pass or ticket. */
  subjectId: idSchema,
  /** The expected owner of a ticket. A ticket that has another owner is "invalid". */
  ownerId: idSchema.optional(),
});
export type CheckInInput = z.output<typeof checkInInputSchema>;

/** One holder's tickets for one event. `totalCount` excludes tickets that were refunded unused. */
const ticketCountsSchema = z.object({
  validCount: z.number(),
  totalCount: z.number(),
});
export type TicketCounts = z.output<typeof ticketCountsSchema>;

const lookUpEntrySchema = scanDetailsSchema.extend({
  kind: z.enum(SCAN_KINDS),
  /** For a ticket holder, a valid ticket if there is one. */
  subjectId: z.string(),
  ownerId: z.string().optional(),
  displayName: z.string(),
  email: z.string().nullable(),
  ticketCounts: ticketCountsSchema.optional(),
  /** The result that a check-in would have now. */
  decision: scanDecisionSchema,
});
export type LookUpEntry = z.output<typeof lookUpEntrySchema>;

const lookUpResultSchema = z.object({
  items: z.array(lookUpEntrySchema),
  /** True when more people match than `items` holds. */
  isTruncated: z.boolean(),
});
export type LookUpResult = z.output<typeof lookUpResultSchema>;

/** `expectedCount` includes those who have arrived. */
const arrivalCountsSchema = z.object({
  arrivedCount: z.number(),
  expectedCount: z.number(),
});
export type ArrivalCounts = z.output<typeof arrivalCountsSchema>;

const arrivalsSchema = z.object({
  /** The events whose tickets are admitted now, earliest first. */
  events: z.array(
    arrivalCountsSchema.extend({ id: z.string(), title: z.string() }),
  ),
  guests: arrivalCountsSchema,
});
export type Arrivals = z.output<typeof arrivalsSchema>;

const doorListSchema = z.object({
  generatedAt: z.string(),
  events: z.array(
    scanEventSchema.extend({
      holders: z.array(
        z.object({
          displayName: z.string(),
          email: z.string().nullable(),
          isSuspended: z.boolean(),
          ticketCounts: ticketCountsSchema,
        }),
      ),
    }),
  ),
  /** Today and tomorrow, since a guest who arrives after midnight has the next day's pass. */
  guestDays: z.array(
    z.object({
      visitDate: z.string(),
      guests: z.array(
        z.object({
          guestName: z.string(),
          hostName: z.string(),
          checkedInAt: z.string().nullable(),
        }),
      ),
    }),
  ),
  members: z.array(
    z.object({
      displayName: z.string(),
      tierName: z.string().nullable(),
      expiresAt: z.string().nullable(),
    }),
  ),
});
export type DoorList = z.output<typeof doorListSchema>;

export const checkInEndpoints = {
  lookUp: {
    method: "GET",
    path: "/staff/look-up",
    role: "staff",
    summary: "Search ticket holders, today's guests and members",
    query: z.object({ search: searchTextSchema }),
    response: lookUpResultSchema,
  },
  checkIn: {
    method: "POST",
    path: "/staff/check-ins",
    role: "staff",
    summary: "Check in a look-up result under the rules of a scan",
    body: checkInInputSchema,
    response: scanResponseSchema,
    isIdempotent: true,
  },
  getArrivals: {
    method: "GET",
    path: "/staff/arrivals",
    role: "staff",
    summary: "Count the arrivals for running events and today's guests",
    response: arrivalsSchema,
  },
  getDoorList: {
    method: "GET",
    path: "/staff/door-list",
    role: "staff",
    summary: "List everyone who is expected within the next 24 hours",
    response: doorListSchema,
  },
} as const satisfies EndpointGroup;
