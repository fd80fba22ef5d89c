import type { Gateway } from "../gateway.ts";

export type PushSender = Gateway & {
  /** Rejects when the message was not accepted for delivery. */
  send(token: string, title: string, body: string): Promise<void>;
};
