import { adminUserEndpoints, type AdminUser } from "@hotcue/core/api/users";
import { formatCount, formatUserName } from "@hotcue/core/labels";
import type { ReactElement } from "react";
import ConfirmDialog from "@/src/components/ConfirmDialog";
import Notice from "@/src/components/Notice";
import QueryState from "@/src/components/QueryState";
import { useEndpointMutation } from "@/src/lib/api/useEndpointMutation";
import { useEndpointQuery } from "@/src/lib/api/useEndpointQuery";

type Props = { member: AdminUser; onClose: () => void };

/** Suspends `member`, or reinstates a suspended one. */
export default function SuspensionDialog({
  member,
  onClose,
}: Props): ReactElement {
  const params = { id: member.id };
  const isSuspended = member.status === "suspended";
  const countsQuery = useEndpointQuery(
    adminUserEndpoints.get,
    { params },
    { staleTime: 0, enabled: !isSuspended },
  );
  const mutation = useEndpointMutation(adminUserEndpoints.update, {
    successMessage: isSuspended ? "Member reinstated" : "Member suspended",
  });

  if (isSuspended)
    return (
      <ConfirmDialog
        title={`Reinstate ${formatUserName(member)}?`}
        message="Their tier and expiry date apply again. Cancelled bookings and revoked guest passes don't come back."
        confirmLabel="Reinstate"
        onConfirm={() =>
          mutation.mutateAsync({ params, body: { status: "active" } })
        }
        onClose={onClose}
      />
    );
  return (
    <ConfirmDialog
      title={`Suspend ${formatUserName(member)}?`}
      message="Until you reinstate them, their card and tickets are refused at the door, and they can't unlock, book, invite or buy."
      confirmLabel="Suspend"
      isDestructive
      isConfirmDisabled={!countsQuery.data || !countsQuery.isFetchedAfterMount}
      onConfirm={() =>
        mutation.mutateAsync({ params, body: { status: "suspended" } })
      }
      onClose={onClose}
    >
      <QueryState query={countsQuery} isInline>
        {({ futureBookingCount, activePassCount }) =>
          futureBookingCount + activePassCount === 0 ? (
            <Notice
              tone="info"
              message="They have no future bookings or active guest passes."
            />
          ) : (
            <Notice
              tone="warning"
              message={`This cancels ${formatCount(futureBookingCount, "future booking")} and revokes ${formatCount(activePassCount, "guest pass", "guest passes")}.`}
            />
          )
        }
      </QueryState>
    </ConfirmDialog>
  );
}
