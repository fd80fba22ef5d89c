import type { JobDefinition } from "../jobs/jobDefinition.ts";
import { AUTH_JOBS } from "./auth/jobs.ts";
import { EVENT_JOBS } from "./events/jobs.ts";
import { IMAGE_JOBS } from "./images/jobs.ts";
import { ORDER_JOBS } from "./orders/jobs.ts";
import { TICKET_JOBS } from "./tickets/jobs.ts";
import { BOOKING_JOBS } from "./bookings/jobs.ts";
import { NOTIFICATION_JOBS } from "./notifications/jobs.ts";

export const JOB_DEFINITIONS: JobDefinition[] = [
  ...AUTH_JOBS,
  ...EVENT_JOBS,
  ...IMAGE_JOBS,
  ...ORDER_JOBS,
  ...TICKET_JOBS,
  ...BOOKING_JOBS,
  ...NOTIFICATION_JOBS,
];
