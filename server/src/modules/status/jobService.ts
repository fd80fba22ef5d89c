import type { Page, PageQuery } from "@hotcue/core/api/paging";
import type { FailedJob, JobSummary } from "@hotcue/core/api/status";
import { formatCount } from "@hotcue/core/labels";
import type { AppContext } from "../../context.ts";
import type { Transaction } from "../../db/database.ts";
import { mapPage } from "../../db/paging.ts";
import { RefusalError, requireRecord } from "../../http/refusal.ts";
import { runAuditedTransaction } from "../audit/auditedTransaction.ts";
import { JOB_DEFINITIONS } from "../jobs.ts";
import { refundPaymentJob } from "../orders/refundJob.ts";
import {
  countJobs,
  deleteFailedJobs,
  listLatestRuns,
  selectFailedJobs,
  type JobRow,
} from "./jobRepository.ts";

const SCHEDULED_QUEUE_NAMES = JOB_DEFINITIONS.filter(({ cron }) => cron).map(
  ({ name }) => name,
);
const ON_DEMAND_QUEUE_NAMES = JOB_DEFINITIONS.filter(({ cron }) => !cron).map(
  ({ name }) => name,
);

function getJobLabel(job: JobRow): string {
  return (
    JOB_DEFINITIONS.find(({ name }) => name === job.name)?.label ?? job.name
  );
}

function serializeFailedJob(job: JobRow): FailedJob {
  return {
    id: job.id,
    label: getJobLabel(job),
    failedAt: job.completedOn,
    failureMessage:
      job.output?.message ??
      "It took too long, or the server stopped while it ran.",
    isDismissible: job.name !== refundPaymentJob.name,
  };
}

export async function getJobSummary({
  database,
}: AppContext): Promise<JobSummary> {
  const [jobCounts, latestRuns] = await Promise.all([
    countJobs(database, ON_DEMAND_QUEUE_NAMES),
    listLatestRuns(database, SCHEDULED_QUEUE_NAMES),
  ]);
  return {
    ...jobCounts,
    failingSchedules: latestRuns
      .filter((job) => job.state === "failed")
      .map(serializeFailedJob),
  };
}

export async function listFailedJobs(
  { database }: AppContext,
  query: PageQuery,
): Promise<Page<FailedJob>> {
  return mapPage(
    await selectFailedJobs(database, ON_DEMAND_QUEUE_NAMES, query),
    serializeFailedJob,
  );
}

// `boss.retry` keeps a job's `completed_on` and `keep_until`, so maintenance can archive
// an old job before a worker fetches it. A copy also gets the full number of automatic retries.
async function enqueueCopies(
  { jobQueue }: AppContext,
  transaction: Transaction,
  jobs: JobRow[],
): Promise<void> {
  for (const definition of JOB_DEFINITIONS)
    await jobQueue.enqueueJobs(
      transaction,
      definition,
      jobs.filter((job) => job.name === definition.name).map((job) => job.data),
    );
}

async function deleteFailedJob(
  transaction: Transaction,
  jobId: string,
): Promise<JobRow> {
  const [job] = await deleteFailedJobs(
    transaction,
    ON_DEMAND_QUEUE_NAMES,
    jobId,
  );
  return requireRecord(job, "failed job");
}

export function retryJob(
  context: AppContext,
  admin: { id: string },
  jobId: string,
): Promise<void> {
  return runAuditedTransaction(
    context,
    admin,
    async (transaction, recordChange) => {
      const job = await deleteFailedJob(transaction, jobId);
      await enqueueCopies(context, transaction, [job]);
      await recordChange(`Retried the failed job “${getJobLabel(job)}”`);
    },
  );
}

export function retryAllJobs(
  context: AppContext,
  admin: { id: string },
): Promise<void> {
  return runAuditedTransaction(
    context,
    admin,
    async (transaction, recordChange) => {
      const jobs = await deleteFailedJobs(transaction, ON_DEMAND_QUEUE_NAMES);
      if (jobs.length === 0) return;
      await enqueueCopies(context, transaction, jobs);
      await recordChange(`Retried ${formatCount(jobs.length, "failed job")}`);
    },
  );
}

export function dismissJob(
  context: AppContext,
  admin: { id: string },
  jobId: string,
): Promise<void> {
  return runAuditedTransaction(
    context,
    admin,
    async (transaction, recordChange) => {
      const job = serializeFailedJob(await deleteFailedJob(transaction, jobId));
      if (!job.isDismissible)
        throw new RefusalError(409, {
          code: "job_not_dismissible",
          message: "A refund can't be dismissed. Retry it instead.",
        });
      await recordChange(`Dismissed the failed job “${job.label}”`);
    },
  );
}
