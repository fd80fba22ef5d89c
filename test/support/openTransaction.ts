import {
  runInTransaction,
  type Database,
  type Transaction,
} from "@hotcue/server/db/database";
import { expect } from "vitest";

export async function hasBlockedQuery(database: Database) {
  const { rowCount } = await database.$client.query(
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
  return rowCount !== 0;
}

/** Forces a race: the changes of `writeRows` commit only once `sendRequest` waits for a lock or has finished. */
export async function runWhileUncommitted<Result>(
  { database }: { database: Database },
  writeRows: (transaction: Transaction) => Promise<unknown>,
  sendRequest: () => Promise<Result>,
) {
  const { response } = await runInTransaction(database, async (transaction) => {
    await writeRows(transaction);
    let isSettled = false;
    const response = sendRequest().finally(() => (isSettled = true));
    await expect
      .poll(() => isSettled || hasBlockedQuery(database), { timeout: 20_000 })
      .toBe(true);
    return { response };
  });
  return response;
}
