import { createFakePushSender } from "@hotcue/dev/fakes/fakePushSender";
import { createRelayPushSender } from "@hotcue/server/gateways/push/relayPushSender";
import { describe, expect, it } from "vitest";
import { startPushRelayServer } from "../protocolServers/pushRelayServer.ts";
import { SHORT_TIMEOUT_MS, stopAfterTest } from "./fixtures.ts";

function setUpFake() {
  const sender = createFakePushSender();
  return Promise.resolve({ sender, relay: sender });
}

async function setUpAdapter(overrides = {}) {
  const relay = stopAfterTest(await startPushRelayServer());
  return {
    sender: createRelayPushSender({ ...relay.settings, ...overrides }),
    relay,
  };
}

describe.each([
  ["fake", setUpFake],
  ["relay", setUpAdapter],
])("PushSender contract: %s", (_name, setUpSender) => {
  it("delivers the token, title and body", async () => {
    const { sender, relay } = await setUpSender();
    await sender.send("device", "Guest arrived", 'Zoë "Z" is here');
    expect(relay.messages).toEqual([
      { token: "device", title: "Guest arrived", body: 'Zoë "Z" is here' },
    ]);
  });

  it("verifies the connection without sending a message", async () => {
    const { sender, relay } = await setUpSender();
    await sender.verifyConnection();
    expect(relay.messages).toEqual([]);
  });

  it("rejects during an outage", async () => {
    const { sender, relay } = await setUpSender();
    relay.mode = "fail";
    await expect(sender.send("device", "Title", "Body")).rejects.toThrow(
      /push/i,
    );
    await expect(sender.verifyConnection()).rejects.toThrow(/push/i);
    expect(relay.messages).toEqual([]);
  });
});

describe("createRelayPushSender", () => {
  it.each(["wrong", undefined])(
    "rejects when the relay refuses the token %s",
    async (apiToken) => {
      const { sender } = await setUpAdapter({ apiToken });
      await expect(sender.send("device", "Title", "Body")).rejects.toThrow(
        "HTTP 401",
      );
      await expect(sender.verifyConnection()).rejects.toThrow("HTTP 401");
    },
  );

  it("times out when the relay does not answer", async () => {
    const { sender, relay } = await setUpAdapter({
      timeoutMs: SHORT_TIMEOUT_MS,
    });
    relay.mode = "hang";
    await expect(sender.send("device", "Title", "Body")).rejects.toThrow(
      "timeout",
    );
  });
});
