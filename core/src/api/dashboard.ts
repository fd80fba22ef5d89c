import { z } from "zod";
import type { EndpointGroup } from "./endpoint.ts";

const MAX_DAY_COUNT = 31;
const DAY_COUNT_MESSAGE = `dayCount must be an integer from 1 to ${MAX_DAY_COUNT}`;

export const DEFAULT_ACTIVITY_DAY_COUNT = 14;

const arrivalTotalsSchema = z.object({
  /** The start of the operating day. */
  since: z.string(),
  /** Distinct users whose card was accepted or who unlocked a door. */
  memberCount: z.number(),
  guestCount: z.number(),
  ticketCount: z.number(),
});
export type ArrivalTotals = z.output<typeof arrivalTotalsSchema>;

const failedRefundGroupSchema = z.object({
  eventId: z.string(),
  eventTitle: z.string(),
  orderCount: z.number(),
});
export type FailedRefundGroup = z.output<typeof failedRefundGroupSchema>;

/** The orders that were placed on `date` and are paid now. */
const salesDaySchema = z.object({
  date: z.string(),
  paidTicketCount: z.number(),
  freeTicketCount: z.number(),
  revenueCents: z.number(),
});
export type SalesDay = z.output<typeof salesDaySchema>;

const studioUseSchema = z.object({
  days: z.array(z.object({ date: z.string(), bookedMinutes: z.number() })),
  studios: z.array(
    z.object({ id: z.string(), name: z.string(), bookedMinutes: z.number() }),
  ),
});
export type StudioUse = z.output<typeof studioUseSchema>;

export const dashboardEndpoints = {
  getOverview: {
    method: "GET",
    path: "/admin/dashboard",
    role: "admin",
    summary: "Count the operating day's arrivals and the failed refunds",
    response: z.object({
      arrivals: arrivalTotalsSchema,
      failedRefunds: z.array(failedRefundGroupSchema),
    }),
  },
  getActivity: {
    method: "GET",
    path: "/admin/dashboard/activity",
    role: "admin",
    summary: "Sum ticket sales and studio use by day, ending today",
    query: z.object({
      dayCount: z.coerce
        .number<number>(DAY_COUNT_MESSAGE)
        .int(DAY_COUNT_MESSAGE)
        .min(1, DAY_COUNT_MESSAGE)
        .max(MAX_DAY_COUNT, DAY_COUNT_MESSAGE)
        .default(DEFAULT_ACTIVITY_DAY_COUNT),
    }),
    response: z.object({
      salesDays: z.array(salesDaySchema),
      studioUse: studioUseSchema,
    }),
  },
} as const satisfies EndpointGroup;
