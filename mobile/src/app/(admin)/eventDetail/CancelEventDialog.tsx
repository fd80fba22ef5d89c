import {
  adminEventEndpoints,
  type EventTotals,
  type VenueEvent,
} from "@hotcue/core/api/events";
import { formatCount } from "@hotcue/core/labels";
import { formatMoney } from "@hotcue/core/money";
import { useState, type ReactElement } from "react";
import Checkbox from "@/src/components/Checkbox";
import ConfirmDialog from "@/src/components/ConfirmDialog";
import IconRow from "@/src/components/IconRow";
import { useEndpointMutation } from "@/src/lib/api/useEndpointMutation";
import { useProfile } from "@/src/lib/resources/profile";

type Props = { event: VenueEvent; totals: EventTotals; onClose: () => void };

export default function CancelEventDialog({
  event,
  totals,
  onClose,
}: Props): ReactElement {
  const amount = formatMoney(totals.revenueCents, useProfile().venue.currency);
  const [isRefundAccepted, setIsRefundAccepted] = useState(false);
  const cancelMutation = useEndpointMutation(adminEventEndpoints.cancel, {
    successMessage: "The event was cancelled",
  });
  const hasRevenue = totals.revenueCents > 0;
  return (
    <ConfirmDialog
      title={`Cancel ${event.title}?`}
      message="Sales stop, every order is refunded and the ticket holders get an e-mail. This can't be undone."
      confirmLabel="Cancel event"
      cancelLabel="Keep event"
      isDestructive
      isConfirmDisabled={hasRevenue && !isRefundAccepted}
      onConfirm={() => cancelMutation.mutateAsync({ params: { id: event.id } })}
      onClose={onClose}
    >
      <IconRow
        icon="tag"
        variant="bodyStrong"
        text={`${formatCount(totals.ticketCount, "ticket")} in ${formatCount(totals.paidOrderCount, "order")}`}
      />
      {totals.checkedInCount > 0 && (
        <IconRow
          icon="user-check"
          variant="bodyStrong"
          text={`${totals.checkedInCount} already checked in`}
        />
      )}
      {hasRevenue && (
        <Checkbox
          label={`I understand that ${amount} will be refunded`}
          value={isRefundAccepted}
          onChange={setIsRefundAccepted}
        />
      )}
    </ConfirmDialog>
  );
}
