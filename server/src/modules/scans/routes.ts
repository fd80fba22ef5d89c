import { scanEndpoints } from "@hotcue/core/api/scan";
import type { FastifyInstance } from "fastify";
import type { AppContext } from "../../context.ts";
import { registerEndpoint } from "../../http/endpoint.ts";
import { listRecentScans, overrideEarlyScan, scanCode } from "./service.ts";

export function registerScanRoutes(
  app: FastifyInstance,
  context: AppContext,
): void {
  registerEndpoint(app, scanEndpoints.scan, ({ user, body, idempotencyKey }) =>
    scanCode(context, { staffId: user.id, idempotencyKey }, body.code),
  );
  registerEndpoint(
    app,
    scanEndpoints.override,
    ({ user, params, idempotencyKey }) =>
      overrideEarlyScan(
        context,
        { staffId: user.id, idempotencyKey },
        params.id,
      ),
  );
  registerEndpoint(app, scanEndpoints.listRecent, ({ user, query }) =>
    listRecentScans(context, user.id, query),
  );
}
