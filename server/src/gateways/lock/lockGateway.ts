import type { LockDevice } from "@hotcue/core/api/doors";
import type { Gateway } from "../gateway.ts";

export type LockGateway = Gateway & {
  /** Sends at most one command, and none after `signal` aborts. The caller enforces the timeout. */
  open(lockDeviceId: string, signal?: AbortSignal): Promise<"ok" | "error">;
  listDevices(): Promise<LockDevice[]>;
};
