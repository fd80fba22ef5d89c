import type { Order } from "@hotcue/core/api/orders";
import { useState, type ReactElement } from "react";
import Button from "@/src/components/Button";
import ConfirmDialog from "@/src/components/ConfirmDialog";
import { cancelOrder, payOrder } from "@/src/lib/resources/orders";

type Props = {
  order: Order;
  /** True while `order` is a cached copy that the server has not yet checked with the processor. */
  isChecking: boolean;
};

export default function PendingOrderActions({
  order,
  isChecking,
}: Props): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label="Continue payment"
        icon="credit-card"
        blockedReason={
          order.checkoutUrl === null ? "The payment page isn't ready" : null
        }
        isLoading={isChecking}
        isOnlineOnly
        onPress={() => payOrder(order)}
      />
      <Button
        label="Cancel order"
        variant="light"
        isOnlineOnly
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Cancel this order?"
          message="Your seats go back on sale. If your payment has already gone through, you get your tickets instead."
          confirmLabel="Cancel order"
          cancelLabel="Keep my seats"
          isDestructive
          onConfirm={() => cancelOrder(order.id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
