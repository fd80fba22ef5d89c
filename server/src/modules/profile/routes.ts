import { meEndpoints } from "@hotcue/core/api/me";
import type { FastifyInstance } from "fastify";
import type { AppContext } from "../../context.ts";
import { registerEndpoint } from "../../http/endpoint.ts";
import { getProfile, updateProfile } from "./service.ts";

export function registerProfileRoutes(
  app: FastifyInstance,
  context: AppContext,
): void {
  registerEndpoint(app, meEndpoints.get, ({ user }) =>
    getProfile(context, user),
  );
  registerEndpoint(app, meEndpoints.update, ({ user, body }) =>
    updateProfile(context, user, body),
  );
}
