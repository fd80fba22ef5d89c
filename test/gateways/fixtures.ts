import { randomUUID } from "node:crypto";
import { createHomeAssistantGateway } from "@hotcue/server/gateways/lock/homeAssistantGateway";
import { createHyperswitchGateway } from "@hotcue/server/gateways/payment/hyperswitchGateway";
import type {
  PaymentGateway,
  PaymentIntentRequest,
} from "@hotcue/server/gateways/payment/paymentGateway";
import { onTestFinished } from "vitest";
import { startHomeAssistantServer } from "../protocolServers/homeAssistantServer.ts";
import { startHyperswitchServer } from "../protocolServers/hyperswitchServer.ts";

/** For tests whose request never completes. */
export const SHORT_TIMEOUT_MS = 50;

export function stopAfterTest<Server extends { stop(): Promise<void> }>(
  server: Server,
): Server {
  onTestFinished(() => server.stop());
  return server;
}

export async function setUpHyperswitch(
  overrides: Partial<Parameters<typeof createHyperswitchGateway>[0]> = {},
) {
  const server = stopAfterTest(await startHyperswitchServer());
  const gateway = createHyperswitchGateway({
    ...server.settings,
    retryDelayMs: 1,
    ...overrides,
  });
  return { server, gateway };
}

export async function setUpHomeAssistant(
  overrides: Partial<Parameters<typeof createHomeAssistantGateway>[0]> = {},
) {
  const server = stopAfterTest(await startHomeAssistantServer());
  const gateway = createHomeAssistantGateway({
    ...server.settings,
    pollIntervalMs: 1,
    ...overrides,
  });
  return { server, gateway };
}

/** Creates a payment of 3000 cents and returns its id. */
export async function createPayment(
  gateway: PaymentGateway,
  overrides: Partial<PaymentIntentRequest> = {},
) {
  const request = createPaymentRequest(overrides);
  await gateway.createPaymentIntent(request);
  return request.paymentIntentId;
}

export function createPaymentRequest(
  overrides: Partial<PaymentIntentRequest> = {},
): PaymentIntentRequest {
  return {
    paymentIntentId: randomUUID(),
    amountCents: 3000,
    currency: "USD",
    description: "2 × Warehouse Session",
    returnUrl: "http://localhost/return",
    ...overrides,
  };
}
