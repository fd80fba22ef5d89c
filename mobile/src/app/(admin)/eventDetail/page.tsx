import {
  adminEventEndpoints,
  eventEndpoints,
  type VenueEvent,
} from "@hotcue/core/api/events";
import type { ReactElement } from "react";
import DetailsTab from "@/src/app/(admin)/eventDetail/DetailsTab";
import FreeTicketsTab from "@/src/app/(admin)/eventDetail/FreeTicketsTab";
import OrdersTab from "@/src/app/(admin)/eventDetail/OrdersTab";
import RefundProgress from "@/src/app/(admin)/eventDetail/RefundProgress";
import TotalsTab from "@/src/app/(admin)/eventDetail/TotalsTab";
import { SALES_POLLING } from "@/src/components/OrdersTable/salesPolling";
import QueryState from "@/src/components/QueryState";
import Screen from "@/src/components/Screen";
import SegmentedControl from "@/src/components/SegmentedControl";
import { useEndpointQuery } from "@/src/lib/api/useEndpointQuery";
import { useAppNavigation, useScreenParams } from "@/src/lib/ui/navigation";

const TABS = [
  { value: "details", label: "Details" },
  { value: "orders", label: "Orders" },
  { value: "free-tickets", label: "Free tickets" },
  { value: "totals", label: "Totals" },
] as const;

export default function AdminEventDetailPage(): ReactElement {
  const { openScreen } = useAppNavigation();
  const { eventId, tab: requestedTab } = useScreenParams<"AdminEventDetail">();
  const tab =
    TABS.find(({ value }) => value === requestedTab)?.value ?? "details";
  const input = { params: { id: eventId } };
  const eventQuery = useEndpointQuery(eventEndpoints.get, input, SALES_POLLING);
  const totalsQuery = useEndpointQuery(
    adminEventEndpoints.getTotals,
    input,
    SALES_POLLING,
  );

  function renderTab(event: VenueEvent): ReactElement {
    if (tab === "orders") return <OrdersTab eventId={eventId} />;
    if (tab === "free-tickets") return <FreeTicketsTab event={event} />;
    return (
      <QueryState query={totalsQuery}>
        {(totals) => (
          <>
            <RefundProgress event={event} refundCounts={totals.refundCounts} />
            {tab === "totals" ? (
              <TotalsTab event={event} totals={totals} />
            ) : (
              <DetailsTab event={event} totals={totals} />
            )}
          </>
        )}
      </QueryState>
    );
  }

  return (
    <Screen title={eventQuery.data?.title ?? "Event sales"} width="wide">
      <SegmentedControl
        options={TABS}
        value={tab}
        onChange={(value) =>
          openScreen("AdminEventDetail", { eventId, tab: value })
        }
      />
      <QueryState key={eventId} query={eventQuery}>
        {renderTab}
      </QueryState>
    </Screen>
  );
}
