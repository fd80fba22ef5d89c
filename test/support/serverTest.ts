import { test as baseTest } from "vitest";
import { createTestDatabase } from "./testDatabase.ts";
import { createTestServer, type TestServer } from "./testServer.ts";

// One statement, so that foreign keys are checked after all tables are empty. TRUNCATE is 20 times slower.
async function deleteAllRows({ database }: TestServer) {
  const { rows } = await database.$client.query(
    "select tablename from pg_tables where schemaname = 'public'",
  );
  const deletions = rows.map(
    ({ tablename }) => `deleted_${tablename} as (delete from ${tablename})`,
  );
  await database.$client.query(
    `with ${deletions.join(", ")} delete from pgboss.job`,
  );
}

/** Vitest's `test` with a `server` fixture: new fakes and an empty database for each test. */
export const test = baseTest.extend<{
  databaseUrl: string;
  server: TestServer;
}>({
  databaseUrl: [
    async ({}, provideFixture) => {
      const database = await createTestDatabase();
      await provideFixture(database.url);
      await database.drop();
    },
    { scope: "file" },
  ],
  server: async ({ databaseUrl, onTestFailed }, provideFixture) => {
    const server = await createTestServer(databaseUrl);
    await deleteAllRows(server);
    onTestFailed(
      () =>
        void process.stderr.write(
          server.logLines
            .filter((line) => JSON.parse(line).level >= 40)
            .join(""),
        ),
    );
    await provideFixture(server);
    await server.stopServer();
  },
});
