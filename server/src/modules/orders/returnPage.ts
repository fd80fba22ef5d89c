import { buildPath } from "@hotcue/core/api/endpoint";
import { idParamsSchema } from "@hotcue/core/api/fields";
import { checkoutClientSchema } from "@hotcue/core/api/orders";
import type { FastifyInstance } from "fastify";
import type { z } from "zod";
import type { AppContext } from "../../context.ts";
import { PAGE_ROUTE_OPTIONS, sendPage } from "../../http/page.ts";
import { renderTemplate } from "../../templates.ts";

const RETURN_PATH = "/payment-return/:client/:id";
const paramsSchema = idParamsSchema.extend({ client: checkoutClientSchema });
type ReturnParams = z.output<typeof paramsSchema>;

export function getReturnUrl(
  { config }: AppContext,
  params: ReturnParams,
): string {
  return config.publicUrl + buildPath(RETURN_PATH, params);
}

/** Sends the buyer back to the order's screen. The processor's query parameters are not trusted and not read. */
export function registerReturnPage(app: FastifyInstance): void {
  app.get<{ Params: ReturnParams }>(
    RETURN_PATH,
    { ...PAGE_ROUTE_OPTIONS, schema: { hide: true, params: paramsSchema } },
    ({ params }, reply) => {
      const browserUrl = `/app/orders/${params.id}`;
      if (params.client === "browser") return reply.redirect(browserUrl);
      const appUrl = `hotcue://orders/${params.id}`;
      reply.header("refresh", `0; url=${appUrl}`);
      return sendPage(reply, {
        title: "Back to the app",
        contentHtml: renderTemplate("paymentReturn", { appUrl, browserUrl }),
      });
    },
  );
}
