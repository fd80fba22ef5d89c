import Fastify from "fastify";
import { validatorCompiler } from "fastify-type-provider-zod";
import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { expect, test } from "vitest";
import { createPayment } from "../../test/gateways/fixtures.ts";
import { createFakePaymentGateway } from "../fakes/fakePaymentGateway.ts";
import { TEST_CARDS } from "../fakes/testCards.ts";
import { registerCheckoutRoutes } from "./checkoutRoutes.ts";

test.each(["confirm", "cancel"])(
  "%s answers after the webhook route has handled a signed event",
  async (action) => {
    const gateway = createFakePaymentGateway({ publicUrl: "http://localhost" });
    const paymentIntentId = await createPayment(gateway);
    const handledEvents: unknown[] = [];
    const app = Fastify().setValidatorCompiler(validatorCompiler);
    registerCheckoutRoutes(app, gateway);
    app.post("/webhooks/payments", async ({ body, headers }) => {
      await yieldToEventLoop();
      return handledEvents.push(
        gateway.parseWebhookEvent(Buffer.from(JSON.stringify(body)), headers),
      );
    });

    await app.inject({
      method: "POST",
      url: `/dev/payments/${paymentIntentId}/${action}`,
      payload: { cardNumber: TEST_CARDS.succeeding },
    });

    expect(handledEvents).toEqual([
      { type: "payment_changed", paymentIntentId },
    ]);
  },
);
