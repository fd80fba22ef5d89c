import fastifyCors from "@fastify/cors";
import type { FastifyInstance } from "fastify";

/** Allows requests from an app served on another port of this machine. Other sites must not read the inbox. */
export async function registerCors(
  app: FastifyInstance,
  publicUrl: string,
): Promise<void> {
  const hostnames = ["localhost", "127.0.0.1", new URL(publicUrl).hostname];
  await app.register(fastifyCors, {
    origin: async (origin: string = "") =>
      URL.canParse(origin) && hostnames.includes(new URL(origin).hostname),
    methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
    exposedHeaders: "*",
  });
}

/** Sends the server's links to the browser build, which is at /app in production, to the Expo dev server. */
export function registerAppRedirects(
  app: FastifyInstance,
  appPort: number,
): void {
  for (const url of ["/", "/app", "/app/*"]) {
    app.get(url, (request, reply) =>
      reply.redirect(`http://${request.hostname}:${appPort}${request.url}`),
    );
  }
}
