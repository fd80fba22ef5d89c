import type { PushSender } from "@hotcue/server/gateways/push/pushSender";

export type FakePushSender = PushSender & {
  mode: "succeed" | "fail" | "hang";
  /** The accepted messages, oldest first. */
  messages: { token: string; title: string; body: string }[];
};

export function createFakePushSender(): FakePushSender {
  const sender: FakePushSender = {
    mode: "succeed",
    messages: [],

    async send(token, title, body) {
      await sender.verifyConnection();
      sender.messages.push({ token, title, body });
    },

    async verifyConnection() {
      if (sender.mode === "hang") await new Promise(() => undefined);
      if (sender.mode === "fail")
        throw new Error('The fake push sender is in mode "fail"');
    },
  };
  return sender;
}
