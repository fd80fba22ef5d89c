import { startSmtpInbox } from "@hotcue/dev/server/smtpInbox";
import { startHomeAssistantServer } from "../protocolServers/homeAssistantServer.ts";
import { startHyperswitchServer } from "../protocolServers/hyperswitchServer.ts";
import type { ProtocolServer } from "../protocolServers/protocolServer.ts";
import { startPushRelayServer } from "../protocolServers/pushRelayServer.ts";

async function startSmtpServer() {
  const state: Pick<ProtocolServer, "mode"> = { mode: "succeed" };
  const inbox = await startSmtpInbox({
    serverOptions: {
      onConnect(_session, callback) {
        if (state.mode === "succeed") callback();
        if (state.mode === "fail") callback(new Error("Service not available"));
      },
    },
  });
  return Object.assign(state, inbox);
}

/** Starts loopback mail, payment, lock and push servers, and returns them with the settings that select them. */
export async function startExternalServices() {
  const inbox = await startSmtpServer();
  const paymentServer = await startHyperswitchServer();
  const lockServer = await startHomeAssistantServer();
  const pushServer = await startPushRelayServer();
  return {
    services: { inbox, paymentServer, lockServer, pushServer },
    integrationSettings: {
      PAYMENT_API_URL: paymentServer.settings.apiUrl,
      PAYMENT_API_KEY: paymentServer.settings.apiKey,
      PAYMENT_WEBHOOK_SECRET: paymentServer.settings.webhookSecret,
      LOCK_API_URL: lockServer.settings.apiUrl,
      LOCK_API_TOKEN: lockServer.settings.apiToken,
      PUSH_API_URL: pushServer.settings.apiUrl,
      PUSH_API_TOKEN: pushServer.settings.apiToken,
    },
  };
}
