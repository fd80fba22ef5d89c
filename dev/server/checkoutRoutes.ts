import { formatMoney } from "@hotcue/core/money";
import { requireRecord } from "@hotcue/server/http/refusal";
import type { FastifyInstance } from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import { z } from "zod";
import {
  isPayable,
  type FakePayment,
  type FakePaymentGateway,
} from "../fakes/fakePaymentGateway.ts";
import { TEST_CARDS } from "../fakes/testCards.ts";
import { sendDevPage } from "./devPage.ts";

const params = z.object({ paymentIntentId: z.string() });

/** Registers the fake processor's hosted checkout page. */
export function registerCheckoutRoutes(
  app: FastifyInstance,
  paymentGateway: FakePaymentGateway,
): void {
  const routes = app.withTypeProvider<ZodTypeProvider>();

  function findPayment(paymentIntentId: string): FakePayment | undefined {
    return paymentGateway
      .listPayments()
      .find(({ id }) => id === paymentIntentId);
  }

  async function deliverWebhook(paymentIntentId: string): Promise<void> {
    const { statusCode } = await app.inject({
      method: "POST",
      url: "/webhooks/payments",
      ...paymentGateway.createWebhookRequest(paymentIntentId),
    });
    if (statusCode >= 300)
      app.log.warn(
        { statusCode, paymentIntentId },
        "payment webhook was refused",
      );
  }

  routes.get(
    "/dev/payments/:paymentIntentId",
    { schema: { params } },
    (request, reply) => {
      const payment = findPayment(request.params.paymentIntentId);
      return sendDevPage(reply.code(payment ? 200 : 404), {
        title: "Checkout",
        templateName: "checkout",
        data: {
          payment,
          amount: payment && formatMoney(payment.amountCents, payment.currency),
          isPayable: payment && isPayable(payment),
          testCards: TEST_CARDS,
        },
      });
    },
  );

  routes.post(
    "/dev/payments/:paymentIntentId/confirm",
    { schema: { params, body: z.object({ cardNumber: z.string() }) } },
    async (request, reply) => {
      const { id, returnUrl } = requireRecord(
        findPayment(request.params.paymentIntentId),
        "payment",
      );
      const paymentIntent = paymentGateway.confirmPayment(
        id,
        request.body.cardNumber,
      );
      await deliverWebhook(id);
      return request.headers["content-type"]?.startsWith("application/json")
        ? paymentIntent
        : reply.redirect(returnUrl, 303);
    },
  );

  routes.post(
    "/dev/payments/:paymentIntentId/cancel",
    { schema: { params } },
    async (request, reply) => {
      const { id, returnUrl } = requireRecord(
        findPayment(request.params.paymentIntentId),
        "payment",
      );
      await paymentGateway.cancelPaymentIntent(id);
      await deliverWebhook(id);
      return reply.redirect(returnUrl, 303);
    },
  );
}
