import { expect } from "vitest";
import { startHomeAssistantServer } from "../../../../test/protocolServers/homeAssistantServer.ts";
import { startHyperswitchServer } from "../../../../test/protocolServers/hyperswitchServer.ts";
import { startPushRelayServer } from "../../../../test/protocolServers/pushRelayServer.ts";
import { createTestAdmin } from "../../../../test/support/factories.ts";
import { test } from "../../../../test/support/serverTest.ts";
import { createHomeAssistantGateway } from "../../gateways/lock/homeAssistantGateway.ts";
import { createHyperswitchGateway } from "../../gateways/payment/hyperswitchGateway.ts";
import { createRelayPushSender } from "../../gateways/push/relayPushSender.ts";
import { checkServices } from "./connectionService.ts";

test("each service is reported with its own state", async ({ server }) => {
  server.paymentGateway.isReachable = false;

  const { body } = await server.sendRequest(
    await createTestAdmin(server),
    "GET /admin/status/services",
  );

  expect(body.items).toMatchObject([
    { name: "mail", state: "connected", failureMessage: null },
    {
      name: "payments",
      state: "failing",
      failureMessage: "The fake payment gateway is unreachable",
    },
    { name: "locks", state: "connected" },
    { name: "push", state: "connected" },
  ]);
});

test("a missing gateway is reported with the names of its settings", async ({
  server,
}) => {
  expect(
    await checkServices({ ...server.context, lockGateway: null }),
  ).toContainEqual({
    name: "locks",
    state: "not_configured",
    settingNames: ["LOCK_API_URL", "LOCK_API_TOKEN"],
    failureMessage: null,
  });
});

test("a gateway that never settles times out while the others are checked concurrently", async ({
  server,
}) => {
  server.pushSender.mode = "hang";
  // The first service answers only once the third has been called.
  const lockCall = new Promise<undefined>((resolve) => {
    server.lockGateway.verifyConnection = async () => resolve(undefined);
  });
  server.mailer.verifyConnection = () => lockCall;

  expect(await checkServices(server.context, 50)).toMatchObject([
    { state: "connected" },
    { state: "connected" },
    { state: "connected" },
    { state: "failing", failureMessage: "Timed out after 50 ms" },
  ]);
});

test("rejected credentials are reported without their values", async ({
  server,
  onTestFinished,
}) => {
  const secret = "wrong-secret-value";
  const protocolServers = await Promise.all([
    startHyperswitchServer(),
    startHomeAssistantServer(),
    startPushRelayServer(),
  ]);
  for (const protocolServer of protocolServers)
    onTestFinished(() => protocolServer.stop());
  const [payments, locks, push] = protocolServers;

  const [, ...statuses] = await checkServices({
    ...server.context,
    paymentGateway: createHyperswitchGateway({
      ...payments.settings,
      apiKey: secret,
    }),
    lockGateway: createHomeAssistantGateway({
      ...locks.settings,
      apiToken: secret,
    }),
    pushSender: createRelayPushSender({
      apiUrl: `${push.settings.apiUrl}?key=${secret}`,
      apiToken: secret,
    }),
  });

  expect(statuses.map((status) => status.failureMessage)).toEqual(
    Array(3).fill(expect.stringContaining("HTTP 401")),
  );
  expect(JSON.stringify(statuses)).not.toContain(secret);
});
