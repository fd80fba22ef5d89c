import { describe, expect, it } from "vitest";
import {
  listRequestBodies,
  type ProtocolServer,
} from "../protocolServers/protocolServer.ts";
import { setUpHomeAssistant, SHORT_TIMEOUT_MS } from "./fixtures.ts";

const LOCK_ID = "lock.front_door";
const BUTTON_ID = "button.strike";

/** Returns a signal that aborts when `server` receives its `requestCount`-th state request. */
function abortAtStateRequest(server: ProtocolServer, requestCount: number) {
  const controller = new AbortController();
  for (let index = 1; index < requestCount; index++)
    server.interceptRequest("GET", () => undefined);
  server.interceptRequest("GET", () => controller.abort());
  return controller.signal;
}

describe("open: before the command", () => {
  it.each([
    "all",
    "lock.front_door,lock.lab",
    "lock.front_door\n",
    "lock.a/../../config",
    "switch.heater",
    "LOCK.FRONT_DOOR",
    "",
  ])("sends no request for lockDeviceId %j", async (lockDeviceId) => {
    const { server, gateway } = await setUpHomeAssistant();
    await expect(gateway.open(lockDeviceId)).rejects.toThrow(
      "lockDeviceId must be",
    );
    expect(server.requests).toEqual([]);
  });

  it.each([
    ["lock.missing", "HTTP 404"],
    ["lock.offline", "is unavailable"],
  ])("calls no service for %s", async (lockDeviceId, expectedMessage) => {
    const { server, gateway } = await setUpHomeAssistant();
    server.setDevice("lock.offline", { state: "unavailable" });
    await expect(gateway.open(lockDeviceId)).rejects.toThrow(expectedMessage);
    expect(listRequestBodies(server, "POST")).toEqual([]);
  });

  it("calls no service when the signal aborts during the state request", async () => {
    const { server, gateway } = await setUpHomeAssistant();
    await expect(
      gateway.open(LOCK_ID, abortAtStateRequest(server, 1)),
    ).rejects.toThrow("timeout");
    expect(listRequestBodies(server, "POST")).toEqual([]);
  });

  it("sends one request with a wrong token", async () => {
    const { server, gateway } = await setUpHomeAssistant({ apiToken: "wrong" });
    await expect(gateway.open(LOCK_ID)).rejects.toThrow("HTTP 401");
    expect(server.requests).toHaveLength(1);
  });

  it("times out when the server does not answer", async () => {
    const { server, gateway } = await setUpHomeAssistant({
      timeoutMs: SHORT_TIMEOUT_MS,
    });
    server.mode = "hang";
    await expect(gateway.open(LOCK_ID)).rejects.toThrow("timeout");
  });
});

describe("open: the command", () => {
  it.each([
    ["lock/unlock", LOCK_ID, { attributes: { supported_features: 0 } }],
    ["lock/open", LOCK_ID, { attributes: { supported_features: 1 } }],
    ["button/press", BUTTON_ID, { state: "unknown" }],
  ])("calls %s", async (expectedService, entityId, device) => {
    const { server, gateway } = await setUpHomeAssistant();
    server.setDevice(entityId, device);
    expect(await gateway.open(entityId)).toBe("ok");
    expect(server.commands).toEqual([`${expectedService} ${entityId}`]);
  });

  it.each([400, 401, 403, 500])(
    "stops at HTTP %i with a text body",
    async (statusCode) => {
      const { server, gateway } = await setUpHomeAssistant();
      server.interceptRequest("POST", (reply) =>
        reply.code(statusCode).send("Error"),
      );
      await expect(gateway.open(LOCK_ID)).rejects.toThrow(`HTTP ${statusCode}`);
      expect(server.requests).toHaveLength(2);
    },
  );
});

describe("open: confirmation", () => {
  it.each([
    [
      "unlocks after the response",
      {
        immediateStates: ["unlocking"],
        deferredStates: ["unlocking", "unlocked"],
      },
    ],
    [
      "re-locks before the response",
      { immediateStates: ["unlocked", "locked"] },
    ],
    ["was already unlocked", { state: "unlocked", immediateStates: [] }],
    [
      "has an assumed state",
      { attributes: { assumed_state: true }, immediateStates: [] },
    ],
    [
      "recovers from an earlier jam",
      {
        state: "jammed",
        immediateStates: [],
        deferredStates: ["jammed", "unlocked"],
      },
    ],
  ])("succeeds for a lock that %s", async (_name, device) => {
    const { server, gateway } = await setUpHomeAssistant();
    server.setDevice(LOCK_ID, device);
    expect(await gateway.open(LOCK_ID)).toBe("ok");
    expect(server.commands).toHaveLength(1);
  });

  it.each([
    ["before the response", { immediateStates: ["unlocking", "jammed"] }],
    [
      "after the response",
      { immediateStates: ["unlocking"], deferredStates: ["jammed"] },
    ],
    ["again", { state: "jammed", immediateStates: ["unlocking", "jammed"] }],
    [
      "despite an assumed state",
      { attributes: { assumed_state: true }, immediateStates: ["jammed"] },
    ],
  ])("fails for a lock that jams %s", async (_name, device) => {
    const { server, gateway } = await setUpHomeAssistant();
    server.setDevice(LOCK_ID, device);
    await expect(gateway.open(LOCK_ID)).rejects.toThrow("is jammed");
  });

  it.each([
    ["a lock that stays locked", LOCK_ID, { immediateStates: [] }],
    [
      "a lock that stays unlocking",
      LOCK_ID,
      { immediateStates: ["unlocking"] },
    ],
    [
      "a button with an unchanged timestamp",
      BUTTON_ID,
      { state: "2027-01-01T00:00:00+00:00", immediateStates: [] },
    ],
    [
      "a button that becomes unavailable",
      BUTTON_ID,
      { state: "unknown", immediateStates: ["unavailable"] },
    ],
  ])("polls %s until the signal aborts", async (_name, entityId, device) => {
    const { server, gateway } = await setUpHomeAssistant();
    server.setDevice(entityId, device);
    await expect(
      gateway.open(entityId, abortAtStateRequest(server, 4)),
    ).rejects.toThrow("timeout");
    expect(server.commands).toHaveLength(1);
  });

  it("ignores another lock's state in the response", async () => {
    const { server, gateway } = await setUpHomeAssistant();
    const otherEntity = {
      entity_id: "lock.lab",
      state: "unlocked",
      last_changed: "",
      attributes: {},
    };
    server.interceptRequest("POST", (reply) => reply.send([otherEntity]));
    await expect(
      gateway.open(LOCK_ID, abortAtStateRequest(server, 3)),
    ).rejects.toThrow("timeout");
  });
});

describe("listDevices", () => {
  it("lists only locks and buttons, sorted by name", async () => {
    const { server, gateway } = await setUpHomeAssistant();
    server.setDevice("sensor.noise", { attributes: { friendly_name: 42 } });
    server.setDevice(BUTTON_ID, { state: "unknown" });
    expect(await gateway.listDevices()).toEqual([
      { id: BUTTON_ID, name: BUTTON_ID, isAvailable: true },
      { id: LOCK_ID, name: "Front door lock", isAvailable: true },
    ]);
  });
});
