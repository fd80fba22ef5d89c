import { ORDER_STATES, REFUND_STATES, TICKET_STATES } from "@hotcue/core/model";
import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { column } from "../columns.ts";
import { images } from "./images.ts";
import { users } from "./users.ts";

export const events = pgTable(
  "events",
  {
    id: column.id(),
    title: text().notNull(),
    description: text().notNull().default(""),
    startsAt: column.instant().notNull(),
    endsAt: column.instant().notNull(),
    priceCents: integer().notNull(),
    capacity: integer().notNull(),
    /** Seats of paid orders. */
    sold: integer().notNull().default(0),
    /** Seats of orders stored as pending, including lapsed holds that are not yet released. */
    held: integer().notNull().default(0),
    imageId: uuid().references(() => images.id),
    cancelledAt: column.instant(),
    /** An archived event has always ended or been cancelled. */
    archivedAt: column.instant(),
  },
  (table) => [
    check(
      "events_within_capacity",
      sql`sold >= 0 and held >= 0 and sold + held <= capacity`,
    ),
    index().on(table.startsAt, table.id),
    index().on(table.endsAt),
    index("events_title_trigram_index").using(
      "gin",
      sql`normalize_search_text(title) gin_trgm_ops`,
    ),
  ],
);

export const orderState = pgEnum("order_state", ORDER_STATES);
export const refundState = pgEnum("refund_state", REFUND_STATES);

export const orders = pgTable(
  "orders",
  {
    id: column.id(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    eventId: uuid()
      .notNull()
      .references(() => events.id),
    quantity: integer().notNull(),
    amountCents: integer().notNull(),
    currency: text().notNull(),
    /** Null for an order that costs nothing. */
    paymentIntentId: text().unique("orders_payment_intent_id_unique"),
    state: orderState().notNull(),
    checkoutUrl: text(),
    holdExpiresAt: column.instant(),
    /** Why the order failed or was refunded, for the buyer. */
    failureMessage: text(),
    isReplaced: boolean().notNull().default(false),
    isComplimentary: boolean().notNull().default(false),
    /** When the processor is next asked about this unpaid order; null once polling has ended. */
    nextPollAt: column.instant(),
    refundId: uuid(),
    refundState: refundState(),
    /** Set when the processor refused the refund, and while it does not answer. */
    refundFailureMessage: text(),
    idempotencyKey: uuid(),
    createdAt: column.instant().notNull(),
    paidAt: column.instant(),
  },
  (table) => [
    index().on(table.eventId, table.createdAt, table.id),
    index().on(table.userId, table.createdAt, table.id),
    index().on(table.createdAt, table.id),
    index()
      .on(table.nextPollAt)
      .where(sql`next_poll_at is not null`),
    index("orders_failed_refund_index")
      .on(table.createdAt, table.id)
      .where(sql`refund_failure_message is not null`),
    uniqueIndex()
      .on(table.eventId, table.userId)
      .where(sql`state = 'pending'`),
    uniqueIndex()
      .on(table.userId, table.idempotencyKey)
      .where(sql`idempotency_key is not null`),
  ],
);

export const ticketState = pgEnum("ticket_state", TICKET_STATES);

export const tickets = pgTable(
  "tickets",
  {
    id: column.id(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    eventId: uuid()
      .notNull()
      .references(() => events.id),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    secret: text().notNull(),
    state: ticketState().notNull().default("valid"),
    usedAt: column.instant(),
  },
  (table) => [
    index().on(table.orderId),
    index().on(table.eventId),
    index().on(table.ownerId),
  ],
);
