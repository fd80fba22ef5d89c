import type { JobDefinition } from "../../jobs/jobDefinition.ts";
import { sendMail, type MailContent } from "../../mail.ts";
import { createTicketsAction } from "../tickets/mailAction.ts";
import { findUserWithTier } from "../users/repository.ts";
import { findEvent, type EventRow } from "./repository.ts";
import type { AppContext } from "../../context.ts";

type EventMailData = { userId: string; eventId: string };

/** Defines a job that mails the user `userId` about the event `eventId`, with a link to their tickets. */
export function defineEventMailJob<Data extends EventMailData = EventMailData>(
  identity: Pick<JobDefinition, "name" | "label">,
  composeMail: (
    context: AppContext,
    event: EventRow,
    data: Data,
  ) => MailContent | Promise<MailContent>,
): JobDefinition<Data> {
  return {
    ...identity,
    async run(context, data) {
      const recipient = await findUserWithTier(context.database, data.userId);
      const event = await findEvent(
        context.database,
        data.eventId,
        context.clock.getCurrentTime(),
      );
      if (!recipient || !event || event.cancelledAt) return;
      await sendMail(context, recipient.user, {
        ...(await composeMail(context, event, data)),
        action: createTicketsAction(context),
      });
    },
  };
}
