import { expect } from "vitest";
import { runConcurrently } from "../../../test/support/concurrency.ts";
import { test } from "../../../test/support/serverTest.ts";
import { createEmptyDatabase } from "../../../test/support/testDatabase.ts";
import { runInTransaction } from "../db/database.ts";
import { migrateDatabase } from "../db/migrate.ts";
import { runJobBatch } from "./workers.ts";

async function createTestJob(server, run) {
  await server.context.jobQueue.boss.createQueue("test-job", {
    retryLimit: 1,
    retryDelay: 60,
  });
  return { name: "test-job", label: "Test job", run };
}

test("a job is rolled back with its transaction", async ({ server }) => {
  const job = await createTestJob(server, async () => undefined);
  await expect(
    runInTransaction(server.database, async (transaction) => {
      await server.context.jobQueue.enqueueJobs(transaction, job, [{}]);
      throw new Error("rollback");
    }),
  ).rejects.toThrow("rollback");
  expect(await runJobBatch(server.context, job)).toBe(0);
});

test("only the failed job of a batch is retried", async ({ server }) => {
  const startedIds = [];
  const job = await createTestJob(server, async (_context, { id }) => {
    startedIds.push(id);
    if (id === 2) throw new Error("failure");
  });
  await server.context.jobQueue.enqueueJobs(server.database, job, [
    { id: 1 },
    { id: 2 },
    { id: 3 },
  ]);

  expect(await runJobBatch(server.context, job)).toBe(3);
  expect(await runJobBatch(server.context, job)).toBe(0);
  await runJobBatch(server.context, job, { ignoreStartAfter: true });
  expect(startedIds.sort()).toEqual([1, 2, 2, 3]);
});

test("several processes can migrate one empty database at once", async ({
  onTestFinished,
}) => {
  const database = await createEmptyDatabase();
  onTestFinished(database.drop);
  await expect(
    runConcurrently(3, () => migrateDatabase(database.url)),
  ).resolves.toHaveLength(3);
});
