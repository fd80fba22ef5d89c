import type { FastifyInstance } from "fastify";
import type { AppContext } from "../context.ts";
import { registerAuthRoutes } from "./auth/routes.ts";
import { registerDoorRoutes } from "./doors/routes.ts";
import { registerHealthRoutes } from "./health/routes.ts";
import { registerProfileRoutes } from "./profile/routes.ts";
import { registerTierRoutes } from "./tiers/routes.ts";
import { registerImageRoutes } from "./images/routes.ts";
import { registerEventRoutes } from "./events/routes.ts";
import { registerOrderRoutes } from "./orders/routes.ts";
import { registerTicketRoutes } from "./tickets/routes.ts";

export function registerModuleRoutes(
  app: FastifyInstance,
  context: AppContext,
): void {
  registerHealthRoutes(app, context);
  registerAuthRoutes(app, context);
  registerProfileRoutes(app, context);
  registerTierRoutes(app, context);
  registerDoorRoutes(app, context);
  registerImageRoutes(app, context);
  registerEventRoutes(app, context);
  registerOrderRoutes(app, context);
  registerTicketRoutes(app, context);
}
