import type { Order } from "@hotcue/core/api/orders";
import type { AppContext } from "../../context.ts";
import type { SessionUser } from "../auth/sessionRepository.ts";
import { applyPayment, cancelPayment } from "./paymentService.ts";
import { findOrder } from "./repository.ts";
import { getOrder } from "./service.ts";

/** Unlike `cancelOrder`, keeps the order pending when the processor cannot cancel its payment, as during 3-D Secure. */
export async function abandonOrder(
  context: AppContext,
  caller: SessionUser,
  orderId: string,
): Promise<Order> {
  const order = await findOrder(context.database, orderId);
  if (order?.userId === caller.id && order.state === "pending")
    await applyPayment(context, order, await cancelPayment(context, order));
  return getOrder(context, caller, orderId);
}
