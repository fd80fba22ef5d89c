import { getOrderState, HOLD_EXPIRED_MESSAGE } from "@hotcue/core/rules/orders";
import {
  decidePaymentOutcome,
  REFUND_MESSAGES,
} from "@hotcue/core/rules/paymentOutcome";
import { sortTickets } from "@hotcue/core/rules/tickets";
import { events, orders, tickets } from "@hotcue/server/db/schema/ticketing";
import type { PaymentIntent } from "@hotcue/server/gateways/payment/paymentGateway";
import { requireRecord } from "@hotcue/server/http/refusal";
import type { OrderRow } from "@hotcue/server/modules/orders/repository";
import { generateSecret } from "@hotcue/server/secrets";
import type { Endpoint } from "@hotcue/core/api/endpoint";
import type { RouteRequest } from "./route.ts";

type Request = Pick<RouteRequest<Endpoint>, "database" | "user" | "venueTime">;

export function listHeldOrders(
  { database, venueTime }: Request,
  filter: Partial<OrderRow>,
) {
  return database
    .listRows(orders, filter)
    .filter((order) => getOrderState(order, venueTime.now) === "pending");
}

export function getEvent(request: Request, eventId: string) {
  const event = requireRecord(
    request.database.findRow(events, { id: eventId }),
    "event",
  );
  const seatsLeft = listHeldOrders(request, { eventId }).reduce(
    (seatCount, { quantity }) => seatCount - quantity,
    event.capacity - event.sold,
  );
  return { ...event, seatsLeft, imageUrl: null };
}

export function listOwnTickets(request: Request) {
  return sortTickets(
    request.database
      .listRows(tickets, { ownerId: request.user.id })
      .map((ticket) => ({
        ...ticket,
        event: getEvent(request, ticket.eventId),
      })),
    request.venueTime.now,
  );
}

export function serializeOrder(request: Request, order: OrderRow) {
  const state = getOrderState(order, request.venueTime.now);
  return {
    ...order,
    state,
    event: getEvent(request, order.eventId),
    checkoutUrl: state === "pending" ? order.checkoutUrl : null,
    failureMessage:
      state === order.state ? order.failureMessage : HOLD_EXPIRED_MESSAGE,
  };
}

export function issueTickets({ database }: Request, order: OrderRow) {
  const { id: orderId, eventId, userId: ownerId, quantity } = order;
  Object.assign(order, { state: "paid", failureMessage: null });
  database.findRow(events, { id: eventId }).sold += quantity;
  for (let index = 0; index < quantity; index += 1)
    database.insertRow(tickets, {
      orderId,
      eventId,
      ownerId,
      secret: generateSecret(),
    });
}

export function failPendingOrder(order: OrderRow, failureMessage: string) {
  if (order.state === "pending")
    Object.assign(order, { state: "failed", failureMessage });
}

export function applyPayment(
  request: Request,
  order: OrderRow,
  payment: PaymentIntent | null,
) {
  if (!payment) return;
  const outcome = decidePaymentOutcome(
    {
      order,
      payment,
      event: getEvent(request, order.eventId),
      isBuyerBlocked: request.user.status === "suspended",
    },
    request.venueTime.now,
  );
  if (outcome.action === "issue_tickets") issueTickets(request, order);
  if (outcome.action === "fail") failPendingOrder(order, outcome.message);
  if (outcome.action === "refund")
    Object.assign(order, {
      state: "refunded",
      failureMessage: REFUND_MESSAGES[outcome.reason],
    });
}
