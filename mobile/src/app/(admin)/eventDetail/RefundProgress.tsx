import type { EventTotals, VenueEvent } from "@hotcue/core/api/events";
import { formatCount } from "@hotcue/core/labels";
import type { ReactElement } from "react";
import AppText from "@/src/components/AppText";
import Card from "@/src/components/Card";
import LoadingState from "@/src/components/LoadingState";
import Notice from "@/src/components/Notice";
import OrdersTable from "@/src/components/OrdersTable";
import ProgressBar from "@/src/components/ProgressBar";

type Props = { event: VenueEvent; refundCounts: EventTotals["refundCounts"] };

/** Shown for a cancelled event, and for any event while a card refund is pending or has failed. */
export default function RefundProgress({
  event,
  refundCounts: { pending, succeeded, failed },
}: Props): ReactElement | null {
  const isCancelled = event.cancelledAt !== null;
  const refundCount = pending + succeeded + failed;
  const isComplete = succeeded === refundCount;
  if (isComplete && !isCancelled) return null;
  return (
    <>
      <Card
        title={isCancelled ? "This event is cancelled" : "Refunds in progress"}
        tone={failed > 0 ? "danger" : "neutral"}
      >
        <AppText aria-live="polite">
          {refundCount > 0
            ? `${succeeded} of ${formatCount(refundCount, "card refund")} done`
            : "There were no card payments to refund."}
        </AppText>
        {refundCount > 0 && (
          <ProgressBar
            label="Refunds done"
            value={succeeded}
            max={refundCount}
            color={isComplete ? "success" : "action"}
          />
        )}
        {pending > 0 && (
          <AppText variant="secondary">
            You can leave this page. The refunds carry on.
          </AppText>
        )}
        {failed > 0 && (
          <Notice
            tone="danger"
            message={`${formatCount(failed, "refund")} failed. The tickets no longer work, but the money hasn't gone back yet.`}
          />
        )}
      </Card>
      {failed > 0 && (
        <OrdersTable
          label="Failed refunds"
          filter={{ eventId: event.id, filter: "refund_failed" }}
          empty={<LoadingState />}
        />
      )}
    </>
  );
}
