import { randomUUID } from "node:crypto";
import { createFakePaymentGateway } from "@hotcue/dev/fakes/fakePaymentGateway";
import { TEST_CARDS } from "@hotcue/dev/fakes/testCards";
import type { Refund } from "@hotcue/server/gateways/payment/paymentGateway";
import { describe, expect, it } from "vitest";
import {
  createPayment,
  createPaymentRequest,
  setUpHyperswitch,
} from "./fixtures.ts";

const FAKE_REFUND_MODES = {
  succeeded: "succeed",
  pending: "pending",
  failed: "fail",
} as const;

function setUpFake() {
  const gateway = createFakePaymentGateway({ publicUrl: "http://localhost" });
  return Promise.resolve({
    gateway,
    processor: gateway,
    setRefundStatus: (status: Refund["status"]) => {
      gateway.refundMode = FAKE_REFUND_MODES[status];
    },
    startOutage: () => {
      gateway.isReachable = false;
    },
  });
}

async function setUpAdapter() {
  const { server, gateway } = await setUpHyperswitch();
  return {
    gateway,
    processor: server,
    setRefundStatus: (status: Refund["status"]) => {
      server.state.refundStatus = status;
    },
    startOutage: () => {
      server.mode = "fail";
    },
  };
}

describe.each([
  ["fake", setUpFake],
  ["Hyperswitch", setUpAdapter],
])("PaymentGateway contract: %s", (_name, setUpGateway) => {
  async function setUpPayment(cardNumber?: string) {
    const fixture = await setUpGateway();
    const id = await createPayment(fixture.gateway);
    if (cardNumber) await fixture.processor.confirmPayment(id, cardNumber);
    return {
      ...fixture,
      id,
      getPayment: () => fixture.gateway.getPaymentIntent(id),
      refundPayment: (refundId: string) =>
        fixture.gateway.createRefund({ paymentIntentId: id, refundId }),
    };
  }

  it("creates a pending payment with a checkout URL", async () => {
    const { gateway } = await setUpGateway();
    const request = createPaymentRequest();
    const { checkoutUrl } = await gateway.createPaymentIntent(request);
    expect(new URL(checkoutUrl).pathname).toContain(request.paymentIntentId);
    expect(await gateway.getPaymentIntent(request.paymentIntentId)).toEqual({
      id: request.paymentIntentId,
      status: "pending",
      amountCents: 3000,
      currency: "USD",
      refundedCents: 0,
      failureMessage: null,
    });
  });

  it("rejects a duplicate payment id", async () => {
    const { gateway, id } = await setUpPayment();
    await expect(
      createPayment(gateway, { paymentIntentId: id }),
    ).rejects.toThrow(/Duplicate|HE_01/);
  });

  it("returns null for an unknown payment", async () => {
    const { gateway } = await setUpGateway();
    expect(await gateway.getPaymentIntent(randomUUID())).toBeNull();
    expect(await gateway.cancelPaymentIntent(randomUUID())).toBeNull();
  });

  it("reports a decline and a later success on one payment", async () => {
    const { processor, id, getPayment } = await setUpPayment(
      TEST_CARDS.declined,
    );
    expect(await getPayment()).toMatchObject({
      status: "failed",
      failureMessage: "Your card was declined.",
    });
    await processor.confirmPayment(id, TEST_CARDS.succeeding);
    expect(await getPayment()).toMatchObject({
      status: "succeeded",
      failureMessage: null,
    });
  });

  it("cancels idempotently and accepts no later charge", async () => {
    const { gateway, processor, id } = await setUpPayment();
    expect((await gateway.cancelPaymentIntent(id))?.status).toBe("failed");
    await processor.confirmPayment(id, TEST_CARDS.succeeding);
    expect((await gateway.cancelPaymentIntent(id))?.status).toBe("failed");
  });

  it("does not cancel a paid payment", async () => {
    const { gateway, id } = await setUpPayment(TEST_CARDS.succeeding);
    expect((await gateway.cancelPaymentIntent(id))?.status).toBe("succeeded");
  });

  it("reports money that arrives after a cancellation during 3-D Secure", async () => {
    const { gateway, processor, id, getPayment } = await setUpPayment();
    processor.startAuthentication(id);
    expect((await gateway.cancelPaymentIntent(id))?.status).toBe("pending");
    await processor.confirmPayment(id, TEST_CARDS.succeeding);
    expect((await getPayment())?.status).toBe("succeeded");
  });

  it("refunds once for parallel, repeated and new refund ids", async () => {
    const { getPayment, refundPayment } = await setUpPayment(
      TEST_CARDS.succeeding,
    );
    const refunds = await Promise.all([
      refundPayment("first"),
      refundPayment("first"),
    ]);
    refunds.push(await refundPayment("first"), await refundPayment("second"));
    expect(refunds).toEqual(
      Array(4).fill({ status: "succeeded", failureMessage: null }),
    );
    expect(await getPayment()).toMatchObject({
      status: "succeeded",
      refundedCents: 3000,
    });
  });

  it("refunds the remainder after a partial refund at the processor", async () => {
    const { processor, id, getPayment, refundPayment } = await setUpPayment(
      TEST_CARDS.succeeding,
    );
    await processor.refundAtProcessor(id, 1000);
    expect((await getPayment())?.refundedCents).toBe(1000);
    expect((await refundPayment("first")).status).toBe("succeeded");
    expect((await getPayment())?.refundedCents).toBe(3000);
  });

  it("counts a pending refund only after it settles", async () => {
    const { getPayment, refundPayment, setRefundStatus } = await setUpPayment(
      TEST_CARDS.succeeding,
    );
    setRefundStatus("pending");
    expect((await refundPayment("first")).status).toBe("pending");
    expect((await getPayment())?.refundedCents).toBe(0);
    setRefundStatus("succeeded");
    expect((await refundPayment("second")).status).toBe("pending");
    expect((await refundPayment("first")).status).toBe("succeeded");
    expect((await getPayment())?.refundedCents).toBe(3000);
  });

  it("requires a new refund id after a failed refund", async () => {
    const { getPayment, refundPayment, setRefundStatus } = await setUpPayment(
      TEST_CARDS.succeeding,
    );
    setRefundStatus("failed");
    const failedRefund = await refundPayment("first");
    expect(failedRefund.status).toBe("failed");
    expect(failedRefund.failureMessage).toMatch(/\w/);
    setRefundStatus("succeeded");
    expect(await refundPayment("first")).toEqual(failedRefund);
    expect((await refundPayment("second")).status).toBe("succeeded");
    expect((await getPayment())?.refundedCents).toBe(3000);
  });

  it("fails the refund of an unpaid payment", async () => {
    const { refundPayment } = await setUpPayment();
    expect((await refundPayment("first")).status).toBe("failed");
  });

  it("rejects the refund of an unknown payment", async () => {
    const { gateway } = await setUpGateway();
    await expect(
      gateway.createRefund({ paymentIntentId: "unknown", refundId: "first" }),
    ).rejects.toThrow(/no payment with id unknown/i);
  });

  it("accepts a webhook only with the signature of its exact body", async () => {
    const { gateway, processor, id } = await setUpPayment(
      TEST_CARDS.succeeding,
    );
    const { headers, payload } = processor.createWebhookRequest(id);
    expect(gateway.parseWebhookEvent(Buffer.from(payload), headers)).toEqual({
      type: "payment_changed",
      paymentIntentId: id,
    });
    expect(
      gateway.parseWebhookEvent(Buffer.from(`${payload} `), headers).type,
    ).toBe("invalid_signature");
    expect(gateway.parseWebhookEvent(Buffer.from(payload), {}).type).toBe(
      "invalid_signature",
    );
  });

  it("rejects every call during an outage", async () => {
    const { gateway, id, getPayment, refundPayment, startOutage } =
      await setUpPayment(TEST_CARDS.succeeding);
    await gateway.verifyConnection();
    startOutage();
    const results = await Promise.allSettled([
      gateway.verifyConnection(),
      createPayment(gateway),
      getPayment(),
      gateway.cancelPaymentIntent(id),
      refundPayment("first"),
    ]);
    expect(results.map(({ status }) => status)).toEqual(
      Array(5).fill("rejected"),
    );
  });
});
