import { SECOND_MS } from "@hotcue/core/time/units";

/** Shorter than the app's 10 s request timeout, so the app receives the server's refusal. */
export const GATEWAY_TIMEOUT_MS = 8 * SECOND_MS;

/** The part that all external services share. */
export type Gateway = {
  /** Resolves when the service answers and accepts the credentials. Has no side effect. */
  verifyConnection(): Promise<void>;
};
