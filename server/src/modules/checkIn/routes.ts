import type { FastifyInstance } from "fastify";
import type { AppContext } from "../../context.ts";

export function registerCheckInRoutes(
  _app: FastifyInstance,
  _context: AppContext,
): void {}
