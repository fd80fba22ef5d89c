import type { AppContext } from "../../context.ts";
import type { MailContent } from "../../mail.ts";

export const TICKET_INSTRUCTIONS =
  "Sign in with this e-mail address, in the Hotcue app or in your browser, and show the live code at the door. A screenshot won't work.";

export function createTicketsAction({
  config,
}: AppContext): MailContent["action"] {
  return { label: "Show my tickets", url: `${config.publicUrl}/app/tickets` };
}
