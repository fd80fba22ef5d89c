import type { ClientBase, Pool } from "pg";
import PgBoss from "pg-boss";
import type { Logger } from "pino";
import type { Database } from "../db/database.ts";
import type { JobDefinition, JobQueue } from "./jobDefinition.ts";

const FAILED_JOB_RETENTION_SECONDS = 30 * 24 * 60 * 60;

function adaptClient(client: Pool | ClientBase): PgBoss.Db {
  return { executeSql: (text, values) => client.query(text, values) };
}

/** Creates pg-boss's tables and one queue for each of `definitions`. */
export async function installJobQueues(
  client: ClientBase,
  definitions: JobDefinition[],
): Promise<void> {
  const boss = await new PgBoss({
    db: adaptClient(client),
    supervise: false,
    schedule: false,
  }).start();
  try {
    for (const { name, cron } of definitions) {
      // 8 retries span about 2 hours. `expireInSeconds` requeues the jobs of a crashed process.
      const options = {
        name,
        retryLimit: cron ? 0 : 8,
        retryDelay: 15,
        retryBackoff: true,
        expireInSeconds: 120,
      };
      await boss.createQueue(name, options);
      await boss.updateQueue(name, options);
    }
  } finally {
    await boss.stop({ graceful: false });
  }
}

export function createJobQueue(database: Database, logger: Logger): JobQueue {
  const boss = new PgBoss({
    db: adaptClient(database.$client),
    migrate: false,
    maintenanceIntervalSeconds: 30,
    archiveFailedAfterSeconds: FAILED_JOB_RETENTION_SECONDS,
  });
  boss.on("error", (error) => logger.error({ err: error }, "job queue error"));
  return {
    boss,
    async enqueueJobs(executor, { name }, payloads, { delayMs } = {}) {
      if (payloads.length === 0) return;
      // pg-boss schedules by real time, not by the injected clock.
      const startAfter = delayMs ? new Date(Date.now() + delayMs) : undefined;
      await boss.insert(
        payloads.map((data) => ({ name, data, startAfter })),
        { db: adaptClient(executor.$client) },
      );
    },
  };
}
