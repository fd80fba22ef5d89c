import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { Client } from "pg";
import { installJobQueues } from "../jobs/jobQueue.ts";
import { JOB_DEFINITIONS } from "../modules/jobs.ts";
import { MIGRATIONS_DIRECTORY } from "../paths.ts";

/** Applies pending migrations and installs the job queues. Safe to run from several processes at once. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('hotcue_migration'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await installJobQueues(client, JOB_DEFINITIONS);
  } finally {
    await client.end();
  }
}
