import { sql, type SQL, type SQLWrapper } from "drizzle-orm";

export function sumWhere(
  value: SQLWrapper,
  condition: SQL | undefined,
): SQL<number> {
  return sql`coalesce(sum(${value}) filter (where ${condition}), 0)`.mapWith(
    Number,
  );
}

export function countWhere(condition: SQL | undefined): SQL<number> {
  return sql`count(*) filter (where ${condition})`.mapWith(Number);
}
