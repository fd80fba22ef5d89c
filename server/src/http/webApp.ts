import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";
import { extname } from "node:path";
import { PAGE_ROUTE_OPTIONS } from "./page.ts";
import { createSecurityHeaderSetter } from "./securityHeaders.ts";

const setSecurityHeaders = createSecurityHeaderSetter({
  // The QR decoder is WebAssembly.
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  // react-native-web inserts <style> elements.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", "data:", "blob:"],
  connectSrc: ["'self'"],
  fontSrc: ["'self'"],
  mediaSrc: ["'self'"],
});

/** File names below these directories contain a hash of their content. */
const IMMUTABLE_PATH_PATTERN = /^(_expo\/static|assets)\//;

/** Serves the browser build in `webDirectory` at /app. A path with no extension is a screen and gets index.html. */
export async function registerWebApp(
  app: FastifyInstance,
  webDirectory: string,
): Promise<void> {
  await app.register(fastifyStatic, {
    root: webDirectory,
    serve: false,
    preCompressed: true,
  });
  app.get("/", PAGE_ROUTE_OPTIONS, (_request, reply) =>
    reply.redirect("/app/"),
  );
  for (const url of ["/app", "/app/*"]) {
    app.get<{ Params: { "*"?: string } }>(
      url,
      PAGE_ROUTE_OPTIONS,
      (request, reply) => {
        const filePath = request.params["*"] ?? "";
        setSecurityHeaders(reply);
        reply.header("vary", "accept-encoding");
        if (!extname(filePath)) return reply.sendFile("index.html");
        return reply.sendFile(
          filePath,
          IMMUTABLE_PATH_PATTERN.test(filePath)
            ? { maxAge: "1y", immutable: true }
            : {},
        );
      },
    );
  }
}
