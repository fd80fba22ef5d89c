import { adminOrderEndpoints, orderEndpoints } from "@hotcue/core/api/orders";
import type { FastifyInstance } from "fastify";
import type { AppContext } from "../../context.ts";
import { registerEndpoint } from "../../http/endpoint.ts";
import { abandonOrder } from "./abandonOrder.ts";
import {
  createComplimentaryOrder,
  listAdminOrders,
  refundOrder,
} from "./adminService.ts";
import { exportOrders } from "./exportOrders.ts";
import { handlePaymentWebhook } from "./paymentService.ts";
import { registerReturnPage } from "./returnPage.ts";
import {
  cancelOrder,
  createOrder,
  getOrder,
  listPendingOrders,
} from "./service.ts";

function registerWebhookRoute(app: FastifyInstance, context: AppContext): void {
  // A scope of its own, because the signature covers the unparsed body.
  app.register((scope, _options, done) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser(
      "*",
      { parseAs: "buffer" },
      (_request, body, callback) => callback(null, body),
    );
    scope.post<{ Body?: Buffer }>(
      "/webhooks/payments",
      {
        config: { role: "public" },
        schema: {
          summary: "Receive a signed payment notification from the processor",
        },
      },
      async (request) => {
        await handlePaymentWebhook(
          context,
          request.body ?? Buffer.alloc(0),
          request.headers,
        );
        return {};
      },
    );
    done();
  });
}

export function registerOrderRoutes(
  app: FastifyInstance,
  context: AppContext,
): void {
  registerEndpoint(
    app,
    orderEndpoints.create,
    ({ user, body, idempotencyKey }) =>
      createOrder(context, user, body, idempotencyKey),
  );
  registerEndpoint(app, orderEndpoints.listPending, ({ user }) =>
    listPendingOrders(context, user),
  );
  registerEndpoint(app, orderEndpoints.get, ({ user, params }) =>
    getOrder(context, user, params.id),
  );
  registerEndpoint(app, orderEndpoints.cancel, ({ user, params }) =>
    cancelOrder(context, user, params.id),
  );
  registerEndpoint(app, orderEndpoints.abandon, ({ user, params }) =>
    abandonOrder(context, user, params.id),
  );
  registerEndpoint(app, adminOrderEndpoints.list, ({ query }) =>
    listAdminOrders(context, query),
  );
  registerEndpoint(app, adminOrderEndpoints.export, ({ query, reply }) =>
    exportOrders(context, reply, query),
  );
  registerEndpoint(app, adminOrderEndpoints.refund, ({ user, params }) =>
    refundOrder(context, user, params.id),
  );
  registerEndpoint(
    app,
    adminOrderEndpoints.createComplimentary,
    ({ user, params, body, idempotencyKey }) =>
      createComplimentaryOrder(context, user, {
        ...body,
        eventId: params.id,
        idempotencyKey,
      }),
  );
  registerWebhookRoute(app, context);
  registerReturnPage(app);
}
