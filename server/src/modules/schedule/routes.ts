import {
  adminScheduleEndpoints,
  scheduleEndpoints,
} from "@hotcue/core/api/schedule";
import type { FastifyInstance } from "fastify";
import type { AppContext } from "../../context.ts";
import { mapPage } from "../../db/paging.ts";
import { registerEndpoint } from "../../http/endpoint.ts";
import {
  copyWeekForward,
  createSlot,
  removeSlot,
  updateSlot,
} from "./adminService.ts";
import { getGraphicVersion, getLineupGraphic } from "./graphicCache.ts";
import { listSlotPage } from "./repository.ts";
import { getSchedule, loadLineupContent, serializeSlot } from "./service.ts";

export function registerScheduleRoutes(
  app: FastifyInstance,
  context: AppContext,
): void {
  registerEndpoint(app, scheduleEndpoints.get, ({ query }) =>
    getSchedule(context, query),
  );
  registerEndpoint(
    app,
    scheduleEndpoints.getGraphic,
    async ({ params, query, request, reply }) => {
      const content = await loadLineupContent(context, params.date);
      const version = getGraphicVersion(content);
      const cacheHeaders = {
        etag: `"${version}"`,
        "cache-control":
          query.version === version
            ? "private, max-age=86400, immutable"
            : "private, no-cache",
      };
      if (request.headers["if-none-match"]?.includes(cacheHeaders.etag))
        return reply.code(304).headers(cacheHeaders).send();
      const graphic = await getLineupGraphic(content);
      reply
        .type(scheduleEndpoints.getGraphic.responseType)
        .headers(cacheHeaders);
      return graphic;
    },
  );
  registerEndpoint(app, adminScheduleEndpoints.list, async ({ query }) =>
    mapPage(await listSlotPage(context.database, query), (row) =>
      serializeSlot(context, row),
    ),
  );
  registerEndpoint(app, adminScheduleEndpoints.create, ({ user, body }) =>
    createSlot(context, user, body),
  );
  registerEndpoint(
    app,
    adminScheduleEndpoints.update,
    ({ user, params, body }) => updateSlot(context, user, params.id, body),
  );
  registerEndpoint(app, adminScheduleEndpoints.remove, ({ user, params }) =>
    removeSlot(context, user, params.id),
  );
  registerEndpoint(app, adminScheduleEndpoints.copyWeek, ({ user, body }) =>
    copyWeekForward(context, user, body.weekStart),
  );
}
