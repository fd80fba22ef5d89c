import {
  CHECKOUT_FAILED_MESSAGE,
  isCheckoutAbandoned,
} from "@hotcue/core/rules/orders";
import { decidePaymentOutcome } from "@hotcue/core/rules/paymentOutcome";
import type { IncomingHttpHeaders } from "node:http";
import type { AppContext } from "../../context.ts";
import { runInTransaction } from "../../db/database.ts";
import type { PaymentIntent } from "../../gateways/payment/paymentGateway.ts";
import { RefusalError, requireRecord } from "../../http/refusal.ts";
import { lockUser } from "../users/repository.ts";
import { fulfilOrder } from "./fulfilmentService.ts";
import {
  callPaymentGateway,
  requirePaymentGateway,
} from "./paymentGatewayCall.ts";
import { refundOrders } from "./refundService.ts";
import {
  findOrder,
  findOrderByPaymentIntent,
  hasNewerOrder,
  updateOrderRow,
  type OrderRow,
} from "./repository.ts";
import { lockEvent, transitionOrders } from "./seatRepository.ts";

type OrderReference = Pick<OrderRow, "id" | "userId" | "eventId">;

/** Applies the processor's record of `payment` to its order. Safe to repeat, also concurrently. */
export async function applyPayment(
  context: AppContext,
  { id, userId, eventId }: OrderReference,
  payment: PaymentIntent | null,
): Promise<void> {
  if (!payment || payment.status === "pending") return;
  await runInTransaction(context.database, async (transaction) => {
    const now = context.clock.getCurrentTime();
    const buyer = await lockUser(transaction, userId);
    const event = await lockEvent(transaction, eventId, now);
    const order = requireRecord(await findOrder(transaction, id), "order");
    const isReplaced =
      order.isReplaced ||
      (order.state === "failed" && (await hasNewerOrder(transaction, order)));
    const outcome = decidePaymentOutcome(
      {
        order: { ...order, isReplaced },
        payment,
        event,
        isBuyerBlocked: !buyer || buyer.status === "suspended",
      },
      now,
    );
    switch (outcome.action) {
      case "none":
        return;
      case "issue_tickets":
        return fulfilOrder(context, transaction, order);
      case "fail":
        return transitionOrders(transaction, order, {
          state: "failed",
          failureMessage: outcome.message,
        });
      case "refund":
        return refundOrders(context, transaction, order, outcome.reason);
      case "record_refund":
        if (order.state !== "refunded")
          await refundOrders(context, transaction, order, "venue");
        return updateOrderRow(transaction, id, {
          refundState: "succeeded",
          refundFailureMessage: null,
        });
    }
  });
}

/** Reads the order's payment from the processor and applies it. */
async function synchronizePayment(
  context: AppContext,
  order: OrderRow,
): Promise<void> {
  const { paymentIntentId } = order;
  if (!paymentIntentId) return;
  await failAbandonedCheckout(context, order);
  await applyPayment(
    context,
    order,
    await callPaymentGateway(context, (gateway) =>
      gateway.getPaymentIntent(paymentIntentId),
    ),
  );
}

/** Like `synchronizePayment`, but returns false when the processor cannot be asked. */
export async function trySynchronizePayment(
  context: AppContext,
  order: OrderRow,
): Promise<boolean> {
  try {
    await synchronizePayment(context, order);
    return true;
  } catch (error) {
    if (error instanceof RefusalError) return false;
    throw error;
  }
}

/** Asks the processor to cancel the order's payment, and returns that payment's resulting state. */
export async function cancelPayment(
  context: AppContext,
  { paymentIntentId }: OrderRow,
): Promise<PaymentIntent | null> {
  return paymentIntentId
    ? callPaymentGateway(context, (gateway) =>
        gateway.cancelPaymentIntent(paymentIntentId),
      )
    : null;
}

/** Releases the seats of the order if it is still pending. Polling continues, so a late charge is still handled. */
export function failPendingOrder(
  context: AppContext,
  { id, eventId }: OrderReference,
  failureMessage: string,
): Promise<void> {
  return runInTransaction(context.database, async (transaction) => {
    await lockEvent(transaction, eventId, context.clock.getCurrentTime());
    await transitionOrders(
      transaction,
      { id, eventId, state: "pending" },
      { state: "failed", failureMessage },
    );
  });
}

/** Releases the seats of an order whose request ended, such as by a crash, before it stored a checkout URL. */
export async function failAbandonedCheckout(
  context: AppContext,
  order: OrderRow,
): Promise<void> {
  if (isCheckoutAbandoned(order, context.clock.getCurrentTime()))
    await failPendingOrder(context, order, CHECKOUT_FAILED_MESSAGE);
}

/** A rejection gives a 5xx response, after which the processor delivers the webhook again. */
export async function handlePaymentWebhook(
  context: AppContext,
  rawBody: Buffer,
  headers: IncomingHttpHeaders,
): Promise<void> {
  const event = requirePaymentGateway(context).parseWebhookEvent(
    rawBody,
    headers,
  );
  if (event.type === "invalid_signature")
    throw new RefusalError(400, {
      code: "invalid_signature",
      message: "The webhook signature does not match the body.",
    });
  const order =
    event.type === "payment_changed" &&
    (await findOrderByPaymentIntent(context.database, event.paymentIntentId));
  if (order) await synchronizePayment(context, order);
}
