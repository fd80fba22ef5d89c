import type { Page, PageQuery } from "@hotcue/core/api/paging";
import type { JobCounts } from "@hotcue/core/api/status";
import { and, desc, eq, gt, inArray, sql, type SQL } from "drizzle-orm";
import { jsonb, pgSchema, text, uuid } from "drizzle-orm/pg-core";
import type PgBoss from "pg-boss";
import { countWhere } from "../../db/aggregates.ts";
import { column } from "../../db/columns.ts";
import {
  getOnlyRow,
  type Executor,
  type Transaction,
} from "../../db/database.ts";
import { selectPage } from "../../db/paging.ts";

type JobState = PgBoss.JobWithMetadata["state"];

// pg-boss 10 has no call that lists jobs. It owns and migrates this table, so the declaration is not in db/schema.
const jobs = pgSchema("pgboss").table("job", {
  id: uuid().notNull(),
  name: text().notNull(),
  data: jsonb().$type<object>().notNull(),
  state: text().$type<JobState>().notNull(),
  /** Has no `message` when pg-boss expired the job. */
  output: jsonb().$type<{ message?: string }>(),
  /** Not null in the states that this file reads it in. */
  completedOn: column.instant().notNull(),
});

export type JobRow = typeof jobs.$inferSelect;

function countStates(...states: JobState[]): SQL<number> {
  return countWhere(inArray(jobs.state, states));
}

function buildFailedCondition(queueNames: string[]): SQL | undefined {
  return and(inArray(jobs.name, queueNames), eq(jobs.state, "failed"));
}

export async function countJobs(
  executor: Executor,
  queueNames: string[],
): Promise<JobCounts> {
  return getOnlyRow(
    await executor
      .select({
        waitingCount: countStates("created", "active"),
        retryingCount: countStates("retry"),
        failedCount: countStates("failed"),
      })
      .from(jobs)
      .where(inArray(jobs.name, queueNames)),
  );
}

/** Returns the latest finished job of each queue. */
export function listLatestRuns(
  executor: Executor,
  queueNames: string[],
): Promise<JobRow[]> {
  return executor
    .selectDistinctOn([jobs.name])
    .from(jobs)
    .where(
      and(
        inArray(jobs.name, queueNames),
        inArray(jobs.state, ["completed", "failed"]),
        // pg-boss archives completed jobs after 12 hours of real time, so an older failure may have been followed by a success.
        gt(jobs.completedOn, sql`now() - interval '12 hours'`),
      ),
    )
    .orderBy(jobs.name, desc(jobs.completedOn));
}

export function selectFailedJobs(
  executor: Executor,
  queueNames: string[],
  query: PageQuery,
): Promise<Page<JobRow>> {
  return selectPage(executor.select().from(jobs), {
    ...query,
    table: jobs,
    sortColumns: [jobs.completedOn],
    isDescending: true,
    where: buildFailedCondition(queueNames),
  });
}

/** Deletes the failed job `jobId`, or all failed jobs without it. Concurrent callers never receive the same row. */
export function deleteFailedJobs(
  transaction: Transaction,
  queueNames: string[],
  jobId?: string,
): Promise<JobRow[]> {
  return transaction
    .delete(jobs)
    .where(
      and(
        buildFailedCondition(queueNames),
        jobId === undefined ? undefined : eq(jobs.id, jobId),
      ),
    )
    .returning();
}
