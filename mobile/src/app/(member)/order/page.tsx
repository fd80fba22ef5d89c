import type { Order } from "@hotcue/core/api/orders";
import { validateEventOpen } from "@hotcue/core/rules/events";
import type { ReactElement } from "react";
import OrderStatusCard from "@/src/app/(member)/order/OrderStatusCard";
import OrderSummaryCard from "@/src/app/(member)/order/OrderSummaryCard";
import OrderTickets from "@/src/app/(member)/order/OrderTickets";
import PendingOrderActions from "@/src/app/(member)/order/PendingOrderActions";
import Button from "@/src/components/Button";
import CheckoutSteps from "@/src/components/CheckoutSteps";
import QueryState from "@/src/components/QueryState";
import Screen from "@/src/components/Screen";
import { useAppNavigation, useScreenParams } from "@/src/lib/ui/navigation";
import { useOrderQuery } from "@/src/lib/resources/orders";
import { useVenueTime } from "@/src/lib/time/useVenueTime";

export default function OrderPage(): ReactElement {
  const { replaceScreen } = useAppNavigation();
  const { now } = useVenueTime();
  const { orderId } = useScreenParams<"Order">();
  const query = useOrderQuery(orderId);

  function renderActions(order: Order): ReactElement | null {
    if (order.state === "paid") return null;
    if (order.state === "pending")
      return (
        <PendingOrderActions
          order={order}
          isChecking={!query.isFetchedAfterMount}
        />
      );
    if (order.state === "refunded" || validateEventOpen(order.event, now))
      return (
        <Button label="Browse events" onPress={() => replaceScreen("Events")} />
      );
    // The event's page shows the current price, and any newer order or tickets, before another payment starts.
    return (
      <Button
        label="Try again"
        icon="refresh-cw"
        isOnlineOnly
        onPress={() => replaceScreen("EventDetail", { eventId: order.eventId })}
      />
    );
  }

  return (
    <Screen title="Your order" footer={query.data && renderActions(query.data)}>
      <QueryState query={query}>
        {(order) => (
          <>
            {order.state !== "refunded" && (
              <CheckoutSteps
                currentStep={order.state === "paid" ? "Done" : "Payment"}
              />
            )}
            <OrderStatusCard order={order} />
            {order.state === "paid" ? (
              <OrderTickets key={order.id} orderId={order.id} />
            ) : (
              <OrderSummaryCard order={order} />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
