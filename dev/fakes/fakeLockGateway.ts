import type { LockDevice } from "@hotcue/core/api/doors";
import type { LockGateway } from "@hotcue/server/gateways/lock/lockGateway";

export const LOCK_MODES = ["succeed", "refuse", "hang"] as const;

export type FakeLockGateway = LockGateway & {
  mode: (typeof LOCK_MODES)[number];
  /** The number of commands received, in any mode. */
  openCount: number;
};

const DEVICES: LockDevice[] = [
  { id: "lock.front_door", name: "Front door lock", isAvailable: true },
  { id: "lock.lab", name: "Lab lock", isAvailable: true },
  { id: "button.loading_dock", name: "Loading dock strike", isAvailable: true },
  { id: "lock.office", name: "Office lock", isAvailable: true },
  { id: "lock.roof_terrace", name: "Roof terrace lock", isAvailable: false },
  { id: "lock.studio_a", name: "Studio A lock", isAvailable: true },
  { id: "lock.studio_b", name: "Studio B lock", isAvailable: true },
];

/** Opens any `lockDeviceId` except that of an unavailable device. */
export function createFakeLockGateway(): FakeLockGateway {
  const gateway: FakeLockGateway = {
    mode: "succeed",
    openCount: 0,

    open(lockDeviceId, signal) {
      const device = DEVICES.find(({ id }) => id === lockDeviceId);
      if (signal?.aborted || device?.isAvailable === false)
        return Promise.resolve("error");
      gateway.openCount += 1;
      // Ignores `signal`, so that only the caller's own timeout ends the wait.
      if (gateway.mode === "hang") return new Promise(() => undefined);
      return Promise.resolve(gateway.mode === "succeed" ? "ok" : "error");
    },
    listDevices: () => Promise.resolve(structuredClone(DEVICES)),
    verifyConnection: () => Promise.resolve(),
  };
  return gateway;
}
