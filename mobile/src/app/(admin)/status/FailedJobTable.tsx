import { statusEndpoints, type FailedJob } from "@hotcue/core/api/status";
import { formatRelativeDateTime } from "@hotcue/core/time/format";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import Button from "@/src/components/Button";
import ConfirmDialog from "@/src/components/ConfirmDialog";
import DataTable from "@/src/components/DataTable";
import type { Column } from "@/src/components/DataTable/types";
import EmptyState from "@/src/components/EmptyState";
import IconButton from "@/src/components/IconButton";
import { spacing } from "@/src/constants/layout";
import { usePagedQuery } from "@/src/lib/api/paging";
import { useEndpointMutation } from "@/src/lib/api/useEndpointMutation";
import { useVenueTime } from "@/src/lib/time/useVenueTime";

type Props = { pollIntervalMs: number };

export default function FailedJobTable({
  pollIntervalMs,
}: Props): ReactElement {
  const venueTime = useVenueTime();
  const [jobToDismiss, setJobToDismiss] = useState<FailedJob | null>(null);
  const source = usePagedQuery(
    statusEndpoints.listFailedJobs,
    { query: {} },
    { refetchInterval: pollIntervalMs },
  );
  const retryMutation = useEndpointMutation(statusEndpoints.retryJob, {
    successMessage: "Trying it again",
  });
  const dismissMutation = useEndpointMutation(statusEndpoints.dismissJob, {
    successMessage: "Job dismissed",
  });
  const columns: Column<FailedJob>[] = [
    { title: "Failed job", flex: 1.5, renderCell: (job) => job.label },
    {
      title: "When",
      renderCell: (job) => formatRelativeDateTime(job.failedAt, venueTime),
    },
    { title: "Cause", flex: 2.5, renderCell: (job) => job.failureMessage },
  ];

  function renderActions(job: FailedJob): ReactElement {
    return (
      <>
        {job.isDismissible && (
          <IconButton
            icon="trash-2"
            label={`Dismiss ${job.label}`}
            color="danger"
            onPress={() => setJobToDismiss(job)}
          />
        )}
        <Button
          label="Retry"
          accessibilityLabel={`Retry ${job.label}`}
          variant="link"
          style={styles.retryButton}
          isOnlineOnly
          onPress={() => retryMutation.mutateAsync({ params: { id: job.id } })}
        />
      </>
    );
  }

  return (
    <>
      <DataTable
        label="Failed jobs"
        source={source}
        columns={columns}
        renderActions={renderActions}

        empty={<EmptyState icon="check-circle" title="All cleared" />}
      />
      {jobToDismiss && (
        <ConfirmDialog
          title="Dismiss this job?"
          message={`“${jobToDismiss.label}” leaves this list and is not tried again.`}
          confirmLabel="Dismiss"
          isDestructive
          onConfirm={() =>
            dismissMutation.mutateAsync({ params: { id: jobToDismiss.id } })
          }
          onClose={() => setJobToDismiss(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  retryButton: { paddingHorizontal: spacing.sm },
});
