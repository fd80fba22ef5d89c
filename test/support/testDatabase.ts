import { migrateDatabase } from "@hotcue/server/db/migrate";
import { randomBytes } from "node:crypto";
import { Client } from "pg";

const SERVER_URL =
  process.env.DATABASE_URL ||
  "postgres://postgres:postgres@localhost:5432/hotcue_dev";

function getDatabaseUrl(databaseName: string) {
  const url = new URL(SERVER_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function runMaintenanceQuery(text: string) {
  const client = new Client({ connectionString: getDatabaseUrl("postgres") });
  await client.connect();
  try {
    await client.query(text);
  } finally {
    await client.end();
  }
}

export type TestDatabase = Awaited<ReturnType<typeof createDatabase>>;

async function createDatabase(templateName: string) {
  const name = `hotcue_test_${randomBytes(6).toString("hex")}`;
  await runMaintenanceQuery(`create database ${name} template ${templateName}`);
  async function dropDatabase() {
    // WITH (FORCE) fails for a role that may not signal an autovacuum worker.
    await runMaintenanceQuery(
      `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}' and usename = current_user`,
    );
    await runMaintenanceQuery(`drop database ${name}`);
  }
  return { name, url: getDatabaseUrl(name), drop: dropDatabase };
}

/** Creates a database with no tables on the DATABASE_URL server. */
export function createEmptyDatabase() {
  return createDatabase("template0");
}

/** Creates the migrated template of this test run and returns its teardown function. For a runner's global setup. */
export async function createTemplateDatabase() {
  const template = await createEmptyDatabase();
  await migrateDatabase(template.url);
  process.env.TEST_TEMPLATE_DATABASE = template.name;
  return template.drop;
}

/** Creates a migrated database with no rows. */
export function createTestDatabase() {
  const templateName = process.env.TEST_TEMPLATE_DATABASE;
  if (!templateName)
    throw new Error("createTemplateDatabase must run in the global setup");
  return createDatabase(templateName);
}
