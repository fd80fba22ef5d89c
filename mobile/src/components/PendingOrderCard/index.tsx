import type { Order } from "@hotcue/core/api/orders";
import { formatCount } from "@hotcue/core/labels";
import type { ReactElement } from "react";
import AppText from "@/src/components/AppText";
import Button from "@/src/components/Button";
import Card from "@/src/components/Card";
import HoldCountdown from "@/src/components/HoldCountdown";
import { ORDER_STATE_TONES } from "@/src/constants/statusTones";
import { useAppNavigation } from "@/src/lib/ui/navigation";
import { ORDER_HEADINGS, useOrderQuery } from "@/src/lib/resources/orders";

type Props = { order: Order };

/** Checks an order from the pending list with the processor, and shows the result. */
export default function PendingOrderCard({
  order: listedOrder,
}: Props): ReactElement {
  const { openScreen } = useAppNavigation();
  const { data: order = listedOrder, isPending: isChecking } = useOrderQuery(
    listedOrder.id,
  );
  return (
    <Card
      title={
        isChecking ? "Checking your payment…" : ORDER_HEADINGS[order.state]
      }
      tone={ORDER_STATE_TONES[order.state]}
    >
      <AppText>{`${formatCount(order.quantity, "ticket")} for ${order.event.title}`}</AppText>
      {order.state === "pending" && order.holdExpiresAt !== null && (
        <HoldCountdown holdExpiresAt={order.holdExpiresAt} />
      )}
      <Button
        label={order.state === "paid" ? "Show tickets" : "View order"}
        onPress={() => openScreen("Order", { orderId: order.id })}
      />
    </Card>
  );
}
