import { customType, pgTable, text } from "drizzle-orm/pg-core";
import { column } from "../columns.ts";

const bytea = customType<{ data: Buffer }>({ dataType: () => "bytea" });

export const images = pgTable("images", {
  id: column.id(),
  contentType: text().notNull(),
  data: bytea().notNull(),
  createdAt: column.instant().notNull(),
});
