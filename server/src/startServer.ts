import type { FastifyInstance } from "fastify";
import type { Logger } from "pino";
import { buildServer } from "./app.ts";
import type { Config } from "./config.ts";
import type { AppContext, Gateways } from "./context.ts";
import { connectDatabase } from "./db/database.ts";
import { createJobQueue } from "./jobs/jobQueue.ts";
import { startWorkers } from "./jobs/workers.ts";
import { createLogger } from "./logger.ts";
import { JOB_DEFINITIONS } from "./modules/jobs.ts";

export function createContext(
  config: Config,
  gateways: Gateways,
  logger: Logger = createLogger(config.logLevel),
): AppContext {
  const database = connectDatabase(config.databaseUrl, logger);
  return {
    ...gateways,
    config,
    database,
    logger,
    jobQueue: createJobQueue(database, logger),
  };
}

type ServerOptions = {
  webDirectory?: string;
  /** Adds the entry point's own routes and plugins before the server listens. */
  extendApp?: (app: FastifyInstance) => Promise<void> | void;
};

export type RunningServer = {
  app: FastifyInstance;
  url: string;
  /** Finishes running requests and jobs, then closes the database pool. */
  stop: () => Promise<void>;
};

/** Listens and starts the job workers. The database must already be migrated. */
export async function startServer(
  context: AppContext,
  { webDirectory, extendApp }: ServerOptions = {},
): Promise<RunningServer> {
  const app = await buildServer(context, { webDirectory });
  await extendApp?.(app);
  const url = await app.listen({
    host: context.config.host,
    port: context.config.port,
  });
  const stopWorkers = await startWorkers(context, JOB_DEFINITIONS);
  return {
    app,
    url,
    stop: async () => {
      // `close` drops idle connections once; a busy one would then stay open until its keep-alive timeout.
      const idleConnectionTimer = setInterval(
        () => app.server.closeIdleConnections(),
        100,
      );
      await Promise.all([app.close(), stopWorkers()]);
      clearInterval(idleConnectionTimer);
      await context.database.$client.end();
    },
  };
}
