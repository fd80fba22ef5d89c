import { orderEndpoints, type Order } from "@hotcue/core/api/orders";
import type { Page } from "@hotcue/core/api/paging";
import type { OrderState } from "@hotcue/core/model";
import { SECOND_MS } from "@hotcue/core/time/units";
import type { UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { callEndpoint } from "@/src/lib/api/client";
import {
  API_QUERY_SCOPE,
  queryClient,
  refreshApiQueries,
} from "@/src/lib/api/queryClient";
import {
  getCacheOptions,
  useEndpointQuery,
} from "@/src/lib/api/useEndpointQuery";
import { openPaymentSheet } from "@/src/lib/device/paymentSheet";
import { refreshTickets } from "@/src/lib/resources/tickets";

export const ORDER_HEADINGS: Record<OrderState, string> = {
  pending: "Waiting for your payment",
  paid: "You're going!",
  failed: "Payment not completed",
  refunded: "Order refunded",
};

// The payment of a failed order can still succeed.
const POLL_INTERVALS_MS: Record<OrderState, number | false> = {
  pending: 4 * SECOND_MS,
  failed: 15 * SECOND_MS,
  paid: false,
  refunded: false,
};

export function usePendingOrdersQuery(): UseQueryResult<Page<Order>> {
  return useEndpointQuery(orderEndpoints.listPending, {});
}

/** Polls an order, which the server checks with the processor, and loads the tickets once it is paid. */
export function useOrderQuery(orderId: string): UseQueryResult<Order> {
  const query = useEndpointQuery(
    orderEndpoints.get,
    { params: { id: orderId } },
    {
      refetchInterval: ({ state }) =>
        state.data !== undefined && POLL_INTERVALS_MS[state.data.state],
    },
  );
  const isPaid = query.data?.state === "paid";
  useEffect(() => {
    if (isPaid) void refreshTickets();
  }, [isPaid]);
  return query;
}

/** Writes `order` to its own query and to the pending list, so that no screen shows its previous state. */
export function cacheOrder(order: Order): void {
  queryClient.setQueryData(
    getCacheOptions(orderEndpoints.get, { params: { id: order.id } }).queryKey,
    order,
  );
  queryClient.setQueryData<Page<Order>>(
    getCacheOptions(orderEndpoints.listPending, {}).queryKey,
    (page) => {
      const otherOrders = page?.items.filter(({ id }) => id !== order.id) ?? [];
      return {
        items:
          order.state === "pending" ? [...otherOrders, order] : otherOrders,
      };
    },
  );
}

export function findLatestCachedOrder(eventId: string): Order | undefined {
  return queryClient
    .getQueriesData<Order>({
      queryKey: [API_QUERY_SCOPE, orderEndpoints.get.path],
    })
    .flatMap(([, order]) => (order?.eventId === eventId ? order : []))
    .sort(
      (left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt),
    )[0];
}

/** The order ends up paid instead when the processor has already taken the payment. A rejection leaves it pending. */
export async function cancelOrder(orderId: string): Promise<void> {
  cacheOrder(
    await callEndpoint(orderEndpoints.cancel, { params: { id: orderId } }),
  );
  void refreshApiQueries();
}

/** Opens the order's payment page, if it has one. An order has one payment, so a repeat cannot charge twice. */
export async function payOrder({
  id: orderId,
  checkoutUrl,
}: Order): Promise<void> {
  if (checkoutUrl === null) return;
  const result = await openPaymentSheet({ orderId, checkoutUrl });
  if (result === "closed") return cancelOrder(orderId);
  if (result === "dismissed")
    cacheOrder(
      await callEndpoint(orderEndpoints.abandon, { params: { id: orderId } }),
    );
  await refreshApiQueries();
}
