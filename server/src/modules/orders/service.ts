import type { Order, OrderInput } from "@hotcue/core/api/orders";
import type { Page } from "@hotcue/core/api/paging";
import { formatCount } from "@hotcue/core/labels";
import {
  CHECKOUT_FAILED_MESSAGE,
  PAYMENT_CANCELLED_MESSAGE,
} from "@hotcue/core/rules/orders";
import { setTimeout as delay } from "node:timers/promises";
import type { AppContext } from "../../context.ts";
import { RefusalError, requireRecord } from "../../http/refusal.ts";
import type { SessionUser } from "../auth/sessionRepository.ts";
import type { EventRow } from "../events/repository.ts";
import { storeCheckoutUrl } from "./checkoutRepository.ts";
import { callPaymentGateway } from "./paymentGatewayCall.ts";
import {
  applyPayment,
  cancelPayment,
  failAbandonedCheckout,
  failPendingOrder,
  trySynchronizePayment,
} from "./paymentService.ts";
import { findOrder, listHeldOrders, type OrderDetails } from "./repository.ts";
import { reserveOrder } from "./reservationService.ts";
import { getReturnUrl } from "./returnPage.ts";
import type { PendingOrder } from "./seatRepository.ts";
import { serializeOrder } from "./serializeOrder.ts";

const CHECKOUT_URL_POLL_INTERVAL_MS = 200;
const CHECKOUT_URL_POLL_COUNT = 40;

async function loadOwnOrder(
  { database }: AppContext,
  caller: SessionUser,
  orderId: string,
): Promise<OrderDetails> {
  const order = await findOrder(database, orderId);
  return requireRecord(order?.userId === caller.id ? order : null, "order");
}

/** Loads the order once the request that created it has stored its checkout URL. */
async function waitForCheckoutUrl(
  context: AppContext,
  caller: SessionUser,
  orderId: string,
): Promise<OrderDetails> {
  for (let pollIndex = 0; ; pollIndex += 1) {
    const order = await loadOwnOrder(context, caller, orderId);
    if (
      order.state !== "pending" ||
      order.checkoutUrl ||
      pollIndex === CHECKOUT_URL_POLL_COUNT
    )
      return order;
    await failAbandonedCheckout(context, order);
    await delay(CHECKOUT_URL_POLL_INTERVAL_MS);
  }
}

async function startPayment(
  context: AppContext,
  order: PendingOrder,
  event: EventRow,
  client: OrderInput["client"],
): Promise<Order> {
  const { paymentIntentId, amountCents, currency } = order;
  const request = {
    paymentIntentId,
    amountCents,
    currency,
    description: `${formatCount(order.quantity, "ticket")} for ${event.title}`,
    returnUrl: getReturnUrl(context, { client, id: order.id }),
  };
  const { checkoutUrl } = await callPaymentGateway(context, (gateway) =>
    gateway.createPaymentIntent(request),
  ).catch(async (error: unknown) => {
    await failPendingOrder(context, order, CHECKOUT_FAILED_MESSAGE);
    throw error;
  });
  return serializeOrder(context, {
    ...(await storeCheckoutUrl(context.database, order.id, checkoutUrl)),
    event,
  });
}

export async function createOrder(
  context: AppContext,
  caller: SessionUser,
  { eventId, quantity, client }: OrderInput,
  idempotencyKey: string | null,
): Promise<Order> {
  const reservation = await reserveOrder(context, {
    userId: caller.id,
    buyerStatus: caller.status,
    eventId,
    quantity,
    idempotencyKey,
    now: context.clock.getCurrentTime(),
  });
  if (!reservation)
    throw new RefusalError(409, {
      code: "order_in_progress",
      message: "You have just started another order for this event.",
    });
  if (reservation.type === "hold")
    return startPayment(context, reservation.order, reservation.event, client);
  return serializeOrder(
    context,
    await waitForCheckoutUrl(context, caller, reservation.orderId),
  );
}

export async function getOrder(
  context: AppContext,
  caller: SessionUser,
  orderId: string,
): Promise<Order> {
  const order = await loadOwnOrder(context, caller, orderId);
  const isSynchronized =
    order.nextPollAt !== null && (await trySynchronizePayment(context, order));
  return serializeOrder(
    context,
    isSynchronized ? await loadOwnOrder(context, caller, orderId) : order,
  );
}

/** The order stays pending when the processor cannot be asked, since it may have been paid. */
export async function cancelOrder(
  context: AppContext,
  caller: SessionUser,
  orderId: string,
): Promise<Order> {
  const order = await loadOwnOrder(context, caller, orderId);
  if (order.nextPollAt !== null) {
    await applyPayment(context, order, await cancelPayment(context, order));
    await failPendingOrder(context, order, PAYMENT_CANCELLED_MESSAGE);
  }
  return serializeOrder(context, await loadOwnOrder(context, caller, orderId));
}

export async function listPendingOrders(
  context: AppContext,
  caller: SessionUser,
): Promise<Page<Order>> {
  const orders = await listHeldOrders(
    context.database,
    caller.id,
    context.clock.getCurrentTime(),
  );
  return { items: orders.map((order) => serializeOrder(context, order)) };
}
