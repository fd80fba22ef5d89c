import type { ServiceStatus } from "@hotcue/core/api/status";
import type { Gateways } from "../../context.ts";
import { GATEWAY_TIMEOUT_MS, type Gateway } from "../../gateways/gateway.ts";
import { serializeError } from "../../logger.ts";
import { runWithTimeout } from "../../timeout.ts";

type ConnectionResult = Pick<ServiceStatus, "state" | "failureMessage">;

const SERVICES: (Pick<ServiceStatus, "name" | "settingNames"> & {
  gatewayKey: Exclude<keyof Gateways, "clock">;
})[] = [
  { name: "mail", gatewayKey: "mailer", settingNames: ["SMTP_URL"] },
  {
    name: "payments",
    gatewayKey: "paymentGateway",
    settingNames: [
      "PAYMENT_API_URL",
      "PAYMENT_API_KEY",
      "PAYMENT_WEBHOOK_SECRET",
    ],
  },
  {
    name: "locks",
    gatewayKey: "lockGateway",
    settingNames: ["LOCK_API_URL", "LOCK_API_TOKEN"],
  },
  {
    name: "push",
    gatewayKey: "pushSender",
    settingNames: ["PUSH_API_URL", "PUSH_API_TOKEN"],
  },
];

async function checkConnection(
  gateway: Gateway | null,
  timeoutMs: number,
): Promise<ConnectionResult> {
  if (!gateway) return { state: "not_configured", failureMessage: null };
  try {
    await runWithTimeout(timeoutMs, () => gateway.verifyConnection());
    return { state: "connected", failureMessage: null };
  } catch (error) {
    return { state: "failing", failureMessage: serializeError(error).message };
  }
}

/** Checks all services concurrently. Resolves within `timeoutMs` even if a gateway never settles. */
export function checkServices(
  gateways: Gateways,
  timeoutMs: number = GATEWAY_TIMEOUT_MS,
): Promise<ServiceStatus[]> {
  return Promise.all(
    SERVICES.map(async ({ gatewayKey, ...service }) => ({
      ...service,
      ...(await checkConnection(gateways[gatewayKey], timeoutMs)),
    })),
  );
}
