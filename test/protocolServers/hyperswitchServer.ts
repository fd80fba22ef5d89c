import { createHmac, randomUUID } from "node:crypto";
import formbody from "@fastify/formbody";
import { getDeclineMessage } from "@hotcue/dev/fakes/testCards";
import type { FastifyInstance } from "fastify";
import {
  addRefund,
  API_KEY,
  registerHyperswitchApi,
  sendError,
  type HyperswitchState,
  type Payment,
  type Refund,
} from "./hyperswitchApi.ts";
import { startProtocolServer } from "./protocolServer.ts";

// Valid as hexadecimal, so an adapter that decodes the key instead of using its text fails.
const WEBHOOK_SECRET = "0123456789abcdef0123456789abcdef";
const PAYABLE_STATUSES = [
  "requires_payment_method",
  "requires_customer_action",
  "failed",
];

const CHECKOUT_PAGE = `<!doctype html>
<html lang="en">
<title>Checkout</title>
<form method="post">
  <label>Card number <input name="cardNumber"></label>
  <button>Pay</button>
</form>
</html>`;

export function signWebhookRequest(payload: string) {
  const signature = createHmac("sha512", WEBHOOK_SECRET)
    .update(payload)
    .digest("hex");
  return {
    headers: {
      "content-type": "application/json",
      "x-webhook-signature-512": signature,
    },
    payload,
  };
}

function createEventRequest(object: Payment | Refund) {
  const kind = "refund_id" in object ? "refund" : "payment";
  const event = {
    event_id: `evt_${randomUUID()}`,
    event_type: `${kind}_${object.status}`,
    content: { type: `${kind}_details`, object },
    // A retried delivery keeps its original timestamp.
    timestamp: "2020-01-01T00:00:00.000Z",
  };
  // Indented, so a receiver that re-serialises the body computes a different signature.
  return signWebhookRequest(JSON.stringify(event, null, 1));
}

/** Simulates the Hyperswitch v1 API, its hosted checkout page and its webhooks. */
export async function startHyperswitchServer() {
  const state: HyperswitchState & { webhookUrl: string | null } = {
    payments: new Map(),
    refundStatus: "succeeded",
    webhookUrl: null,
  };

  function getPayment(paymentId: string): Payment {
    const payment = state.payments.get(paymentId);
    if (!payment) throw new Error(`No payment with id ${paymentId}`);
    return payment;
  }

  /** Returns the receiver's HTTP status, or null when `webhookUrl` is unset or unreachable. */
  async function deliverWebhook(object: Payment | Refund) {
    if (!state.webhookUrl) return null;
    const { headers, payload } = createEventRequest(object);
    return fetch(state.webhookUrl, {
      method: "POST",
      headers,
      body: payload,
    }).then(
      (response) => response.status,
      () => null,
    );
  }

  async function confirmPayment(paymentId: string, cardNumber: string) {
    const payment = getPayment(paymentId);
    if (!PAYABLE_STATUSES.includes(payment.status)) return;
    payment.error_message = getDeclineMessage(cardNumber);
    payment.status = payment.error_message ? "failed" : "succeeded";
    await deliverWebhook(payment);
  }

  function registerRoutes(app: FastifyInstance) {
    app.register(formbody);
    app.setNotFoundHandler((_request, reply) => sendError(reply, "unknownUrl"));
    app.register((api, _options, done) => {
      registerHyperswitchApi(api, state);
      done();
    });

    app.get("/payment_link/:id", (_request, reply) =>
      reply.type("text/html").send(CHECKOUT_PAGE),
    );

    app.post<{ Params: { id: string }; Body: { cardNumber: string } }>(
      "/payment_link/:id",
      async (request, reply) => {
        await confirmPayment(request.params.id, request.body.cardNumber);
        const payment = getPayment(request.params.id);
        const returnUrl = new URL(payment.return_url);
        returnUrl.searchParams.set("payment_id", payment.payment_id);
        returnUrl.searchParams.set("status", payment.status);
        return reply.redirect(returnUrl.href, 303);
      },
    );
  }

  const server = await startProtocolServer(registerRoutes);
  return Object.assign(server, {
    settings: {
      apiUrl: server.url,
      apiKey: API_KEY,
      webhookSecret: WEBHOOK_SECRET,
    },
    state,
    getPayment,
    confirmPayment,
    deliverWebhook,
    startAuthentication(paymentId: string) {
      getPayment(paymentId).status = "requires_customer_action";
    },
    async refundAtProcessor(paymentId: string, amount: number) {
      await deliverWebhook(
        addRefund(getPayment(paymentId), {
          refund_id: randomUUID(),
          amount,
          status: "succeeded",
        }),
      );
    },
    createWebhookRequest: (paymentId: string) =>
      createEventRequest(getPayment(paymentId)),
  });
}
