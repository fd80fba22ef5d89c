import { accountRoutes } from "./handlers/account.ts";
import { authRoutes } from "./handlers/auth.ts";
import { bookingRoutes } from "./handlers/bookings.ts";
import { doorRoutes } from "./handlers/doors.ts";
import { guestPassRoutes } from "./handlers/guestPasses.ts";
import { healthRoutes } from "./handlers/health.ts";
import { meRoutes } from "./handlers/me.ts";
import { scanRoutes } from "./handlers/scan.ts";
import { scheduleRoutes } from "./handlers/schedule.ts";
import { ticketingRoutes } from "./handlers/ticketing.ts";

/** The first route that matches a request handles it. */
export const ROUTES = [
  ...accountRoutes,
  ...authRoutes,
  ...bookingRoutes,
  ...doorRoutes,
  ...guestPassRoutes,
  ...healthRoutes,
  ...meRoutes,
  ...scanRoutes,
  ...scheduleRoutes,
  ...ticketingRoutes,
];
