import type { AccessHours } from "@hotcue/core/api/tiers";
import { integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { column } from "../columns.ts";

export const tiers = pgTable("tiers", {
  id: column.id(),
  name: text().notNull(),
  privileges: text().array().notNull(),
  guestPassesPerMonth: integer().notNull(),
  doorIds: uuid().array().notNull(),
  accessHours: jsonb().$type<AccessHours>().notNull(),
  requiresBookingForDoorIds: uuid().array().notNull(),
  archivedAt: column.instant(),
});
