import { z } from "zod";
import type { EndpointGroup } from "./endpoint.ts";
import { idParamsSchema } from "./fields.ts";
import { createPageSchema, pageQuerySchema } from "./paging.ts";

const serviceStatusSchema = z.object({
  name: z.enum(["mail", "payments", "locks", "push"]),
  state: z.enum(["connected", "failing", "not_configured"]),
  /** The environment variables that configure the service, without their values. */
  settingNames: z.array(z.string()),
  /** Set for "failing". */
  failureMessage: z.string().nullable(),
});
export type ServiceStatus = z.output<typeof serviceStatusSchema>;

const failedJobSchema = z.object({
  id: z.string(),
  label: z.string(),
  failedAt: z.string(),
  failureMessage: z.string(),
  /** False for a refund, which is owed until it succeeds. */
  isDismissible: z.boolean(),
});
export type FailedJob = z.output<typeof failedJobSchema>;

/** Runs of scheduled jobs are not counted. */
const jobCountsSchema = z.object({
  /** Queued or running. */
  waitingCount: z.number(),
  retryingCount: z.number(),
  /** With no automatic retry left. */
  failedCount: z.number(),
});
export type JobCounts = z.output<typeof jobCountsSchema>;

const jobSummarySchema = jobCountsSchema.extend({
  /** The scheduled jobs whose latest run failed. */
  failingSchedules: z.array(failedJobSchema),
});
export type JobSummary = z.output<typeof jobSummarySchema>;

export const statusEndpoints = {
  listServices: {
    method: "GET",
    path: "/admin/status/services",
    role: "admin",
    summary: "Check the connections to mail, payments, locks and push",
    response: z.object({
      items: z.array(serviceStatusSchema),
      checkedAt: z.string(),
    }),
  },
  getJobSummary: {
    method: "GET",
    path: "/admin/status/jobs",
    role: "admin",
    summary: "Count the background jobs that are waiting, retrying or failed",
    response: jobSummarySchema,
  },
  listFailedJobs: {
    method: "GET",
    path: "/admin/failed-jobs",
    role: "admin",
    summary: "List the jobs that have no automatic retry left, newest first",
    query: pageQuerySchema,
    response: createPageSchema(failedJobSchema),
  },
  retryJob: {
    method: "POST",
    path: "/admin/failed-jobs/:id/retry",
    role: "admin",
    summary: "Enqueue a failed job again",
    params: idParamsSchema,
  },
  retryAllJobs: {
    method: "POST",
    path: "/admin/failed-jobs/retry",
    role: "admin",
    summary: "Enqueue every failed job again",
  },
  dismissJob: {
    method: "DELETE",
    path: "/admin/failed-jobs/:id",
    role: "admin",
    summary: "Delete a failed job without running it",
    params: idParamsSchema,
  },
} as const satisfies EndpointGroup;
