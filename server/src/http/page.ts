import type { FastifyReply } from "fastify";
import { hash } from "node:crypto";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { TEMPLATES_DIRECTORY } from "../paths.ts";
import { renderTemplate } from "../templates.ts";
import { createSecurityHeaderSetter } from "./securityHeaders.ts";

export const PAGE_ROUTE_OPTIONS = {
  config: { role: "public" },
  schema: { hide: true },
} as const;

// Inlined, so that a page is one request on a poor connection.
const stylesheet = readFileSync(
  join(TEMPLATES_DIRECTORY, "page.css"),
  "utf8",
).replace(/\s+/g, " ");

const setSecurityHeaders = createSecurityHeaderSetter({
  styleSrc: [`'sha256-${hash("sha256", stylesheet, "base64")}'`],
  imgSrc: ["data:"],
});

/** Sends `contentHtml` in the Hotcue layout. The page can run no script and load nothing. */
export function sendPage(
  reply: FastifyReply,
  page: { title: string; contentHtml: string },
): FastifyReply {
  setSecurityHeaders(reply);
  return reply
    .type("text/html; charset=utf-8")
    .header("x-robots-tag", "noindex")
    .send(renderTemplate("pageLayout", { ...page, stylesheet }));
}
