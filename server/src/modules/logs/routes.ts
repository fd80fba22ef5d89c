import { logEndpoints } from "@hotcue/core/api/logs";
import type { FastifyInstance } from "fastify";
import type { AppContext } from "../../context.ts";
import { registerEndpoint } from "../../http/endpoint.ts";
import { listScanLogs } from "../scans/logRepository.ts";
import { resolveDateRange } from "./dateRange.ts";
import {
  exportAuditLogs,
  exportScanLogs,
  exportUnlockLogs,
} from "./exportLogs.ts";
import { listAuditLogs, listUnlockLogs } from "./repository.ts";

export function registerLogRoutes(
  app: FastifyInstance,
  context: AppContext,
): void {
  registerEndpoint(app, logEndpoints.listScans, ({ query }) =>
    listScanLogs(context.database, resolveDateRange(context, query)),
  );
  registerEndpoint(app, logEndpoints.exportScans, ({ query, reply }) =>
    exportScanLogs(context, reply, resolveDateRange(context, query)),
  );
  registerEndpoint(app, logEndpoints.listUnlocks, ({ query }) =>
    listUnlockLogs(context.database, resolveDateRange(context, query)),
  );
  registerEndpoint(app, logEndpoints.exportUnlocks, ({ query, reply }) =>
    exportUnlockLogs(context, reply, resolveDateRange(context, query)),
  );
  registerEndpoint(app, logEndpoints.listChanges, ({ query }) =>
    listAuditLogs(context.database, resolveDateRange(context, query)),
  );
  registerEndpoint(app, logEndpoints.exportChanges, ({ query, reply }) =>
    exportAuditLogs(context, reply, resolveDateRange(context, query)),
  );
}
