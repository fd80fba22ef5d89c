import { SCAN_KINDS, SCAN_METHODS, SCAN_RESULTS } from "@hotcue/core/model";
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

export const scanKind = pgEnum("scan_kind", SCAN_KINDS);
export const scanResult = pgEnum("scan_result", SCAN_RESULTS);
export const scanMethod = pgEnum("scan_method", SCAN_METHODS);

export const scanLogs = pgTable(
  "scan_logs",
  {
    id: column.id(),
    staffId: uuid()
      .notNull()
      .references(() => users.id),
    /** Null when the code has no Hotcue format. */
    kind: scanKind(),
    /** The user, guest pass or ticket; null for an "invalid" result. */
    subjectId: uuid(),
    /**
     * The card holder, the pass's host or the ticket's owner at the time of the scan. It has no
     * foreign key, whose check would lock the user after the ticket and deadlock with account deletion.
     */
    userId: uuid(),
    result: scanResult().notNull(),
    /** The text that staff saw. Holds no person's name, so it outlives account deletion. */
    reason: text().notNull(),
    /** True for a refusal that staff saw in amber. */
    isWarning: boolean().notNull().default(false),
    firstUsedAt: column.instant(),
    method: scanMethod().notNull().default("scan"),
    idempotencyKey: uuid(),
    at: column.instant().notNull(),
  },
  (table) => [
    index().on(table.at, table.id),
    index().on(table.userId, table.at, table.id),
    index().on(table.staffId, table.at, table.id),
    index().on(table.kind, table.at, table.id),
    index()
      .on(table.result, table.at, table.id)
      .where(sql`result <> 'ok'`),
    index("scan_logs_refusal_index")
      .on(table.at, table.id)
      .where(sql`result <> 'ok'`),
    index()
      .on(table.method, table.at, table.id)
      .where(sql`method <> 'scan'`),
    index("scan_logs_refusal_kind_index")
      .on(table.kind, table.at, table.id)
      .where(sql`result <> 'ok'`),
    index("scan_logs_refusal_method_index")
      .on(table.method, table.at, table.id)
      .where(sql`result <> 'ok' and method <> 'scan'`),
    uniqueIndex()
      .on(table.staffId, table.idempotencyKey)
      .where(sql`idempotency_key is not null`),
  ],
);
