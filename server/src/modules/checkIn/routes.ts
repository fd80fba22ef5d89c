import { checkInEndpoints } from "@hotcue/core/api/checkIn";
import type { FastifyInstance } from "fastify";
import type { AppContext } from "../../context.ts";
import { registerEndpoint } from "../../http/endpoint.ts";
import { checkInManually } from "../scans/service.ts";
import { getArrivals, getDoorList, lookUpPeople } from "./service.ts";

export function registerCheckInRoutes(
  app: FastifyInstance,
  context: AppContext,
): void {
  registerEndpoint(app, checkInEndpoints.lookUp, ({ query }) =>
    lookUpPeople(context, query.search),
  );
  registerEndpoint(
    app,
    checkInEndpoints.checkIn,
    ({ user, body, idempotencyKey }) =>
      checkInManually(context, { staffId: user.id, idempotencyKey }, body),
  );
  registerEndpoint(app, checkInEndpoints.getArrivals, () =>
    getArrivals(context),
  );
  registerEndpoint(app, checkInEndpoints.getDoorList, () =>
    getDoorList(context),
  );
}
