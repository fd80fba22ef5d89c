import type { Page, PageQuery } from "@hotcue/core/api/paging";
import { and, asc, desc, sql, type SQL } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";

export type PageableSelect<Row> = {
  where(condition: SQL | undefined): {
    orderBy(...columns: SQL[]): { limit(rowCount: number): PromiseLike<Row[]> };
  };
};

type PageOptions = PageQuery & {
  /** The table that owns `sortColumns` and each row's `id`. */
  table: PgTable & { id: PgColumn };
  /** NOT NULL columns. `id` is appended to make the order total. */
  sortColumns: (PgColumn | SQL)[];
  isDescending?: boolean;
  where?: SQL;
};

/** Runs `select` with keyset pagination. The cursor is the `id` of the previous page's last row. */
export async function selectPage<Row extends { id: string }>(
  select: PageableSelect<Row>,
  { table, sortColumns, isDescending, where, cursor, limit }: PageOptions,
): Promise<Page<Row>> {
  const keyColumns = [...sortColumns, table.id];
  const key = sql.join(keyColumns, sql`, `);
  const isAfterCursor = cursor
    ? sql`(${key}) ${sql.raw(isDescending ? "<" : ">")} (select ${key} from ${table} where ${table.id} = ${cursor})`
    : undefined;
  const rows = await select
    .where(and(where, isAfterCursor))
    .orderBy(...keyColumns.map(isDescending ? desc : asc))
    .limit(limit + 1);
  const items = rows.slice(0, limit);
  return {
    items,
    nextCursor: rows.length > limit ? items.at(-1)?.id : undefined,
  };
}

export function mapPage<Row, Item>(
  page: Page<Row>,
  mapRow: (row: Row) => Item,
): Page<Item> {
  return { ...page, items: page.items.map(mapRow) };
}
