import type { AppContext } from "../../context.ts";
import type { Transaction } from "../../db/database.ts";
import { sendNotificationJob } from "./jobs.ts";

/** Call this in the transaction that checks the pass in. */
export function enqueueGuestArrival(
  { jobQueue }: AppContext,
  transaction: Transaction,
  { guestPassId, hostId }: { guestPassId: string; hostId: string },
): Promise<void> {
  return jobQueue.enqueueJobs(transaction, sendNotificationJob, [
    { kind: "guestArrived", userId: hostId, subjectId: guestPassId },
  ]);
}
