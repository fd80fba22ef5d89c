import type { JobDefinition } from "../../jobs/jobDefinition.ts";
import { sendReceiptJob, sendRefundNoticeJob } from "./mailJobs.ts";
import { pollPaymentJob, schedulePaymentPollsJob } from "./pollingJobs.ts";
import { refundPaymentJob } from "./refundJob.ts";

export const ORDER_JOBS: JobDefinition[] = [
  schedulePaymentPollsJob,
  pollPaymentJob,
  refundPaymentJob,
  sendReceiptJob,
  sendRefundNoticeJob,
];
