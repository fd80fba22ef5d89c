import { createSecurityHeaderSetter } from "@hotcue/server/http/securityHeaders";
import { TEMPLATES_DIRECTORY } from "@hotcue/server/paths";
import { renderTemplate } from "@hotcue/server/templates";
import { Eta } from "eta";
import type { FastifyReply } from "fastify";
import { hash } from "node:crypto";
import { readFileSync } from "node:fs";
import { join } from "node:path";

const DEV_TEMPLATES_DIRECTORY = join(import.meta.dirname, "templates");

const eta = new Eta({ views: DEV_TEMPLATES_DIRECTORY });

const stylesheet = [
  join(TEMPLATES_DIRECTORY, "page.css"),
  join(DEV_TEMPLATES_DIRECTORY, "dev.css"),
]
  .map((filePath) => readFileSync(filePath, "utf8").replace(/\s+/g, " "))
  .join("");

const setSecurityHeaders = createSecurityHeaderSetter({
  styleSrc: [`'sha256-${hash("sha256", stylesheet, "base64")}'`],
  imgSrc: ["data:"],
  // Chromium applies form-action to redirects too, and the checkout form's can end in the app.
  formAction: ["'self'", "http:", "hotcue:"],
});

/** Sends a file of templates/ in the server's page layout. The page can run no script. */
export function sendDevPage(
  reply: FastifyReply,
  {
    title,
    templateName,
    data,
  }: { title: string; templateName: string; data: object },
): FastifyReply {
  const contentHtml = eta.render(templateName, data);
  setSecurityHeaders(reply);
  return reply
    .type("text/html; charset=utf-8")
    .send(renderTemplate("pageLayout", { title, contentHtml, stylesheet }));
}
