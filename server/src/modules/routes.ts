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
import { registerScanRoutes } from "./scans/routes.ts";
import { registerCheckInRoutes } from "./checkIn/routes.ts";
import { registerGuestPassRoutes } from "./guestPasses/routes.ts";
import { registerScheduleRoutes } from "./schedule/routes.ts";
import { registerStudioRoutes } from "./studios/routes.ts";
import { registerBookingRoutes } from "./bookings/routes.ts";
import { registerUserRoutes } from "./users/routes.ts";
import { registerMemberImportRoutes } from "./memberImport/routes.ts";
import { registerAccountDeletionRoutes } from "./accountDeletion/routes.ts";
import { registerPrivacyRoutes } from "./privacy/routes.ts";
import { registerLogRoutes } from "./logs/routes.ts";
import { registerDashboardRoutes } from "./dashboard/routes.ts";
import { registerStatusRoutes } from "./status/routes.ts";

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
  registerScanRoutes(app, context);
  registerCheckInRoutes(app, context);
  registerGuestPassRoutes(app, context);
  registerScheduleRoutes(app, context);
  registerStudioRoutes(app, context);
  registerBookingRoutes(app, context);
  registerUserRoutes(app, context);
  registerMemberImportRoutes(app, context);
  registerAccountDeletionRoutes(app, context);
  registerPrivacyRoutes(app, context);
  registerLogRoutes(app, context);
  registerDashboardRoutes(app, context);
  registerStatusRoutes(app, context);
}
