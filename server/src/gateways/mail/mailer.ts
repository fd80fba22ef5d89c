import type { Gateway } from "../gateway.ts";

export type MailMessage = {
  to: { name: string; address: string };
  subject: string;
  text: string;
  html: string;
};

export type Mailer = Gateway & {
  /** Resolves when the SMTP server has accepted `message`. Settles within 8 s. */
  sendMail(message: MailMessage): Promise<void>;
};
