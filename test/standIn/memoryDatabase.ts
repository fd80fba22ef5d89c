import { getTableColumns } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import { randomUUID } from "node:crypto";

type Row<Table extends PgTable> = Table["$inferSelect"];

/** Holds rows in the shape of the server's tables, with their column defaults and without their constraints. */
export class MemoryDatabase {
  private readonly rowsByTable = new Map<PgTable, Row<PgTable>[]>();

  insertRow<Table extends PgTable>(
    table: Table,
    values: Table["$inferInsert"],
  ): Row<Table> {
    const row = Object.fromEntries(
      Object.entries(getTableColumns(table)).map(([name, column]) => [
        name,
        values[name] ??
          (column.primary ? randomUUID() : column.default) ??
          null,
      ]),
    );
    this.rowsByTable.set(table, [...this.listRows(table), row]);
    return row;
  }

  /** Returns the stored rows whose columns equal those of `filter`. To update a row, assign to it. */
  listRows<Table extends PgTable>(
    table: Table,
    filter: Partial<Row<Table>> = {},
  ): Row<Table>[] {
    return (this.rowsByTable.get(table) ?? []).filter((row) =>
      Object.entries(filter).every(([name, value]) => row[name] === value),
    );
  }

  findRow<Table extends PgTable>(
    table: Table,
    filter: Partial<Row<Table>>,
  ): Row<Table> | undefined {
    return this.listRows(table, filter)[0];
  }

  deleteRows<Table extends PgTable>(
    table: Table,
    isDeleted: (row: Row<Table>) => boolean,
  ) {
    this.rowsByTable.set(
      table,
      this.listRows(table).filter((row) => !isDeleted(row)),
    );
  }

  /** The part of Drizzle's insert builder that the test factories call. */
  insert<Table extends PgTable>(table: Table) {
    return {
      values: (values: Table["$inferInsert"]) => {
        const row = this.insertRow(table, values);
        return { returning: async () => [{ ...row }] };
      },
    };
  }
}
