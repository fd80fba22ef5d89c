import { healthEndpoint } from "@hotcue/core/api/health";
import type { FastifyInstance } from "fastify";
import type { AppContext } from "../../context.ts";
import { registerEndpoint } from "../../http/endpoint.ts";
import { RefusalError } from "../../http/refusal.ts";

export function registerHealthRoutes(
  app: FastifyInstance,
  { database, logger }: AppContext,
): void {
  registerEndpoint(app, healthEndpoint, async () => {
    try {
      await database.$client.query("select 1");
      return { status: "ok" as const };
    } catch (error) {
      logger.error({ err: error }, "health check failed");
      throw new RefusalError(503, {
        code: "database_unavailable",
        message: "The database is not answering.",
      });
    }
  });
}
