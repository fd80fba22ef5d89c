import { setupEndpoints } from "@hotcue/core/api/setup";
import { statusEndpoints } from "@hotcue/core/api/status";
import type { FastifyInstance } from "fastify";
import type { AppContext } from "../../context.ts";
import { registerEndpoint } from "../../http/endpoint.ts";
import { checkServices } from "./connectionService.ts";
import {
  dismissJob,
  getJobSummary,
  listFailedJobs,
  retryAllJobs,
  retryJob,
} from "./jobService.ts";
import { getSetupProgress } from "./setupRepository.ts";

export function registerStatusRoutes(
  app: FastifyInstance,
  context: AppContext,
): void {
  registerEndpoint(app, statusEndpoints.listServices, async () => ({
    items: await checkServices(context),
    checkedAt: context.clock.getCurrentTime().toISOString(),
  }));
  registerEndpoint(app, statusEndpoints.getJobSummary, () =>
    getJobSummary(context),
  );
  registerEndpoint(app, statusEndpoints.listFailedJobs, ({ query }) =>
    listFailedJobs(context, query),
  );
  registerEndpoint(app, statusEndpoints.retryJob, ({ user, params }) =>
    retryJob(context, user, params.id),
  );
  registerEndpoint(app, statusEndpoints.retryAllJobs, ({ user }) =>
    retryAllJobs(context, user),
  );
  registerEndpoint(app, statusEndpoints.dismissJob, ({ user, params }) =>
    dismissJob(context, user, params.id),
  );
  registerEndpoint(app, setupEndpoints.getProgress, () =>
    getSetupProgress(context.database),
  );
}
