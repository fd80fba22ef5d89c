import { statusEndpoints } from "@hotcue/core/api/status";
import { formatInstantPhrase } from "@hotcue/core/time/format";
import { SECOND_MS } from "@hotcue/core/time/units";
import type { ReactElement } from "react";
import FailedJobTable from "@/src/app/(admin)/status/FailedJobTable";
import AppText from "@/src/components/AppText";
import Button from "@/src/components/Button";
import Card from "@/src/components/Card";
import CountTiles from "@/src/components/CountTiles";
import Notice from "@/src/components/Notice";
import QueryState from "@/src/components/QueryState";
import { useEndpointMutation } from "@/src/lib/api/useEndpointMutation";
import { useEndpointQuery } from "@/src/lib/api/useEndpointQuery";
import { useVenueTime } from "@/src/lib/time/useVenueTime";

const POLL_INTERVAL_MS = 5 * SECOND_MS;

export default function JobsSection(): ReactElement {
  const venueTime = useVenueTime();
  const summaryQuery = useEndpointQuery(
    statusEndpoints.getJobSummary,
    {},
    { refetchInterval: POLL_INTERVAL_MS },
  );
  const retryAllMutation = useEndpointMutation(statusEndpoints.retryAllJobs, {
    successMessage: "Trying them all again",
  });
  const failedCount = summaryQuery.data?.failedCount ?? 0;
  return (
    <>
      <Card
        title="Background jobs"
        action={
          failedCount > 1 && (
            <Button
              label="Retry all"
              variant="link"
              isOnlineOnly
              onPress={() => retryAllMutation.mutateAsync({})}
            />
          )
        }
      >
        <AppText variant="secondary">
          E-mails, notifications and refunds go out in the background. Each is
          retried for about two hours before it counts as failed.
        </AppText>
        <QueryState query={summaryQuery} isInline>
          {({ waitingCount, retryingCount, failingSchedules }) => (
            <>
              <CountTiles
                tiles={[
                  {
                    label: "Waiting",
                    count: waitingCount,
                    icon: "clock",
                    iconColor: "action",
                  },
                  {
                    label: "Retrying",
                    count: retryingCount,
                    icon: "repeat",
                    iconColor: "price",
                  },
                  {
                    label: "Failed",
                    count: failedCount,
                    icon: "alert-circle",
                    iconColor: "danger",
                  },
                ]}
              />
              {failingSchedules.map(({ label, failedAt, failureMessage }) => (
                <Notice
                  key={label}
                  tone="warning"
                  message={`“${label}” failed ${formatInstantPhrase(failedAt, venueTime)} and will run again by itself.\n${failureMessage}`}
                />
              ))}
              {retryingCount + failedCount + failingSchedules.length === 0 && (
                <Notice tone="success" message="No failed jobs." />
              )}
            </>
          )}
        </QueryState>
      </Card>
      {failedCount > 0 && <FailedJobTable pollIntervalMs={POLL_INTERVAL_MS} />}
    </>
  );
}
