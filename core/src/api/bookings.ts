import { z } from "zod";
import { BOOKING_STATES } from "../model.ts";
import { MAX_DURATION_MINUTES, SLOT_MINUTES } from "../rules/bookingSlots.ts";
import type { EndpointGroup } from "./endpoint.ts";
import {
  calendarDateSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
} from "./fields.ts";
import { createPageSchema, pageQuerySchema } from "./paging.ts";

const DURATION_MESSAGE = `A booking lasts ${SLOT_MINUTES} to ${MAX_DURATION_MINUTES} minutes, in steps of ${SLOT_MINUTES}.`;

export const bookingInputSchema = z.object({
  studioId: idSchema,
  startsAt: instantSchema,
  durationMinutes: z
    .int(DURATION_MESSAGE)
    .min(SLOT_MINUTES, DURATION_MESSAGE)
    .max(MAX_DURATION_MINUTES, DURATION_MESSAGE)
    .multipleOf(SLOT_MINUTES, DURATION_MESSAGE),
});
export type BookingInput = z.output<typeof bookingInputSchema>;

const bookingUpdateSchema = bookingInputSchema
  .extend({ state: z.literal("cancelled", 'state must be "cancelled"') })
  .partial()
  .refine(
    ({ state, ...changes }) =>
      (state === undefined) !== (Object.keys(changes).length === 0),
    "Either cancel the booking, or change its studio, start or length.",
  );

const bookingSchema = z.object({
  id: z.string(),
  userId: z.string(),
  studioId: z.string(),
  studioName: z.string(),
  startsAt: z.string(),
  endsAt: z.string(),
  /** The effective state at the time of the response. */
  state: z.enum(BOOKING_STATES),
  /** Why the venue cancelled the booking; null when the member did. */
  cancellationReason: z.string().nullable(),
});
export type Booking = z.output<typeof bookingSchema>;

const bookingQuerySchema = pageQuerySchema.extend({
  /** "upcoming" has not ended, and is confirmed or has a `cancellationReason`. "past" is the rest. */
  period: z.enum(["upcoming", "past"]).optional(),
});
export type BookingQuery = z.output<typeof bookingQuerySchema>;

export const bookingEndpoints = {
  list: {
    method: "GET",
    path: "/bookings",
    role: "member",
    summary:
      "List the caller's bookings: latest first, or earliest first for period=upcoming",
    query: bookingQuerySchema,
    response: createPageSchema(bookingSchema),
  },
  create: {
    method: "POST",
    path: "/bookings",
    role: "member",
    summary: "Book a studio",
    isIdempotent: true,
    body: bookingInputSchema,
    response: bookingSchema,
  },
  update: {
    method: "PATCH",
    path: "/bookings/:id",
    role: "member",
    summary: "Change or cancel one of the caller's bookings",
    params: idParamsSchema,
    body: bookingUpdateSchema,
    response: bookingSchema,
  },
} as const satisfies EndpointGroup;

export const cancellationSchema = z.object({
  reason: createTextSchema("Reason", { maxLength: 120 }),
});

const adminBookingSchema = bookingSchema.extend({ userName: z.string() });
export type AdminBooking = z.output<typeof adminBookingSchema>;

const adminBookingQuerySchema = pageQuerySchema.extend({
  userId: idSchema.optional(),
  studioId: idSchema.optional(),
  /** Selects the bookings that cover any part of this venue date. */
  date: calendarDateSchema.optional(),
});
export type AdminBookingQuery = z.output<typeof adminBookingQuerySchema>;

export const adminBookingEndpoints = {
  list: {
    method: "GET",
    path: "/admin/bookings",
    role: "admin",
    summary: "List bookings: latest first, or earliest first within a date",
    query: adminBookingQuerySchema,
    response: createPageSchema(adminBookingSchema),
  },
  cancel: {
    method: "POST",
    path: "/admin/bookings/:id/cancel",
    role: "admin",
    summary: "Cancel a booking that has not ended and notify its member",
    params: idParamsSchema,
    body: cancellationSchema,
    response: bookingSchema,
  },
} as const satisfies EndpointGroup;
