import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { simpleParser } from "mailparser";
import { SMTPServer, type SMTPServerOptions } from "smtp-server";

export type InboxMessage = {
  to: string;
  subject: string;
  text: string;
  html: string;
};

export type SmtpInbox = {
  url: string;
  /** Returns one entry for each recipient, newest first; with `to`, only those for that address. */
  listMessages(to?: string): InboxMessage[];
  stop(): Promise<void>;
};

/** Starts an SMTP server on an ephemeral loopback port that stores all mail and relays none. */
export async function startSmtpInbox({
  onMessage,
  serverOptions,
}: {
  onMessage?: (message: InboxMessage) => void;
  serverOptions?: SMTPServerOptions;
} = {}): Promise<SmtpInbox> {
  const messages: InboxMessage[] = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = "", text = "", html }) => {
        for (const { address } of session.envelope.rcptTo) {
          const message = { to: address, subject, text, html: html || "" };
          messages.unshift(message);
          onMessage?.(message);
        }
        callback();
      }, callback);
    },
    ...serverOptions,
  });
  // A client that resets its connection emits "error", which ends the process unless it has a listener.
  smtpServer.on("error", () => undefined);
  const listener = smtpServer.listen(0, "127.0.0.1");
  await once(listener, "listening");

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    listMessages: (to) =>
      messages.filter(
        (message) =>
          !to || message.to.toLowerCase() === to.trim().toLowerCase(),
      ),
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
