import { adminEventEndpoints, eventEndpoints } from "@hotcue/core/api/events";
import type { FastifyInstance } from "fastify";
import type { AppContext } from "../../context.ts";
import { registerEndpoint } from "../../http/endpoint.ts";
import {
  archiveEvent,
  cancelEvent,
  createEvent,
  updateEvent,
} from "./adminService.ts";
import { getEvent, listEventPage } from "./service.ts";
import { getEventTotals } from "./totalsRepository.ts";

export function registerEventRoutes(
  app: FastifyInstance,
  context: AppContext,
): void {
  registerEndpoint(app, eventEndpoints.list, ({ query }) =>
    listEventPage(context, {
      ...query,
      period: "upcoming",
      isCancelledIncluded: false,
    }),
  );
  registerEndpoint(app, eventEndpoints.get, ({ params }) =>
    getEvent(context, params.id),
  );
  registerEndpoint(app, adminEventEndpoints.list, ({ query }) =>
    listEventPage(context, { ...query, isCancelledIncluded: true }),
  );
  registerEndpoint(app, adminEventEndpoints.create, ({ user, body }) =>
    createEvent(context, user, body),
  );
  registerEndpoint(app, adminEventEndpoints.update, ({ user, params, body }) =>
    updateEvent(context, user, params.id, body),
  );
  registerEndpoint(app, adminEventEndpoints.remove, ({ user, params }) =>
    archiveEvent(context, user, params.id),
  );
  registerEndpoint(app, adminEventEndpoints.cancel, ({ user, params }) =>
    cancelEvent(context, user, params.id),
  );
  registerEndpoint(app, adminEventEndpoints.getTotals, ({ params }) =>
    getEventTotals(context.database, params.id),
  );
}
