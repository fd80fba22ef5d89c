import { customType, pgTable } from "drizzle-orm/pg-core";
import { column } from "../columns.ts";

const bytea = customType<{ data: Buffer }>({ dataType: () => "bytea" });

export const images = pgTable("images", {
  id: column.id(),
  /** JPEG. */
  data: bytea().notNull(),
  createdAt: column.instant().notNull(),
});
