import type { Order } from "@hotcue/core/api/orders";
import { formatCount } from "@hotcue/core/labels";
import { formatMoney } from "@hotcue/core/money";
import type { ReactElement } from "react";
import AppText from "@/src/components/AppText";
import Card from "@/src/components/Card";
import HoldCountdown from "@/src/components/HoldCountdown";
import Notice from "@/src/components/Notice";
import { ORDER_STATE_TONES } from "@/src/constants/statusTones";
import { ORDER_HEADINGS } from "@/src/lib/resources/orders";

type Props = { order: Order };

function describeOrderState({
  state,
  quantity,
  amountCents,
  currency,
}: Order): string {
  const amount = formatMoney(amountCents, currency);
  switch (state) {
    case "pending":
      return "Already paid? There's no need to pay again. Your tickets appear here as soon as the payment is confirmed.";
    case "paid":
      return amountCents > 0
        ? `You paid ${amount} for ${formatCount(quantity, "ticket")}. Your receipt comes by e-mail.`
        : `You got ${formatCount(quantity, "free ticket")}.`;
    case "failed":
      return "No tickets were issued. If your bank still approves this payment, you get the tickets or a full refund.";
    case "refunded":
      return amountCents > 0
        ? `${amount} goes back to your card. It can take a few days to show.`
        : "Its tickets no longer work.";
  }
}

export default function OrderStatusCard({ order }: Props): ReactElement {
  return (
    <Card
      title={ORDER_HEADINGS[order.state]}
      tone={ORDER_STATE_TONES[order.state]}
    >
      {order.state === "pending" && order.holdExpiresAt !== null && (
        <HoldCountdown holdExpiresAt={order.holdExpiresAt} />
      )}
      <Notice
        tone={order.state === "failed" ? "danger" : "info"}
        message={order.failureMessage}
      />
      <AppText variant="secondary">{describeOrderState(order)}</AppText>
    </Card>
  );
}
