import { formatUserName } from "@hotcue/core/labels";
import type { JobDefinition } from "../../jobs/jobDefinition.ts";
import { defineEventMailJob } from "../events/eventMailJob.ts";
import { describeEvent } from "../events/service.ts";
import { findUserWithTier } from "../users/repository.ts";
import { TICKET_INSTRUCTIONS } from "./mailAction.ts";

export const sendTransferNoticeJob = defineEventMailJob<{
  userId: string;
  eventId: string;
  senderId: string;
}>(
  { name: "send-transfer-notice", label: "E-mail about a transferred ticket" },
  async (context, event, { senderId }) => {
    const sender = await findUserWithTier(context.database, senderId);
    return {
      subject: `You have a ticket for ${event.title}`,
      heading: `${sender ? formatUserName(sender.user) : "Someone"} sent you a ticket`,
      paragraphs: [`${describeEvent(context, event)}.`, TICKET_INSTRUCTIONS],
    };
  },
);

export const TICKET_JOBS: JobDefinition[] = [sendTransferNoticeJob];
