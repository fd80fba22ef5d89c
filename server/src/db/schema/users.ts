import {
  USER_ROLES,
  USER_STATUSES,
  type NotificationKind,
} from "@hotcue/core/model";
import { sql } from "drizzle-orm";
import {
  date,
  index,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { column } from "../columns.ts";
import { tiers } from "./tiers.ts";

export const userRole = pgEnum("user_role", USER_ROLES);
export const userStatus = pgEnum("user_status", USER_STATUSES);

export const users = pgTable(
  "users",
  {
    id: column.id(),
    /** Null after account deletion; the row stays for orders and logs. */
    email: text().unique(),
    displayName: text().notNull().default(""),
    role: userRole().notNull().default("member"),
    tierId: uuid().references(() => tiers.id),
    /** The stored status. `getMembershipStatus` derives expiry from `expiresAt`. */
    status: userStatus().notNull().default("pending"),
    expiresAt: date(),
    qrSecret: text().notNull(),
    pushToken: text(),
    /** The session that registered `pushToken`; ending it removes the token. */
    pushSessionId: uuid(),
    /** Only the toggles that the user changed; a missing kind is enabled. */
    notificationSettings: jsonb()
      .$type<Partial<Record<NotificationKind, boolean>>>()
      .notNull()
      .default({}),
    /** Name and address without case or accents: the search target and the sort key. */
    searchText: text()
      .notNull()
      .generatedAlwaysAs(
        sql`normalize_search_text(trim(display_name || ' ' || coalesce(email, '')))`,
      ),
    createdAt: column.instant().notNull(),
    deletedAt: column.instant(),
  },
  (table) => [
    index().on(table.searchText, table.id),
    index("users_search_trigram_index").using(
      "gin",
      table.searchText.op("gin_trgm_ops"),
    ),
    index().on(table.status, table.searchText, table.id),
    index().on(table.status, table.expiresAt, table.id),
    index()
      .on(table.role)
      .where(sql`role = 'admin'`),
    index()
      .on(table.pushToken)
      .where(sql`push_token is not null`),
  ],
);
