import { guestPassEndpoints } from "@hotcue/core/api/guestPasses";
import type { FastifyInstance } from "fastify";
import type { AppContext } from "../../context.ts";
import { registerEndpoint } from "../../http/endpoint.ts";
import { registerGuestPage } from "./guestPage.ts";
import {
  createGuestPass,
  listGuestPasses,
  revokeGuestPass,
} from "./service.ts";

export function registerGuestPassRoutes(
  app: FastifyInstance,
  context: AppContext,
): void {
  registerEndpoint(app, guestPassEndpoints.list, ({ user, query }) =>
    listGuestPasses(context, user.id, query),
  );
  registerEndpoint(
    app,
    guestPassEndpoints.create,
    ({ user, body, idempotencyKey }) =>
      createGuestPass(context, user.id, body, idempotencyKey),
  );
  registerEndpoint(app, guestPassEndpoints.revoke, ({ user, params }) =>
    revokeGuestPass(context, user.id, params.id),
  );
  registerGuestPage(app, context);
}
