import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { column } from "../columns.ts";
import { users } from "./users.ts";

export const auditLogs = pgTable(
  "audit_logs",
  {
    id: column.id(),
    /** Null for a change made from the command line. */
    adminId: uuid().references(() => users.id),
    /** The member whom the change concerns. */
    userId: uuid().references(() => users.id),
    /** Holds no member's name or address, so it outlives account deletion. */
    description: text().notNull(),
    at: column.instant().notNull(),
  },
  (table) => [
    index().on(table.at, table.id),
    index().on(table.userId, table.at, table.id),
  ],
);
