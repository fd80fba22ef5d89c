import { UNLOCK_RESULTS } from "@hotcue/core/model";
import { sql } from "drizzle-orm";
import {
  boolean,
  index,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { column } from "../columns.ts";
import { users } from "./users.ts";

export const doors = pgTable("doors", {
  id: column.id(),
  name: text().notNull(),
  lockDeviceId: text().notNull(),
  disabledReason: text(),
  archivedAt: column.instant(),
});

export const unlockResult = pgEnum("unlock_result", UNLOCK_RESULTS);

export const unlockLogs = pgTable(
  "unlock_logs",
  {
    id: column.id(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    doorId: uuid()
      .notNull()
      .references(() => doors.id),
    result: unlockResult().notNull(),
    reason: text().notNull(),
    /** True while the lock command is in flight. */
    isPending: boolean().notNull().default(false),
    at: column.instant().notNull(),
  },
  (table) => [
    index().on(table.at, table.id),
    index().on(table.userId, table.at, table.id),
    index().on(table.doorId, table.at, table.id),
    index().on(table.result, table.at, table.id),
    index()
      .on(table.doorId, table.result, table.at, table.id)
      .where(sql`result <> 'ok'`),
    uniqueIndex()
      .on(table.userId, table.doorId)
      .where(sql`is_pending`),
  ],
);
