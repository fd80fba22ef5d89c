import { BOOKING_STATES } from "@hotcue/core/model";
import { sql } from "drizzle-orm";
import {
  check,
  index,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { column } from "../columns.ts";
import { doors } from "./doors.ts";
import { users } from "./users.ts";

export const studios = pgTable("studios", {
  id: column.id(),
  name: text().notNull(),
  doorId: uuid()
    .notNull()
    .references(() => doors.id),
  archivedAt: column.instant(),
});

export const bookingState = pgEnum("booking_state", BOOKING_STATES);

// Drizzle cannot declare exclusion constraints; `bookings_no_overlap` is in the booking_overlap migration.
export const bookings = pgTable(
  "bookings",
  {
    id: column.id(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    studioId: uuid()
      .notNull()
      .references(() => studios.id),
    startsAt: column.instant().notNull(),
    endsAt: column.instant().notNull(),
    /** "completed" is derived from `endsAt` and never stored. */
    state: bookingState().notNull().default("confirmed"),
    /** Why the venue cancelled the booking; null when the member did. */
    cancellationReason: text(),
    idempotencyKey: uuid(),
  },
  (table) => [
    check("bookings_positive_duration", sql`starts_at < ends_at`),
    index().on(table.userId, table.endsAt),
    index().on(table.startsAt, table.id),
    index().on(table.studioId, table.startsAt, table.id),
    uniqueIndex()
      .on(table.userId, table.idempotencyKey)
      .where(sql`idempotency_key is not null`),
  ],
);

export const studioClosures = pgTable(
  "studio_closures",
  {
    id: column.id(),
    studioId: uuid()
      .notNull()
      .references(() => studios.id),
    startsAt: column.instant().notNull(),
    endsAt: column.instant().notNull(),
    reason: text().notNull(),
  },
  (table) => [
    check("studio_closures_positive_duration", sql`starts_at < ends_at`),
    uniqueIndex().on(table.studioId, table.endsAt, table.startsAt),
  ],
);
