import { SIGN_IN_ATTEMPT_KINDS } from "@hotcue/core/rules/signInLimits";
import {
  bigint,
  boolean,
  index,
  pgEnum,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { column } from "../columns.ts";
import { users } from "./users.ts";

export const sessions = pgTable(
  "sessions",
  {
    id: column.id(),
    tokenHash: text().notNull().unique("sessions_token_hash_unique"),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    lastUsedAt: column.instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const signInCodes = pgTable(
  "sign_in_codes",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    email: text().notNull(),
    codeHash: text().notNull(),
    expiresAt: column.instant().notNull(),
  },
  (table) => [index().on(table.email)],
);

export const signInAttemptKind = pgEnum(
  "sign_in_attempt_kind",
  SIGN_IN_ATTEMPT_KINDS,
);

export const signInAttempts = pgTable(
  "sign_in_attempts",
  {
    id: column.id(),
    email: text().notNull(),
    ipAddress: text().notNull(),
    kind: signInAttemptKind().notNull(),
    /** The code that a "code_request" created. */
    codeId: bigint({ mode: "number" }),
    /** Set by a successful sign-in: the attempt then counts toward the daily limits only. */
    isReset: boolean().notNull().default(false),
    at: column.instant().notNull(),
  },
  (table) => [
    index().on(table.email, table.at),
    index().on(table.ipAddress, table.at),
  ],
);
