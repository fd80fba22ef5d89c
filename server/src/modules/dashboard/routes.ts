import { dashboardEndpoints } from "@hotcue/core/api/dashboard";
import type { FastifyInstance } from "fastify";
import type { AppContext } from "../../context.ts";
import { registerEndpoint } from "../../http/endpoint.ts";
import { getActivity, getOverview } from "./service.ts";

export function registerDashboardRoutes(
  app: FastifyInstance,
  context: AppContext,
): void {
  registerEndpoint(app, dashboardEndpoints.getOverview, () =>
    getOverview(context),
  );
  registerEndpoint(app, dashboardEndpoints.getActivity, ({ query }) =>
    getActivity(context, query.dayCount),
  );
}
