import type { VenueEvent } from "@hotcue/core/api/events";
import { formatCount } from "@hotcue/core/labels";
import { formatMoney } from "@hotcue/core/money";
import type { ReactElement } from "react";
import EventOverviewCard from "@/src/app/(member)/eventDetail/EventOverviewCard";
import QuantityCard from "@/src/app/(member)/eventDetail/QuantityCard";
import { useCheckout } from "@/src/app/(member)/eventDetail/useCheckout";
import AppText from "@/src/components/AppText";
import Button from "@/src/components/Button";
import Card from "@/src/components/Card";
import CheckoutSteps from "@/src/components/CheckoutSteps";
import ListRow from "@/src/components/ListRow";
import PendingOrderCard from "@/src/components/PendingOrderCard";
import Screen from "@/src/components/Screen";
import { useAppNavigation } from "@/src/lib/ui/navigation";
import { usePendingOrdersQuery } from "@/src/lib/resources/orders";
import { useProfile } from "@/src/lib/resources/profile";
import { useUsableTickets } from "@/src/lib/resources/tickets";

type Props = { event: VenueEvent };

export default function EventCheckout({ event }: Props): ReactElement {
  const { openScreen } = useAppNavigation();
  const { currency } = useProfile().venue;
  const checkout = useCheckout(event);
  const pendingOrdersQuery = usePendingOrdersQuery();
  const pendingOrder = pendingOrdersQuery.data?.items.find(
    ({ eventId }) => eventId === event.id,
  );
  const ownTicketCount = useUsableTickets().filter(
    ({ eventId }) => eventId === event.id,
  ).length;

  return (
    <Screen
      footer={
        !pendingOrder && (
          <Button
            label={
              checkout.totalCents > 0
                ? `Pay ${formatMoney(checkout.totalCents, currency)}`
                : `Get ${formatCount(checkout.quantity, "free ticket")}`
            }
            blockedReason={checkout.blockedReason}
            isLoading={pendingOrdersQuery.isPending}
            isOnlineOnly
            onPress={checkout.submitOrder}
          />
        )
      }
    >
      <CheckoutSteps currentStep={pendingOrder ? "Payment" : "Tickets"} />
      {pendingOrder && <PendingOrderCard order={pendingOrder} />}
      {!pendingOrder && ownTicketCount > 0 && (
        <Card tone="success">
          <ListRow
            title={`You have ${formatCount(ownTicketCount, "ticket")}`}
            subtitle="Open My tickets, or get more below."
            onPress={() => openScreen("Tickets", { eventId: event.id })}
          />
        </Card>
      )}
      <EventOverviewCard event={event} />
      {!pendingOrder && checkout.blockedReason === undefined && (
        <QuantityCard priceCents={event.priceCents} checkout={checkout} />
      )}
      {event.description !== "" && (
        <Card title="About this event">
          <AppText selectable>{event.description}</AppText>
        </Card>
      )}
    </Screen>
  );
}
