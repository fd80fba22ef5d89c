import type { Pool } from "pg";

const LOCKING_STATEMENT_PATTERN =
  /\b(insert|update|delete|share|pg_advisory_xact_lock)\b/i;

/**
 * Makes each statement that takes a lock inside a transaction await `hook.afterLock`.
 * `pool` must have no connection yet.
 */
export function installStatementHook(pool: Pool) {
  const hook: { afterLock?: () => unknown } = {};
  pool.on("connect", (client) => {
    const sendQuery = client.query.bind(client);
    client.query = (query, ...queryArguments) => {
      const text = query.text ?? query;
      // Undefined for `pool.query`, which passes a callback and runs outside a transaction.
      const result = sendQuery(query, ...queryArguments);
      return LOCKING_STATEMENT_PATTERN.test(text) && !text.includes("pgboss")
        ? result?.finally(() => hook.afterLock?.())
        : result;
    };
  });
  return hook;
}
