import type { FailedRefundGroup } from "@hotcue/core/api/dashboard";
import type { JobSummary } from "@hotcue/core/api/status";
import { formatCount } from "@hotcue/core/labels";
import type { ReactElement } from "react";
import Card from "@/src/components/Card";
import DividedList from "@/src/components/DividedList";
import ListRow from "@/src/components/ListRow";
import { useAppNavigation } from "@/src/lib/ui/navigation";

type Props = {
  failedRefunds: FailedRefundGroup[];
  jobSummary: JobSummary | undefined;
};

/** Renders nothing while no refund or job has failed. */
export default function FailuresCard({
  failedRefunds,
  jobSummary,
}: Props): ReactElement | null {
  const { openScreen } = useAppNavigation();
  const failedJobCount = jobSummary
    ? jobSummary.failedCount + jobSummary.failingSchedules.length
    : 0;
  if (failedRefunds.length === 0 && failedJobCount === 0) return null;
  return (
    <Card title="Needs attention" tone="danger">
      <DividedList>
        {failedRefunds.map(({ eventId, eventTitle, orderCount }) => (
          <ListRow
            key={eventId}
            title={`${formatCount(orderCount, "refund")} didn't go through`}
            subtitle={eventTitle}
            onPress={() =>
              openScreen("AdminEventDetail", { eventId, tab: "orders" })
            }
          />
        ))}
        {failedJobCount > 0 && (
          <ListRow
            title={`${formatCount(failedJobCount, "background job")} failed`}
            subtitle="An e-mail, notification or refund may not have gone out."
            onPress={() => openScreen("AdminStatus")}
          />
        )}
      </DividedList>
    </Card>
  );
}
