import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { Socket } from "node:net";
import { Pool, type PoolClient } from "pg";
import type { Logger } from "pino";
import { memoizeByKey } from "../memoize.ts";

/** The pool or an open transaction. Repository functions take one as their first parameter. */
export type Executor = NodePgDatabase & { $client: Pool | PoolClient };
export type Database = NodePgDatabase & { $client: Pool };
export type Transaction = NodePgDatabase & { $client: PoolClient };

const DRIZZLE_OPTIONS = { casing: "snake_case" } as const;

/** Longer than the 10 s after which the pool closes an idle connection, so only a waiting query reaches it. */
const SOCKET_TIMEOUT_MS = 30_000;

// Frees a connection whose peer vanished without closing it, as in a database failover.
// pg's `query_timeout` does the same with a timer for each query, which adds 100 MB under load.
function createDatabaseSocket(): Socket {
  const socket = new Socket();
  return socket.setTimeout(SOCKET_TIMEOUT_MS, () =>
    socket.destroy(
      new Error(`The database sent nothing for ${SOCKET_TIMEOUT_MS} ms`),
    ),
  );
}

export function connectDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    application_name: "hotcue",
    max: 10,
    keepAlive: true,
    // The default page cost of 4 models a rotating disk, and makes the planner read every ticket to find one event's.
    // JIT compilation takes longer than any of our queries.
    options: "-c random_page_cost=1.1 -c jit=off",
    connectionTimeoutMillis: 8_000,
    stream: createDatabaseSocket,
    // Releases the row locks of a process that stopped mid-transaction.
    idle_in_transaction_session_timeout: 30_000,
  });
  // An "error" event with no listener ends the process, and the pool listens only to idle clients.
  pool.on("connect", (client) => {
    client.on("error", (error) =>
      logger.warn({ err: error }, "database connection lost"),
    );
  });
  pool.on("error", (error) =>
    logger.debug({ err: error }, "idle database connection removed"),
  );
  return drizzle(pool, DRIZZLE_OPTIONS);
}

/**
 * Builds a `.prepare()`d query once for each executor. Use it on frequent paths:
 * building the SQL text takes as long as running it.
 */
export const definePreparedQuery: <Query>(
  prepareQuery: (executor: Executor) => Query,
) => (executor: Executor) => Query = memoizeByKey;

// One Drizzle instance for each connection, so that prepared queries are reused across transactions.
const getClientExecutor = memoizeByKey((client: PoolClient): Transaction =>
  drizzle(client, DRIZZLE_OPTIONS),
);

/**
 * Runs `callback` at READ COMMITTED. It must make no network call and use no executor
 * but `transaction`: waiting for a second connection can exhaust the pool.
 * Lock order: users, studios, events, orders, then bookings, guest passes and tickets.
 */
export async function runInTransaction<Result>(
  database: Database,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  const transaction = getClientExecutor(client);
  let isClientBroken = false;
  try {
    await client.query("begin");
    const result = await callback(transaction);
    await client.query("commit");
    return result;
  } catch (error) {
    await client.query("rollback").catch(() => (isClientBroken = true));
    throw error;
  } finally {
    client.release(isClientBroken);
  }
}

/** Returns the row of a statement that always yields one, such as an INSERT with RETURNING. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1)
    throw new Error(`Expected 1 row, received ${rows.length}`);
  return row;
}
