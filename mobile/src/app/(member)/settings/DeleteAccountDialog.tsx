import {
  accountDeletionEndpoints,
  type DeletionPreview,
} from "@hotcue/core/api/accountDeletion";
import { formatCount } from "@hotcue/core/labels";
import { formatDateTime } from "@hotcue/core/time/format";
import type { ReactElement } from "react";
import ConfirmDialog from "@/src/components/ConfirmDialog";
import ListRow from "@/src/components/ListRow";
import Notice from "@/src/components/Notice";
import QueryState from "@/src/components/QueryState";
import { callEndpoint } from "@/src/lib/api/client";
import { useEndpointQuery } from "@/src/lib/api/useEndpointQuery";
import { useProfile } from "@/src/lib/resources/profile";
import { endSession } from "@/src/lib/auth/session";
import { showToast } from "@/src/lib/ui/toast";

type Props = { onClose: () => void };

async function deleteAccount(): Promise<void> {
  await callEndpoint(accountDeletionEndpoints.remove, {});
  await endSession();
  showToast("Your account is deleted");
}

function DeletionWarnings({
  isLastAdmin,
  lostTickets,
}: DeletionPreview): ReactElement | null {
  const { timeZone } = useProfile().venue;
  if (isLastAdmin)
    return (
      <Notice
        tone="danger"
        message="You are the venue's only admin. Make someone else an admin first."
      />
    );
  if (lostTickets.length === 0) return null;
  return (
    <>
      <Notice
        tone="warning"
        message="You will lose these tickets, with no refund. You can send them to a friend first."
      />
      {lostTickets.map(({ eventId, title, startsAt, ticketCount }) => (
        <ListRow
          key={eventId}
          title={title}
          subtitle={`${formatCount(ticketCount, "ticket")} · ${formatDateTime(startsAt, timeZone)}`}
        />
      ))}
    </>
  );
}

export default function DeleteAccountDialog({ onClose }: Props): ReactElement {
  const { data, error, refetch, isFetchedAfterMount } = useEndpointQuery(
    accountDeletionEndpoints.preview,
    {},
  );
  // A cached preview could omit a ticket.
  const preview = isFetchedAfterMount && !error ? data : undefined;
  return (
    <ConfirmDialog
      title="Delete your account?"
      message="Your membership ends, your future bookings are cancelled and your guest passes stop working. This can't be undone."
      confirmLabel="Delete for good"
      cancelLabel="Keep account"
      isDestructive
      isConfirmDisabled={!preview || preview.isLastAdmin}
      onConfirm={deleteAccount}
      onClose={onClose}
    >
      <QueryState query={{ data: preview, error, refetch }} isInline>
        {(loadedPreview) => <DeletionWarnings {...loadedPreview} />}
      </QueryState>
    </ConfirmDialog>
  );
}
