import { z } from "zod";
import { ORDER_STATES, REFUND_STATES } from "../model.ts";
import type { EndpointGroup } from "./endpoint.ts";
import { eventSummarySchema } from "./events.ts";
import {
  createIntegerSchema,
  displayNameSchema,
  emailSchema,
  idParamsSchema,
  idSchema,
  searchTextSchema,
} from "./fields.ts";
import { createPageSchema, pageQuerySchema } from "./paging.ts";

export const MAX_ORDER_QUANTITY = 10;

const quantitySchema = createIntegerSchema("Quantity", 1, MAX_ORDER_QUANTITY);

/** Where the payment page returns to: `hotcue://orders/:id` or `/app/orders/:id`. */
export const checkoutClientSchema = z.enum(["native", "browser"]);

const orderInputSchema = z.object({
  eventId: idSchema,
  quantity: quantitySchema,
  client: checkoutClientSchema.default("native"),
});
export type OrderInput = z.output<typeof orderInputSchema>;

const orderSchema = z.object({
  id: z.string(),
  userId: z.string(),
  eventId: z.string(),
  event: eventSummarySchema,
  quantity: z.number(),
  amountCents: z.number(),
  currency: z.string(),
  paymentIntentId: z.string().nullable(),
  state: z.enum(ORDER_STATES),
  /** Null unless the order is pending and its payment page exists. */
  checkoutUrl: z.string().nullable(),
  holdExpiresAt: z.string().nullable(),
  /** Why the order failed or was refunded, for the buyer. */
  failureMessage: z.string().nullable(),
  createdAt: z.string(),
});
export type Order = z.output<typeof orderSchema>;

export const orderEndpoints = {
  create: {
    method: "POST",
    path: "/orders",
    role: "member",
    summary: "Hold seats and start a payment; a free order is paid at once",
    body: orderInputSchema,
    response: orderSchema,
    isIdempotent: true,
  },
  listPending: {
    method: "GET",
    path: "/orders",
    role: "member",
    summary: "List the caller's pending orders",
    response: createPageSchema(orderSchema),
  },
  get: {
    method: "GET",
    path: "/orders/:id",
    role: "member",
    summary: "Get an order, after checking an unpaid one with the processor",
    params: idParamsSchema,
    response: orderSchema,
  },
  cancel: {
    method: "POST",
    path: "/orders/:id/cancel",
    role: "member",
    summary: "Cancel a pending order, unless it was paid",
    params: idParamsSchema,
    response: orderSchema,
  },
  abandon: {
    method: "POST",
    path: "/orders/:id/abandon",
    role: "member",
    summary:
      "Cancel a pending order, unless it was paid or awaits the bank's approval",
    params: idParamsSchema,
    response: orderSchema,
  },
} as const satisfies EndpointGroup;

const adminOrderSchema = orderSchema.omit({ checkoutUrl: true }).extend({
  buyerName: z.string(),
  buyerEmail: z.string().nullable(),
  isComplimentary: z.boolean(),
  /** Null when no money is to be returned. */
  refundState: z.enum(REFUND_STATES).nullable(),
  refundFailureMessage: z.string().nullable(),
});
export type AdminOrder = z.output<typeof adminOrderSchema>;

const orderFilterSchema = z.object({
  eventId: idSchema.optional(),
  userId: idSchema.optional(),
  search: searchTextSchema.optional(),
  filter: z
    .enum(["paid", "refunded", "complimentary", "refund_failed"])
    .optional(),
});
export type OrderFilter = z.output<typeof orderFilterSchema>;

export const complimentaryOrderInputSchema = z.object({
  email: emailSchema,
  /** Used when the account has no name yet. */
  displayName: displayNameSchema.or(z.literal("")).optional(),
  quantity: quantitySchema,
});
export type ComplimentaryOrderInput = z.output<
  typeof complimentaryOrderInputSchema
>;

export const adminOrderEndpoints = {
  list: {
    method: "GET",
    path: "/admin/orders",
    role: "admin",
    summary: "List orders, newest first",
    query: pageQuerySchema.extend(orderFilterSchema.shape),
    response: createPageSchema(adminOrderSchema),
  },
  export: {
    method: "GET",
    path: "/admin/orders/export",
    role: "admin",
    summary: "Export orders as CSV",
    query: orderFilterSchema,
    responseType: "text/csv",
  },
  refund: {
    method: "POST",
    path: "/admin/orders/:id/refund",
    role: "admin",
    summary: "Refund a paid order, or retry its failed refund",
    params: idParamsSchema,
    response: adminOrderSchema,
  },
  createComplimentary: {
    method: "POST",
    path: "/admin/events/:id/free-tickets",
    role: "admin",
    summary: "Give free tickets to an e-mail address",
    params: idParamsSchema,
    body: complimentaryOrderInputSchema,
    response: adminOrderSchema,
    isIdempotent: true,
  },
} as const satisfies EndpointGroup;
