import type { Page, PageQuery } from "@hotcue/core/api/paging";
import {
  and,
  eq,
  isNull,
  type InferInsertModel,
  type InferSelectModel,
} from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import { getOnlyRow, type Executor, type Transaction } from "./database.ts";
import { selectPage } from "./paging.ts";

type ArchivableTable = PgTable & {
  id: PgColumn;
  name: PgColumn;
  archivedAt: PgColumn;
};

/** Reads skip archived rows and sort by name. */
export type ArchivableRepository<Row, Values> = {
  listAll(executor: Executor): Promise<Row[]>;
  listPage(executor: Executor, query: PageQuery): Promise<Page<Row>>;
  findById(executor: Executor, id: string): Promise<Row | undefined>;
  lockById(transaction: Transaction, id: string): Promise<Row | undefined>;
  insertRow(executor: Executor, values: Values): Promise<Row>;
  updateRow(
    executor: Executor,
    id: string,
    changes: Partial<Values> | { archivedAt: string },
  ): Promise<Row>;
};

/** Creates the repository of a table of named records that others refer to, and that are archived instead of deleted. */
export function createArchivableRepository<Table extends ArchivableTable>(
  typedTable: Table,
): ArchivableRepository<InferSelectModel<Table>, InferInsertModel<Table>> {
  // Drizzle cannot infer row types from a generic table, so the queries are untyped and their results asserted.
  type Row = InferSelectModel<Table> & { id: string };
  const table: ArchivableTable = typedTable;
  const isCurrent = isNull(table.archivedAt);
  return {
    listAll: async (executor) =>
      (await executor
        .select()
        .from(table)
        .where(isCurrent)
        .orderBy(table.name, table.id)) as Row[],
    listPage: (executor, query) =>
      selectPage<Row>(executor.select().from(table) as never, {
        ...query,
        table,
        sortColumns: [table.name],
        where: isCurrent,
      }),
    findById: async (executor, id) =>
      (
        await executor
          .select()
          .from(table)
          .where(and(eq(table.id, id), isCurrent))
      )[0] as Row | undefined,
    lockById: async (transaction, id) =>
      (
        await transaction
          .select()
          .from(table)
          .where(and(eq(table.id, id), isCurrent))
          .for("no key update")
      )[0] as Row | undefined,
    insertRow: async (executor, values) =>
      getOnlyRow(
        await executor.insert(table).values(values).returning(),
      ) as Row,
    updateRow: async (executor, id, changes) =>
      getOnlyRow(
        await executor
          .update(table)
          .set(changes)
          .where(eq(table.id, id))
          .returning(),
      ) as Row,
  };
}
