import { PERFORMER_ROLES } from "@hotcue/core/model";
import { date, index, pgEnum, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { column } from "../columns.ts";
import { images } from "./images.ts";

export const performerRole = pgEnum("performer_role", PERFORMER_ROLES);

export const scheduleSlots = pgTable(
  "schedule_slots",
  {
    id: column.id(),
    date: date().notNull(),
    start: text().notNull(),
    end: text().notNull(),
    role: performerRole().notNull(),
    performerName: text().notNull(),
    room: text().notNull(),
    graphicId: uuid().references(() => images.id),
  },
  (table) => [index().on(table.date, table.start, table.id)],
);
