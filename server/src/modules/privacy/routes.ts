import type { FastifyInstance } from "fastify";
import type { AppContext } from "../../context.ts";
import { PAGE_ROUTE_OPTIONS, sendPage } from "../../http/page.ts";
import { renderTemplate } from "../../templates.ts";

export function registerPrivacyRoutes(
  app: FastifyInstance,
  { config }: AppContext,
): void {
  app.get("/privacy", PAGE_ROUTE_OPTIONS, (_request, reply) =>
    sendPage(reply, {
      title: "Privacy",
      contentHtml: renderTemplate("privacy", config.venue),
    }),
  );
}
