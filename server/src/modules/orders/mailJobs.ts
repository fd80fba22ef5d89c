import { formatCount } from "@hotcue/core/labels";
import { formatMoney } from "@hotcue/core/money";
import type { JobDefinition } from "../../jobs/jobDefinition.ts";
import { sendMail } from "../../mail.ts";
import { describeEvent } from "../events/service.ts";
import {
  createTicketsAction,
  TICKET_INSTRUCTIONS,
} from "../tickets/mailAction.ts";
import { findUserWithTier } from "../users/repository.ts";
import { findOrder } from "./repository.ts";

export const sendReceiptJob: JobDefinition<{ orderId: string }> = {
  name: "send-receipt",
  label: "Receipt e-mail",
  async run(context, { orderId }) {
    const order = await findOrder(context.database, orderId);
    // The refund notice supersedes a receipt that is still unsent.
    if (order?.state !== "paid") return;
    const isCharged = order.amountCents > 0;
    await sendMail(context, order.buyer, {
      subject: `Your ${isCharged ? "receipt and tickets" : "tickets"} for ${order.event.title}`,
      heading: order.isComplimentary
        ? "You're on the guest list"
        : "You're going",
      paragraphs: [
        `${formatCount(order.quantity, "ticket")} for ${describeEvent(context, order.event)}.`,
        ...(isCharged
          ? [
              `You paid ${formatMoney(order.amountCents, order.currency)} by card.`,
            ]
          : []),
        TICKET_INSTRUCTIONS,
      ],
      action: createTicketsAction(context),
    });
  },
};

/** `userId` is the buyer, or the holder of a ticket that the buyer transferred. */
export const sendRefundNoticeJob: JobDefinition<{
  orderId: string;
  userId: string;
}> = {
  name: "send-refund-notice",
  label: "Refund e-mail",
  async run(context, { orderId, userId }) {
    const order = await findOrder(context.database, orderId);
    const recipient = await findUserWithTier(context.database, userId);
    if (!order || !recipient) return;
    const { event } = order;
    const refundText =
      userId === order.userId
        ? `We are refunding ${formatMoney(order.amountCents, order.currency)} to your card. It can take a few days to show.`
        : "The refund goes to the person who bought the tickets.";
    await sendMail(context, recipient.user, {
      subject: event.cancelledAt
        ? `${event.title} is cancelled`
        : `Refund for ${event.title}`,
      heading: event.cancelledAt ? "Sorry, this one is off" : "Order refunded",
      paragraphs: [
        `${describeEvent(context, event)}.`,
        order.failureMessage,
        order.paidAt && "The tickets no longer work.",
        order.amountCents > 0 && refundText,
      ].filter((text) => typeof text === "string"),
    });
  },
};
