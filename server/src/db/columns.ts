import { customType, uuid } from "drizzle-orm/pg-core";

const timestampType = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamp (3) with time zone",
  fromDriver: (text) => new Date(text).toISOString(),
});

/** Column builders shared by all tables. */
export const column = {
  id: () => uuid().primaryKey().defaultRandom(),
  /** Read and written as ISO 8601 text, the form that the API and core's rules use. */
  instant: () => timestampType(),
};
