import type { VenueEvent } from "@hotcue/core/api/events";
import { MAX_ORDER_QUANTITY, orderEndpoints } from "@hotcue/core/api/orders";
import { validatePurchase } from "@hotcue/core/rules/orders";
import { useState } from "react";
import { useEndpointMutation } from "@/src/lib/api/useEndpointMutation";
import { CHECKOUT_CLIENT } from "@/src/lib/device/paymentSheet";
import { useAppNavigation } from "@/src/lib/ui/navigation";
import {
  cacheOrder,
  findLatestCachedOrder,
  payOrder,
} from "@/src/lib/resources/orders";
import { useMembershipStatus } from "@/src/lib/resources/useMembershipStatus";
import { useVenueTime } from "@/src/lib/time/useVenueTime";

export type Checkout = {
  quantity: number;
  maxQuantity: number;
  totalCents: number;
  blockedReason: string | undefined;
  setQuantity: (quantity: number) => void;
  submitOrder: () => Promise<void>;
};

export function useCheckout(event: VenueEvent): Checkout {
  const { openScreen } = useAppNavigation();
  const { now } = useVenueTime();
  const buyerStatus = useMembershipStatus();
  const createMutation = useEndpointMutation(orderEndpoints.create);
  const [requestedQuantity, setQuantity] = useState(() => {
    const previousOrder = findLatestCachedOrder(event.id);
    return previousOrder?.state === "failed" ? previousOrder.quantity : 1;
  });
  const maxQuantity = Math.max(
    1,
    Math.min(MAX_ORDER_QUANTITY, event.seatsLeft),
  );
  const quantity = Math.min(requestedQuantity, maxQuantity);
  // Only the server knows `freeTicketCount`: the buyer's tickets include gifts and omit those sent to friends.
  const refusal = validatePurchase(
    { buyerStatus, event, quantity, pendingOrder: null, freeTicketCount: 0 },
    now,
  );

  async function submitOrder(): Promise<void> {
    const order = await createMutation.mutateAsync({
      body: { eventId: event.id, quantity, client: CHECKOUT_CLIENT },
    });
    cacheOrder(order);
    try {
      await payOrder(order);
    } finally {
      openScreen("Order", { orderId: order.id });
    }
  }

  return {
    quantity,
    maxQuantity,
    totalCents: quantity * event.priceCents,
    blockedReason: refusal?.message,
    setQuantity,
    submitOrder,
  };
}
