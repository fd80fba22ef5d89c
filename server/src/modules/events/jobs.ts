import type { JobDefinition } from "../../jobs/jobDefinition.ts";
import { defineEventMailJob } from "./eventMailJob.ts";
import { describeEvent } from "./service.ts";

export const sendTimeChangeJob = defineEventMailJob(
  {
    name: "send-event-time-change",
    label: "E-mail about a changed event time",
  },
  (context, event) => ({
    subject: `New time for ${event.title}`,
    heading: "The event time has changed",
    paragraphs: [
      `The new time: ${describeEvent(context, event)}.`,
      `Your tickets stay valid. If you can't make it, please contact ${context.config.venue.name}.`,
    ],
  }),
);

export const EVENT_JOBS: JobDefinition[] = [sendTimeChangeJob];
