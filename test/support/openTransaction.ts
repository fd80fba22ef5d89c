import {
  runInTransaction,
  type Database,
  type Transaction,
} from "@hotcue/server/db/database";
import { expect } from "vitest";

/** Starts `sendRequest`, and resolves once it has finished or its statement `blockedQuery` waits for a lock. */
export async function runUntilBlocked<Result>(
  database: Database,
  sendRequest: () => Promise<Result>,
) {
  let isSettled = false;
  let blockedQuery: string | undefined;
  const response = sendRequest().finally(() => (isSettled = true));

  async function isBlocked() {
    const { rows } = await database.$client.query(
      "select query from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );
    blockedQuery = rows[0]?.query;
    return blockedQuery !== undefined;
  }

  await expect
    .poll(() => isSettled || isBlocked(), { interval: 3, timeout: 20_000 })
    .toBe(true);
  return { response, blockedQuery };
}

/** Forces a race: the changes of `writeRows` commit only once `sendRequest` waits for a lock or has finished. */
export async function runWhileUncommitted<Result>(
  { database }: { database: Database },
  writeRows: (transaction: Transaction) => Promise<unknown>,
  sendRequest: () => Promise<Result>,
) {
  const { response } = await runInTransaction(database, async (transaction) => {
    await writeRows(transaction);
    return runUntilBlocked(database, sendRequest);
  });
  return response;
}
