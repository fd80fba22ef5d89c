import type { FastifyInstance, RouteOptions } from "fastify";
import { subscribe } from "node:diagnostics_channel";

const routesByApp = new WeakMap<FastifyInstance, RouteOptions[]>();

subscribe("fastify.initialization", ({ fastify }) => {
  const routes = [];
  routesByApp.set(fastify, routes);
  fastify.addHook("onRoute", (route) => void routes.push(route));
});

/** Lists every route of `app`, which must be created after this module is imported. */
export function listRoutes(app: FastifyInstance) {
  return routesByApp.get(app);
}
