import type { AppContext } from "./context.ts";
import { renderTemplate } from "./templates.ts";

export type MailContent = {
  subject: string;
  heading: string;
  /** Short text in large type, such as a sign-in code. */
  highlight?: string;
  paragraphs: string[];
  action?: { label: string; url: string };
};

/** Sends `content` in the Hotcue layout. A deleted account has no address and gets nothing. */
export async function sendMail(
  { mailer, config }: AppContext,
  recipient: { displayName: string; email: string | null },
  content: MailContent,
): Promise<void> {
  if (recipient.email === null) return;
  const { subject, heading, highlight, paragraphs, action } = content;
  const footer = `${config.venue.name} · ${config.venue.address}`;
  await mailer.sendMail({
    to: { name: recipient.displayName, address: recipient.email },
    subject,
    text: [
      heading,
      highlight,
      ...paragraphs,
      action && `${action.label}: ${action.url}`,
      footer,
    ]
      .filter(Boolean)
      .join("\n\n"),
    html: renderTemplate("mail", { ...content, footer }),
  });
}
