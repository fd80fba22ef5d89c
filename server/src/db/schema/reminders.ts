import { NOTIFICATION_KINDS } from "@hotcue/core/model";
import { index, pgEnum, pgTable, primaryKey, uuid } from "drizzle-orm/pg-core";
import { column } from "../columns.ts";

export const notificationKind = pgEnum("notification_kind", NOTIFICATION_KINDS);

/** One row for each enqueued reminder. The primary key makes enqueueing idempotent across processes. */
export const enqueuedReminders = pgTable(
  "enqueued_reminders",
  {
    kind: notificationKind().notNull(),
    userId: uuid().notNull(),
    /** The booking, event or user. */
    subjectId: uuid().notNull(),
    /** The start or expiry. A changed time gets a new reminder. */
    subjectTime: column.instant().notNull(),
  },
  (table) => [
    primaryKey({
      name: "enqueued_reminders_pkey",
      columns: [table.subjectId, table.userId, table.kind, table.subjectTime],
    }),
    index().on(table.subjectTime),
  ],
);
