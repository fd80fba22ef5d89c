import type { AdminOrder, Order } from "@hotcue/core/api/orders";
import { formatUserName } from "@hotcue/core/labels";
import { getOrderState, HOLD_EXPIRED_MESSAGE } from "@hotcue/core/rules/orders";
import type { AppContext } from "../../context.ts";
import { serializeEvent } from "../events/service.ts";
import type { OrderDetails } from "./repository.ts";

export function serializeOrder(
  context: AppContext,
  order: Omit<OrderDetails, "buyer">,
): Order {
  const state = getOrderState(order, context.clock.getCurrentTime());
  return {
    ...order,
    state,
    event: serializeEvent(context, order.event),
    checkoutUrl: state === "pending" ? order.checkoutUrl : null,
    failureMessage:
      state === order.state ? order.failureMessage : HOLD_EXPIRED_MESSAGE,
  };
}

export function serializeAdminOrder(
  context: AppContext,
  order: OrderDetails,
): AdminOrder {
  return {
    ...order,
    ...serializeOrder(context, order),
    buyerName: formatUserName(order.buyer),
    buyerEmail: order.buyer.email,
    refundState: order.refundFailureMessage ? "failed" : order.refundState,
  };
}
