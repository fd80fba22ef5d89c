import fastifyMultipart from "@fastify/multipart";
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
} from "fastify";
import { validatorCompiler } from "fastify-type-provider-zod";
import type { AppContext } from "./context.ts";
import { registerAuthorization } from "./http/authorization.ts";
import {
  MAX_BODY_BYTES,
  registerErrorHandlers,
  sendErrorResponse,
} from "./http/errorHandler.ts";
import { registerOpenApi } from "./http/openApi.ts";
import { compileResponseSerializer } from "./http/responseSerializer.ts";
import { registerWebApp } from "./http/webApp.ts";
import { registerModuleRoutes } from "./modules/routes.ts";

function registerCommonHooks(app: FastifyInstance): void {
  app.addHook("onRequest", (request, reply, done) => {
    reply
      .header("cache-control", "no-store")
      .header("x-content-type-options", "nosniff");
    // Many clients set Content-Type on every request, and Fastify refuses an empty JSON body.
    const { headers } = request.raw;
    if (
      headers["content-type"] &&
      !headers["transfer-encoding"] &&
      !Number(headers["content-length"])
    )
      delete headers["content-type"];
    done();
  });
  app.addHook("onResponse", (request, reply, done) => {
    // Logs the route pattern, never the URL, which can hold a guest pass code or search text.
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        statusCode: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
        userId: request.user?.id,
      },
      "request completed",
    );
    done();
  });
}

/** Builds the HTTP server without listening. With `webDirectory` it also serves the browser build. */
export async function buildServer(
  context: AppContext,
  { webDirectory }: { webDirectory?: string } = {},
): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = context.logger;
  const app = Fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: (...failure) => void sendErrorResponse(...failure),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 120_000,
    trustProxy: context.config.trustProxy,
  });
  registerErrorHandlers(app);
  registerCommonHooks(app);
  await app.register(async (scope) => {
    scope.setValidatorCompiler(validatorCompiler);
    scope.setSerializerCompiler(compileResponseSerializer);
    await scope.register(fastifyMultipart);
    registerAuthorization(scope, context);
    await registerOpenApi(scope);
    registerModuleRoutes(scope, context);
    if (webDirectory) await registerWebApp(scope, webDirectory);
  });
  return app;
}
