import type { FastifyInstance } from "fastify";
import type { AppContext } from "../../context.ts";

export function registerBookingRoutes(
  _app: FastifyInstance,
  _context: AppContext,
): void {}
