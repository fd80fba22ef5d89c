import { GUEST_PASS_STATES } from "@hotcue/core/model";
import { sql } from "drizzle-orm";
import {
  date,
  index,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { column } from "../columns.ts";
import { users } from "./users.ts";

export const guestPassState = pgEnum("guest_pass_state", GUEST_PASS_STATES);

export const guestPasses = pgTable(
  "guest_passes",
  {
    id: column.id(),
    hostId: uuid()
      .notNull()
      .references(() => users.id),
    guestName: text().notNull(),
    visitDate: date().notNull(),
    note: text(),
    code: text().notNull().unique(),
    /** "expired" is derived from `visitDate` and never stored. */
    state: guestPassState().notNull().default("active"),
    checkedInAt: column.instant(),
    checkedInBy: uuid().references(() => users.id),
    idempotencyKey: uuid(),
    createdAt: column.instant().notNull(),
  },
  (table) => [
    index().on(table.hostId, table.createdAt),
    index().on(table.hostId, table.visitDate, table.createdAt, table.id),
    index().on(table.visitDate),
    uniqueIndex()
      .on(table.hostId, table.idempotencyKey)
      .where(sql`idempotency_key is not null`),
  ],
);
