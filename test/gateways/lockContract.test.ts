import { createFakeLockGateway } from "@hotcue/dev/fakes/fakeLockGateway";
import type { LockGateway } from "@hotcue/server/gateways/lock/lockGateway";
import { describe, expect, it } from "vitest";
import { setUpHomeAssistant } from "./fixtures.ts";

function setUpFake() {
  const gateway = createFakeLockGateway();
  return Promise.resolve({
    gateway,
    countCommands: () => gateway.openCount,
    refuseCommands: () => {
      gateway.mode = "refuse";
    },
  });
}

async function setUpAdapter() {
  const { server, gateway } = await setUpHomeAssistant();
  server.setDevice("lock.roof_terrace", { state: "unavailable" });
  return {
    gateway,
    countCommands: () => server.commands.length,
    refuseCommands: () =>
      server.setDevice("lock.front_door", { immediateStates: ["jammed"] }),
  };
}

/** The caller of `open` treats a rejection as "error". */
function openLock(
  gateway: LockGateway,
  lockDeviceId: string,
  signal?: AbortSignal,
) {
  return gateway.open(lockDeviceId, signal).catch(() => "error");
}

describe.each([
  ["fake", setUpFake],
  ["Home Assistant", setUpAdapter],
])("LockGateway contract: %s", (_name, setUpGateway) => {
  it("opens a lock with one command", async () => {
    const { gateway, countCommands } = await setUpGateway();
    expect(await openLock(gateway, "lock.front_door")).toBe("ok");
    expect(countCommands()).toBe(1);
  });

  it("does not retry a refused command", async () => {
    const { gateway, countCommands, refuseCommands } = await setUpGateway();
    refuseCommands();
    expect(await openLock(gateway, "lock.front_door")).toBe("error");
    expect(countCommands()).toBe(1);
  });

  it("sends no command to an unavailable lock", async () => {
    const { gateway, countCommands } = await setUpGateway();
    expect(await openLock(gateway, "lock.roof_terrace")).toBe("error");
    expect(countCommands()).toBe(0);
  });

  it("sends no command after the signal aborted", async () => {
    const { gateway, countCommands } = await setUpGateway();
    expect(
      await openLock(gateway, "lock.front_door", AbortSignal.abort()),
    ).toBe("error");
    expect(countCommands()).toBe(0);
  });

  it("verifies the connection and lists devices without a command", async () => {
    const { gateway, countCommands } = await setUpGateway();
    await gateway.verifyConnection();
    const devices = await gateway.listDevices();
    expect(devices).toContainEqual({
      id: "lock.front_door",
      name: "Front door lock",
      isAvailable: true,
    });
    expect(
      devices.find(({ id }) => id === "lock.roof_terrace")?.isAvailable,
    ).toBe(false);
    expect(countCommands()).toBe(0);
  });
});
