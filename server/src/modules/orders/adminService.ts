import type {
  AdminOrder,
  ComplimentaryOrderInput,
  OrderFilter,
} from "@hotcue/core/api/orders";
import type { Page, PageQuery } from "@hotcue/core/api/paging";
import { formatCount } from "@hotcue/core/labels";
import { formatMoney } from "@hotcue/core/money";
import { validateSeatRequest } from "@hotcue/core/rules/orders";
import type { AppContext } from "../../context.ts";
import { mapPage } from "../../db/paging.ts";
import {
  assertNoRefusal,
  RefusalError,
  requireRecord,
} from "../../http/refusal.ts";
import { runAuditedTransaction } from "../audit/auditedTransaction.ts";
import type { SessionUser } from "../auth/sessionRepository.ts";
import {
  findOrCreateUser,
  lockUser,
  updateUserRow,
} from "../users/repository.ts";
import { createFreeOrder } from "./fulfilmentService.ts";
import { requirePaymentGateway } from "./paymentGatewayCall.ts";
import { refundOrders, retryRefund } from "./refundService.ts";
import {
  findOrder,
  findOrderByIdempotencyKey,
  listOrders,
} from "./repository.ts";
import { lockEvent } from "./seatRepository.ts";
import { serializeAdminOrder } from "./serializeOrder.ts";

async function getAdminOrder(
  context: AppContext,
  orderId: string,
): Promise<AdminOrder> {
  return serializeAdminOrder(
    context,
    requireRecord(await findOrder(context.database, orderId), "order"),
  );
}

export async function listAdminOrders(
  context: AppContext,
  query: OrderFilter & PageQuery,
): Promise<Page<AdminOrder>> {
  return mapPage(await listOrders(context.database, query), (order) =>
    serializeAdminOrder(context, order),
  );
}

/** Repeating the request changes nothing, unless the refund has failed. */
export async function refundOrder(
  context: AppContext,
  admin: SessionUser,
  orderId: string,
): Promise<AdminOrder> {
  const { userId, eventId, paymentIntentId } = await getAdminOrder(
    context,
    orderId,
  );
  if (paymentIntentId) requirePaymentGateway(context);
  await runAuditedTransaction(
    context,
    admin,
    async (transaction, recordChange) => {
      // Otherwise the audit entry's foreign key locks the buyer after the tickets, which deadlocks with a change of address.
      await lockUser(transaction, userId);
      const event = await lockEvent(
        transaction,
        eventId,
        context.clock.getCurrentTime(),
      );
      const order = requireRecord(
        await findOrder(transaction, orderId),
        "order",
      );
      const orderDescription = `${formatCount(order.quantity, "ticket")} for “${event.title}” (${formatMoney(order.amountCents, order.currency)})`;
      if (order.state === "paid") {
        await refundOrders(context, transaction, order, "venue");
        await recordChange(`Refunded ${orderDescription}`, order.userId);
      } else if (order.refundFailureMessage) {
        await retryRefund(context, transaction, order);
        await recordChange(
          `Retried the refund of ${orderDescription}`,
          order.userId,
        );
      } else if (order.state !== "refunded") {
        throw new RefusalError(409, {
          code: "order_not_paid",
          message: "Only a paid order can be refunded.",
        });
      }
    },
  );
  return getAdminOrder(context, orderId);
}

export async function createComplimentaryOrder(
  context: AppContext,
  admin: SessionUser,
  request: ComplimentaryOrderInput & {
    eventId: string;
    idempotencyKey: string | null;
  },
): Promise<AdminOrder> {
  const { email, displayName, eventId, quantity, idempotencyKey } = request;
  const now = context.clock.getCurrentTime();
  const order = await runAuditedTransaction(
    context,
    admin,
    async (transaction, recordChange) => {
      const recipient = await findOrCreateUser(transaction, email, now);
      const repeatedOrder =
        idempotencyKey &&
        (await findOrderByIdempotencyKey(
          transaction,
          recipient.id,
          idempotencyKey,
        ));
      if (repeatedOrder) return repeatedOrder;
      if (recipient.status === "suspended") {
        throw new RefusalError(409, {
          code: "membership_suspended",
          message:
            "This person is suspended, so their tickets would be refused at the door.",
          field: "email",
        });
      }
      if (displayName && !recipient.displayName)
        await updateUserRow(transaction, recipient.id, { displayName });
      const event = await lockEvent(transaction, eventId, now);
      assertNoRefusal(409, validateSeatRequest(event, quantity, now));
      await recordChange(
        `Gave ${formatCount(quantity, "free ticket")} for “${event.title}”`,
        recipient.id,
      );
      return createFreeOrder(context, transaction, {
        userId: recipient.id,
        eventId,
        quantity,
        idempotencyKey,
        isComplimentary: true,
      });
    },
  );
  return getAdminOrder(context, order.id);
}
