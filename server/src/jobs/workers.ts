import { setMaxListeners } from "node:events";
import { setTimeout as delay } from "node:timers/promises";
import type PgBoss from "pg-boss";
import type { AppContext } from "../context.ts";
import { serializeError } from "../logger.ts";
import type { JobDefinition } from "./jobDefinition.ts";

const BATCH_SIZE = 5;
const POLL_INTERVAL_MS = 1_000;

// `boss.work` fails a whole batch for one rejection, so each job is settled here.
async function runJob(
  context: AppContext,
  definition: JobDefinition,
  job: PgBoss.Job,
): Promise<void> {
  const { boss } = context.jobQueue;
  try {
    await definition.run(context, job.data);
    await boss.complete(job.name, job.id);
  } catch (error) {
    context.logger.warn(
      { err: error, jobName: job.name, jobId: job.id },
      "job failed",
    );
    await boss.fail(job.name, job.id, {
      message: serializeError(error).message,
    });
  }
}

/** Runs one batch of the due jobs of `definition` and returns its size. */
export async function runJobBatch(
  context: AppContext,
  definition: JobDefinition,
  options: { ignoreStartAfter?: boolean } = {},
): Promise<number> {
  const jobs = await context.jobQueue.boss.fetch<object>(definition.name, {
    batchSize: BATCH_SIZE,
    ...options,
  });
  // A job whose outcome cannot be stored stays active, expires and runs again.
  await Promise.allSettled(jobs.map((job) => runJob(context, definition, job)));
  return jobs.length;
}

async function pollQueue(
  context: AppContext,
  definition: JobDefinition,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    const jobCount = await runJobBatch(context, definition);
    if (jobCount < BATCH_SIZE)
      await delay(POLL_INTERVAL_MS, undefined, { signal }).catch(
        () => undefined,
      );
  }
}

/** Starts the schedules and one worker for each queue. The returned function waits for running jobs and stops them. */
export async function startWorkers(
  context: AppContext,
  definitions: JobDefinition[],
): Promise<() => Promise<void>> {
  const boss = await context.jobQueue.boss.start();
  for (const { name, cron } of definitions) {
    if (cron) await boss.schedule(name, cron, {});
  }
  const abortController = new AbortController();
  setMaxListeners(0, abortController.signal);
  const workers = definitions.map((definition) =>
    pollQueue(context, definition, abortController.signal),
  );
  return async () => {
    abortController.abort();
    await Promise.all(workers);
    await boss.stop({ graceful: false });
  };
}
