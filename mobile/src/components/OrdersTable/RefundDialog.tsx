import { adminOrderEndpoints, type AdminOrder } from "@hotcue/core/api/orders";
import { formatCount } from "@hotcue/core/labels";
import { formatMoney } from "@hotcue/core/money";
import type { ReactElement } from "react";
import ConfirmDialog from "@/src/components/ConfirmDialog";
import { useEndpointMutation } from "@/src/lib/api/useEndpointMutation";

type Props = { order: AdminOrder; onClose: () => void };

export default function RefundDialog({ order, onClose }: Props): ReactElement {
  const isCharged = order.amountCents > 0;
  const amount = formatMoney(order.amountCents, order.currency);
  const refundMutation = useEndpointMutation(adminOrderEndpoints.refund, {
    successMessage: isCharged ? "Refund started" : "Tickets revoked",
  });
  return (
    <ConfirmDialog
      title={
        isCharged
          ? `Refund ${amount} to ${order.buyerName}?`
          : `Revoke the tickets of ${order.buyerName}?`
      }
      message={`This cancels ${formatCount(order.quantity, "ticket")} at once, including any that were used or sent to a friend, and puts the seats back on sale. The holders get an e-mail. This can't be undone.`}
      confirmLabel={isCharged ? `Refund ${amount}` : "Revoke tickets"}
      cancelLabel="Keep order"
      isDestructive
      onConfirm={() => refundMutation.mutateAsync({ params: { id: order.id } })}
      onClose={onClose}
    />
  );
}
