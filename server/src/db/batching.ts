import DataLoader from "dataloader";
import { sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { memoizeByKey } from "../memoize.ts";
import type { Executor } from "./database.ts";

const MAX_BATCH_SIZE = 50;

/**
 * Merges the calls of one event loop iteration into one call of `runBatch`, which returns a result for each input,
 * in order. Nothing is cached: a batch starts after all of its calls, so each sees every earlier commit.
 * Validate each input first, since a rejected batch rejects all of its calls.
 */
export function defineBatchedQuery<Input, Result>(
  runBatch: (
    executor: Executor,
    inputs: readonly Input[],
  ) => Promise<(Result | Promise<Result>)[]>,
): (executor: Executor, input: Input) => Promise<Result> {
  const getLoader = memoizeByKey(
    (executor: Executor) =>
      new DataLoader((inputs: readonly Input[]) => runBatch(executor, inputs), {
        cache: false,
        maxBatchSize: MAX_BATCH_SIZE,
        // The default dispatches before the next socket is read, so it would never merge two requests.
        batchScheduleFn: setImmediate,
      }),
  );
  return async (executor, input) => getLoader(executor).load(input);
}

/** Matches the rows whose `keyColumn` is an element of the array parameter `placeholderName`. */
export function buildLookupCondition(
  keyColumn: PgColumn,
  placeholderName: string = "keys",
): SQL {
  const arrayType = sql.raw(`${keyColumn.getSQLType()}[]`);
  // The subquery hides the array's length from the planner, which would otherwise plan each execution anew.
  return sql`${keyColumn} = any((select ${sql.placeholder(placeholderName)}::${arrayType})::${arrayType})`;
}

/** Batches the reads of a prepared query that filters with `buildLookupCondition` and selects that unique column as `key`. */
export function defineBatchedLookup<Row>(
  getQuery: (executor: Executor) => {
    execute(values: {
      keys: readonly string[];
    }): Promise<(Row & { key: string })[]>;
  },
): (executor: Executor, key: string) => Promise<Row | undefined> {
  return defineBatchedQuery<string, Row | undefined>(async (executor, keys) => {
    const rows = await getQuery(executor).execute({ keys });
    return keys.map((key) => rows.find((row) => row.key === key));
  });
}
