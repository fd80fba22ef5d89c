import type { PushService } from "@/src/lib/device/pushService";

/** What only an entry point can supply. */
export type AppDependencies = {
  /** The API's base address, such as "https://members.example.com". */
  apiUrl: string;
  /** Receives the render errors that the root error boundary catches. */
  reportError?: (error: Error) => void;
  /** Prepares the QR decoder on platforms whose camera has none. */
  loadQrDecoder?: () => Promise<void>;
  /** Absent in the browser. */
  pushService?: PushService;
};

let currentDependencies: AppDependencies | undefined;

export function setDependencies(dependencies: AppDependencies): void {
  currentDependencies = dependencies;
}

export function getDependencies(): AppDependencies {
  if (!currentDependencies)
    throw new Error("getDependencies was called before setDependencies");
  return currentDependencies;
}
