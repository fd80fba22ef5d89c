import { eventEndpoints } from "@hotcue/core/api/events";
import { orderEndpoints } from "@hotcue/core/api/orders";
import { ticketEndpoints } from "@hotcue/core/api/tickets";
import { validateEventOpen } from "@hotcue/core/rules/events";
import {
  getHoldExpiry,
  PAYMENT_CANCELLED_MESSAGE,
  validatePurchase,
} from "@hotcue/core/rules/orders";
import { events, orders } from "@hotcue/server/db/schema/ticketing";
import {
  assertNoRefusal,
  RefusalError,
  requireRecord,
} from "@hotcue/server/http/refusal";
import type { OrderRow } from "@hotcue/server/modules/orders/repository";
import { randomUUID } from "node:crypto";
import { defineRoute, type RouteRequest } from "../route.ts";
import {
  applyPayment,
  failPendingOrder,
  getEvent,
  issueTickets,
  listHeldOrders,
  listOwnTickets,
  serializeOrder,
} from "../ticketingState.ts";

type CreateRequest = RouteRequest<typeof orderEndpoints.create>;
type RecordRequest = RouteRequest<typeof orderEndpoints.get>;

function getOwnOrder({ database, user, params }: RecordRequest) {
  return requireRecord(
    database.findRow(orders, { id: params.id, userId: user.id }),
    "order",
  );
}

async function cancelPayment(
  request: CreateRequest | RecordRequest,
  order: OrderRow,
) {
  applyPayment(
    request,
    order,
    await request.paymentGateway.cancelPaymentIntent(order.paymentIntentId),
  );
}

async function cancelOrder(
  request: CreateRequest | RecordRequest,
  order: OrderRow,
) {
  await cancelPayment(request, order);
  failPendingOrder(order, PAYMENT_CANCELLED_MESSAGE);
}

async function replaceOrder(request: CreateRequest, order: OrderRow) {
  await cancelOrder(request, order);
  if (order.state === "paid")
    throw new RefusalError(409, {
      code: "previous_order_paid",
      message: "Your earlier payment for this event went through.",
    });
  order.isReplaced = true;
}

async function createOrder(request: CreateRequest) {
  const { database, paymentGateway, user, idempotencyKey } = request;
  const { eventId, quantity } = request.body;
  const { now } = request.venueTime;
  const buyerFilter = { userId: user.id, eventId };
  const event = getEvent(request, eventId);
  const pendingOrder =
    database.findRow(orders, { ...buyerFilter, state: "pending" }) ?? null;
  const freeTicketCount = database
    .listRows(orders, { ...buyerFilter, state: "paid", amountCents: 0 })
    .reduce((ticketCount, order) => ticketCount + order.quantity, 0);
  assertNoRefusal(
    user.status === "suspended" ? 403 : 409,
    validatePurchase(
      {
        buyerStatus: user.status,
        event,
        quantity,
        pendingOrder,
        freeTicketCount,
      },
      now,
    ),
  );
  const holdExpiresAt = getHoldExpiry(pendingOrder, now);
  if (pendingOrder) await replaceOrder(request, pendingOrder);

  const amount = { amountCents: event.priceCents * quantity, currency: "USD" };
  const order = database.insertRow(orders, {
    ...buyerFilter,
    ...amount,
    quantity,
    idempotencyKey,
    state: "pending",
    createdAt: now.toISOString(),
  });
  if (order.amountCents === 0) {
    issueTickets(request, order);
    return order;
  }
  const paymentIntentId = randomUUID();
  const { checkoutUrl } = await paymentGateway.createPaymentIntent({
    ...amount,
    paymentIntentId,
    description: event.title,
    returnUrl: `hotcue://orders/${order.id}`,
  });
  return Object.assign(order, { paymentIntentId, checkoutUrl, holdExpiresAt });
}

export const ticketingRoutes = [
  defineRoute(eventEndpoints.list, (request) => ({
    items: request.database
      .listRows(events)
      .filter(
        (event) =>
          !validateEventOpen(event, request.venueTime.now) &&
          event.title
            .toLowerCase()
            .includes(request.query.search?.toLowerCase() ?? ""),
      )
      .sort((left, right) => left.startsAt.localeCompare(right.startsAt))
      .map(({ id }) => getEvent(request, id)),
  })),

  defineRoute(eventEndpoints.get, (request) =>
    getEvent(request, request.params.id),
  ),

  defineRoute(orderEndpoints.create, async (request) => {
    const { database, user, idempotencyKey } = request;
    return serializeOrder(
      request,
      database.findRow(orders, { userId: user.id, idempotencyKey }) ??
        (await createOrder(request)),
    );
  }),

  defineRoute(orderEndpoints.listPending, (request) => ({
    items: listHeldOrders(request, { userId: request.user.id }).map((order) =>
      serializeOrder(request, order),
    ),
  })),

  defineRoute(orderEndpoints.get, async (request) => {
    const order = getOwnOrder(request);
    applyPayment(
      request,
      order,
      await request.paymentGateway.getPaymentIntent(order.paymentIntentId),
    );
    return serializeOrder(request, order);
  }),

  defineRoute(orderEndpoints.cancel, async (request) => {
    const order = getOwnOrder(request);
    await cancelOrder(request, order);
    return serializeOrder(request, order);
  }),

  defineRoute(orderEndpoints.abandon, async (request) => {
    const order = getOwnOrder(request);
    await cancelPayment(request, order);
    return serializeOrder(request, order);
  }),

  defineRoute(ticketEndpoints.list, (request) => ({
    items: listOwnTickets(request),
  })),
];
