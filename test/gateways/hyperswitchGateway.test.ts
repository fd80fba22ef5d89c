import { TEST_CARDS } from "@hotcue/dev/fakes/testCards";
import type { WebhookEvent } from "@hotcue/server/gateways/payment/paymentGateway";
import { describe, expect, it } from "vitest";
import { addRefund, sendError } from "../protocolServers/hyperswitchApi.ts";
import { signWebhookRequest } from "../protocolServers/hyperswitchServer.ts";
import {
  listRequestBodies,
  startProtocolServer,
} from "../protocolServers/protocolServer.ts";
import {
  createPayment,
  createPaymentRequest,
  setUpHyperswitch,
  SHORT_TIMEOUT_MS,
  stopAfterTest,
} from "./fixtures.ts";

async function setUpPayment(status = "requires_payment_method") {
  const { server, gateway } = await setUpHyperswitch();
  const id = await createPayment(gateway);
  const payment = Object.assign(server.getPayment(id), { status });
  const refundPayment = () =>
    gateway.createRefund({ paymentIntentId: id, refundId: "first" });
  return { server, gateway, id, payment, refundPayment };
}

describe("createPaymentIntent", () => {
  it("requests a payment link with automatic capture and a 10-minute session", async () => {
    const { server, id } = await setUpPayment();
    expect(listRequestBodies(server, "POST /payments")).toEqual([
      {
        payment_id: id,
        amount: 3000,
        currency: "USD",
        description: "2 × Warehouse Session",
        return_url: "http://localhost/return",
        payment_link: true,
        session_expiry: 600,
        capture_method: "automatic",
      },
    ]);
  });

  it("truncates the description without splitting a surrogate pair", async () => {
    const { server, gateway } = await setUpHyperswitch();
    const id = await createPayment(gateway, { description: "🎧".repeat(300) });
    expect(server.getPayment(id).description).toBe("🎧".repeat(255));
  });

  it.each([null, { link: "javascript:void(0)" }])(
    "rejects the payment link %j",
    async (paymentLink) => {
      const { server, gateway } = await setUpHyperswitch();
      server.interceptRequest("POST", (reply) =>
        reply.send({ payment_link: paymentLink }),
      );
      await expect(createPayment(gateway)).rejects.toThrow("unexpected body");
    },
  );

  it("rejects an error that has HTTP status 200", async () => {
    const { server, gateway } = await setUpHyperswitch();
    server.interceptRequest("POST", (reply) => sendError(reply, "blocked"));
    await expect(createPayment(gateway)).rejects.toThrow("HTTP 200 with HE_03");
  });
});

describe("getPaymentIntent", () => {
  it.each([
    ["succeeded", "succeeded"],
    ["failed", "failed"],
    ["cancelled", "failed"],
    ["expired", "failed"],
    ["processing", "pending"],
    ["requires_capture", "pending"],
    ["partially_captured", "pending"],
    ["conflicted", "pending"],
    ["status_of_a_later_release", "pending"],
  ])("maps %s to %s", async (status, expectedStatus) => {
    const { gateway, id } = await setUpPayment(status);
    expect((await gateway.getPaymentIntent(id))?.status).toBe(expectedStatus);
  });

  it("forces a sync and retries while the payment is locked", async () => {
    const { server, gateway, id } = await setUpPayment("succeeded");
    server.interceptRequest("GET", (reply) => sendError(reply, "locked"));
    server.interceptRequest("GET", (reply) => sendError(reply, "locked"));
    expect((await gateway.getPaymentIntent(id))?.status).toBe("succeeded");
    expect(
      listRequestBodies(server, `GET /payments/${id}?force_sync=true`),
    ).toHaveLength(3);
  });

  it("times out when the payment stays locked", async () => {
    const { server, gateway } = await setUpHyperswitch({
      timeoutMs: SHORT_TIMEOUT_MS,
    });
    for (let index = 0; index < 10 * SHORT_TIMEOUT_MS; index++)
      server.interceptRequest("GET", (reply) => sendError(reply, "locked"));
    await expect(gateway.getPaymentIntent("locked")).rejects.toThrow("timeout");
  });

  it.each(["unknownUrl", "connectorNotFound"] as const)(
    "does not read the 404 %s as a missing payment",
    async (errorName) => {
      const { server, gateway, id } = await setUpPayment("succeeded");
      server.interceptRequest("GET", (reply) => sendError(reply, errorName));
      await expect(gateway.getPaymentIntent(id)).rejects.toThrow("HTTP 404");
    },
  );
});

describe("cancelPaymentIntent", () => {
  it.each(["requires_customer_action", "processing"])(
    "sends no cancellation in status %s",
    async (status) => {
      const { server, gateway, id } = await setUpPayment(status);
      expect((await gateway.cancelPaymentIntent(id))?.status).toBe("pending");
      expect(listRequestBodies(server, `POST /payments/${id}`)).toEqual([]);
    },
  );

  it("reports a payment that succeeds just before the cancellation", async () => {
    const { server, gateway, id } = await setUpPayment("requires_confirmation");
    server.interceptRequest("POST", () => {
      server.getPayment(id).status = "succeeded";
    });
    expect((await gateway.cancelPaymentIntent(id))?.status).toBe("succeeded");
  });
});

describe("createRefund", () => {
  it("treats a payment cancelled after capture as refunded", async () => {
    const { server, gateway, id, refundPayment } = await setUpPayment(
      "cancelled_post_capture",
    );
    expect(await gateway.getPaymentIntent(id)).toMatchObject({
      status: "succeeded",
      refundedCents: 3000,
    });
    expect((await refundPayment()).status).toBe("succeeded");
    expect(listRequestBodies(server, "POST /refunds")).toEqual([]);
  });

  it("reports a refund in review as pending", async () => {
    const { server, refundPayment } = await setUpPayment("succeeded");
    server.state.refundStatus = "review";
    expect((await refundPayment()).status).toBe("pending");
  });

  it.each([
    ["IR_13", "succeeded"],
    ["HE_01", "failed"],
  ] as const)(
    "retrieves the refund of a concurrent request after %s",
    async (_code, status) => {
      const { server, payment, refundPayment } =
        await setUpPayment("succeeded");
      server.interceptRequest("POST /refunds", () =>
        addRefund(payment, { refund_id: "first", amount: 3000, status }),
      );
      expect((await refundPayment()).status).toBe(status);
      expect(server.requests.at(-1)?.route).toBe(
        "GET /refunds/first?force_sync=true",
      );
      expect(payment.refunds).toHaveLength(1);
    },
  );

  it("refunds once when the first response is lost", async () => {
    const { server, payment, refundPayment } = await setUpPayment("succeeded");
    server.interceptRequest("POST /refunds", (reply) => reply.raw.destroy());
    await expect(refundPayment()).rejects.toThrow("POST /refunds failed");
    expect((await refundPayment()).status).toBe("succeeded");
    expect(listRequestBodies(server, "POST /refunds")).toHaveLength(1);
    expect(payment.refunds).toHaveLength(1);
  });

  it("reports a refusal as a failed refund with its reason", async () => {
    const { server, refundPayment } = await setUpPayment("succeeded");
    server.interceptRequest("POST /refunds", (reply) =>
      sendError(reply, "refundLimit"),
    );
    expect(await refundPayment()).toEqual({
      status: "failed",
      failureMessage: "Reached maximum refund attempts",
    });
  });
});

describe("parseWebhookEvent", () => {
  it("identifies the payment in delivered payment and refund webhooks", async () => {
    const { server, gateway } = await setUpHyperswitch();
    const events: WebhookEvent[] = [];
    const receiver = await startProtocolServer((app) => {
      app.addContentTypeParser(
        "application/json",
        { parseAs: "buffer" },
        (_request, body, done) => done(null, body),
      );
      app.post<{ Body: Buffer }>("/", ({ body, headers }) =>
        events.push(gateway.parseWebhookEvent(body, headers)),
      );
    });
    server.state.webhookUrl = stopAfterTest(receiver).url;
    const request = createPaymentRequest();
    const { paymentIntentId } = request;
    const { checkoutUrl } = await gateway.createPaymentIntent(request);

    const response = await fetch(checkoutUrl, {
      method: "POST",
      body: new URLSearchParams({ cardNumber: TEST_CARDS.succeeding }),
      redirect: "manual",
    });
    await server.refundAtProcessor(paymentIntentId, 3000);

    expect(response.headers.get("location")).toContain(request.returnUrl);
    expect(events).toEqual(
      Array(2).fill({ type: "payment_changed", paymentIntentId }),
    );
  });

  it.each([
    '{"content":{"type":"dispute_details","object":{"payment_id":"1"}}}',
    "null",
    "not JSON",
  ])("ignores the signed body %s", async (body) => {
    const { gateway } = await setUpHyperswitch();
    const { headers } = signWebhookRequest(body);
    expect(gateway.parseWebhookEvent(Buffer.from(body), headers).type).toBe(
      "ignored",
    );
  });

  it.each([
    ["empty", ""],
    ["short", "abc"],
    ["wrong", "0".repeat(128)],
    ["non-ASCII", "é".repeat(128)],
  ])("rejects a signature that is %s", async (_name, signature) => {
    const { gateway } = await setUpHyperswitch();
    const headers = { "x-webhook-signature-512": signature };
    expect(gateway.parseWebhookEvent(Buffer.from("{}"), headers).type).toBe(
      "invalid_signature",
    );
  });
});

describe("verifyConnection", () => {
  it("rejects a wrong API key", async () => {
    const { gateway } = await setUpHyperswitch({ apiKey: "wrong" });
    await expect(gateway.verifyConnection()).rejects.toThrow("HTTP 401");
  });

  it("times out when the server does not answer", async () => {
    const { server, gateway } = await setUpHyperswitch({
      timeoutMs: SHORT_TIMEOUT_MS,
    });
    server.mode = "hang";
    await expect(gateway.verifyConnection()).rejects.toThrow("timeout");
  });
});
