import { createTransport } from "nodemailer";
import { runWithTimeout } from "../../timeout.ts";
import { GATEWAY_TIMEOUT_MS } from "../gateway.ts";
import type { Mailer } from "./mailer.ts";

const LOOPBACK_HOSTNAMES = ["localhost", "127.0.0.1", "[::1]"];

/** Unless TLS is required, the password is sent in clear text when the server offers no STARTTLS. */
export function isTlsRequired(smtpUrl: string): boolean {
  return !LOOPBACK_HOSTNAMES.includes(new URL(smtpUrl).hostname);
}

export function createSmtpMailer({
  smtpUrl,
  from,
  requireTls = isTlsRequired(smtpUrl),
  timeoutMs = GATEWAY_TIMEOUT_MS,
}: {
  smtpUrl: string;
  from: string;
  requireTls?: boolean;
  timeoutMs?: number;
}): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    requireTLS: requireTls,
    // A loopback relay, such as a default Postfix, offers STARTTLS with a self-signed certificate.
    ignoreTLS: !requireTls,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });

  // The transport's timeouts apply to each step; `runWithTimeout` applies to the whole exchange.
  return {
    async sendMail({ to, subject, text, html }) {
      await runWithTimeout(timeoutMs, () =>
        transport.sendMail({ from, to, subject, text, html }),
      );
    },
    async verifyConnection() {
      await runWithTimeout(timeoutMs, () => transport.verify());
    },
  };
}
