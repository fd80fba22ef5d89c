import type { UserStatus } from "@hotcue/core/model";
import { getHoldExpiry, validatePurchase } from "@hotcue/core/rules/orders";
import { randomUUID } from "node:crypto";
import type { AppContext } from "../../context.ts";
import { runInTransaction, type Executor } from "../../db/database.ts";
import {
  assertNoRefusal,
  RefusalError,
  requireRecord,
} from "../../http/refusal.ts";
import { findEvent, type EventRow } from "../events/repository.ts";
import { lockUser } from "../users/repository.ts";
import { loadCheckoutState, type CheckoutState } from "./checkoutRepository.ts";
import { createFreeOrder } from "./fulfilmentService.ts";
import { requirePaymentGateway } from "./paymentGatewayCall.ts";
import { applyPayment, cancelPayment } from "./paymentService.ts";
import { updateOrderRow, type OrderRow } from "./repository.ts";
import {
  lockEvent,
  reserveSeats,
  transitionOrders,
  type PendingOrder,
} from "./seatRepository.ts";

export type ReservationRequest = Pick<
  OrderRow,
  "userId" | "eventId" | "quantity" | "idempotencyKey"
> & { buyerStatus: UserStatus; now: Date };

/** A "hold" still needs its payment; a "stored" order is free or came from an earlier request. */
export type Reservation =
  | { type: "hold"; order: PendingOrder; event: EventRow }
  | { type: "stored"; orderId: string };

function assertPurchaseAllowed(
  context: AppContext,
  request: ReservationRequest,
  state: CheckoutState,
  seatsLeft: number,
): void {
  const refusal = validatePurchase(
    { ...request, ...state, event: { ...state.event, seatsLeft } },
    request.now,
  );
  assertNoRefusal(request.buyerStatus === "suspended" ? 403 : 409, refusal);
  if (state.event.priceCents > 0) requirePaymentGateway(context);
}

async function holdSeats(
  context: AppContext,
  executor: Executor,
  request: ReservationRequest,
  { event, pendingOrder }: Pick<CheckoutState, "event" | "pendingOrder">,
): Promise<Reservation | null> {
  const order: PendingOrder = {
    ...request,
    id: randomUUID(),
    paymentIntentId: randomUUID(),
    amountCents: event.priceCents * request.quantity,
    currency: context.config.venue.currency,
    holdExpiresAt: getHoldExpiry(pendingOrder, request.now),
    createdAt: request.now.toISOString(),
  };
  return (await reserveSeats(executor, order))
    ? { type: "hold", order, event }
    : null;
}

/** Throws when the payment of `order` has succeeded, so that the buyer is not charged twice. */
async function cancelReplacedPayment(
  context: AppContext,
  order: OrderRow,
): Promise<void> {
  const payment = await cancelPayment(context, order);
  if (payment?.status !== "succeeded") return;
  await applyPayment(context, order, payment);
  throw new RefusalError(409, {
    code: "previous_order_paid",
    message:
      "Your earlier payment for this event went through. Check My tickets before you buy more.",
  });
}

function reserveUnderLock(
  context: AppContext,
  request: ReservationRequest,
  replacedOrder: OrderRow | null,
): Promise<Reservation | null> {
  return runInTransaction(context.database, async (transaction) => {
    const buyer = requireRecord(
      await lockUser(transaction, request.userId),
      "account",
    );
    const event = await lockEvent(transaction, request.eventId, request.now);
    const state = requireRecord(
      await loadCheckoutState(transaction, request),
      "event",
    );
    if (state.repeatedOrder)
      return { type: "stored", orderId: state.repeatedOrder.id };
    if (state.pendingOrder && state.pendingOrder.id !== replacedOrder?.id)
      return null;
    assertPurchaseAllowed(
      context,
      { ...request, buyerStatus: buyer.status },
      state,
      event.seatsLeft,
    );

    if (replacedOrder) {
      await transitionOrders(transaction, replacedOrder, {
        state: "failed",
        failureMessage: "You replaced this order with a newer one.",
      });
      // A separate statement: a webhook or a lapse may have failed the order already.
      await updateOrderRow(transaction, replacedOrder.id, { isReplaced: true });
    }
    if (event.priceCents > 0)
      return holdSeats(context, transaction, request, {
        event,
        pendingOrder: replacedOrder,
      });
    const order = await createFreeOrder(context, transaction, {
      ...request,
      isComplimentary: false,
    });
    return { type: "stored", orderId: order.id };
  });
}

/** `held` includes lapsed holds, so this is a lower bound of the seats left. */
function countUnheldSeats({ capacity, sold, held }: EventRow): number {
  return capacity - sold - held;
}

/** Reads the checkout state with no lock, and throws the refusal of a new order that it rules out. */
async function loadValidatedState(
  context: AppContext,
  request: ReservationRequest,
): Promise<CheckoutState> {
  const { database } = context;
  const state = requireRecord(
    await loadCheckoutState(database, request),
    "event",
  );
  if (state.repeatedOrder) return state;
  const unheldSeatCount = countUnheldSeats(state.event);
  const { seatsLeft } =
    request.quantity <= unheldSeatCount
      ? { seatsLeft: unheldSeatCount }
      : requireRecord(
          await findEvent(database, request.eventId, request.now),
          "event",
        );
  assertPurchaseAllowed(context, request, state, seatsLeft);
  return state;
}

/** Takes seats for `request`, replacing the buyer's pending order. Returns null when a concurrent request of the same buyer came first. */
export async function reserveOrder(
  context: AppContext,
  request: ReservationRequest,
): Promise<Reservation | null> {
  const state = await loadValidatedState(context, request);
  const { event, repeatedOrder, pendingOrder } = state;
  if (repeatedOrder) return { type: "stored", orderId: repeatedOrder.id };

  if (pendingOrder) await cancelReplacedPayment(context, pendingOrder);
  else if (
    event.priceCents > 0 &&
    request.quantity <= countUnheldSeats(event)
  ) {
    const reservation = await holdSeats(
      context,
      context.database,
      request,
      state,
    );
    if (reservation) return reservation;
    // Refuses those who lost the race for the last seats, before they queue for the event's lock.
    await loadValidatedState(context, request);
  }
  return reserveUnderLock(context, request, pendingOrder);
}
