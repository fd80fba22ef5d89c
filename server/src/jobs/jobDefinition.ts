import type PgBoss from "pg-boss";
import type { AppContext } from "../context.ts";
import type { Executor } from "../db/database.ts";

/** `Data` holds ids and never a name or address, so stored jobs outlive account deletion. */
export type JobDefinition<Data extends object = object> = {
  name: string;
  /** The name that admins see beside a failure. */
  label: string;
  /** Enqueues the job on this schedule, once across all processes. A scheduled job is not retried. */
  cron?: string;
  /** Must be safe to repeat: a job runs again after a rejection or a crash. */
  run(context: AppContext, data: Data): Promise<void>;
};

export type JobQueue = {
  boss: PgBoss;
  /** Pass the transaction that causes the job as `executor`, so that both commit or neither does. */
  enqueueJobs<Data extends object>(
    executor: Executor,
    definition: JobDefinition<Data>,
    payloads: Data[],
    options?: { delayMs?: number },
  ): Promise<void>;
};
