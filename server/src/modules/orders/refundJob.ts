import { MINUTE_MS } from "@hotcue/core/time/units";
import type { JobDefinition } from "../../jobs/jobDefinition.ts";
import { callPaymentGateway } from "./paymentGatewayCall.ts";
import { findOrder, updatePendingRefund } from "./repository.ts";

const PENDING_REFUND_POLL_INTERVAL_MS = 15 * MINUTE_MS;

export const refundPaymentJob: JobDefinition<{ orderId: string }> = {
  name: "refund-payment",
  label: "Card refund",
  async run(context, { orderId }) {
    const { database, jobQueue } = context;
    const { paymentIntentId, refundId, refundState } =
      (await findOrder(database, orderId)) ?? {};
    if (refundState !== "pending" || !paymentIntentId || !refundId) return;
    const order = { id: orderId, refundId };

    const refund = await callPaymentGateway(context, (gateway) =>
      gateway.createRefund({ paymentIntentId, refundId }),
    ).catch(async (error: unknown) => {
      await updatePendingRefund(database, order, {
        refundState,
        refundFailureMessage: "The payment service did not answer.",
      });
      throw error;
    });
    const refundFailureMessage =
      refund.status === "failed"
        ? (refund.failureMessage ?? "The payment service refused the refund.")
        : null;
    await updatePendingRefund(database, order, {
      refundState: refund.status,
      refundFailureMessage,
    });
    if (refund.status === "pending")
      await jobQueue.enqueueJobs(database, refundPaymentJob, [{ orderId }], {
        delayMs: PENDING_REFUND_POLL_INTERVAL_MS,
      });
  },
};
