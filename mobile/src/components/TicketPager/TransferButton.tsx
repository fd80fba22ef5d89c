import { ticketEndpoints, type Ticket } from "@hotcue/core/api/tickets";
import { validateTicketTransfer } from "@hotcue/core/rules/tickets";
import { useState, type ReactElement } from "react";
import Button from "@/src/components/Button";
import TransferDialog from "@/src/components/TicketPager/TransferDialog";
import { useZodForm } from "@/src/lib/forms/useZodForm";
import { useMembershipStatus } from "@/src/lib/resources/useMembershipStatus";
import { useVenueTime } from "@/src/lib/time/useVenueTime";

type Props = { ticket: Ticket };

export default function TransferButton({ ticket }: Props): ReactElement {
  const refusal = validateTicketTransfer(
    ticket,
    useMembershipStatus(),
    useVenueTime().now,
  );
  const [isOpen, setIsOpen] = useState(false);
  // The form outlives the dialog, so that closing the dialog keeps the typed address.
  const form = useZodForm(ticketEndpoints.transfer.body, { email: "" });
  return (
    <>
      <Button
        label="Send to a friend"
        icon="send"
        variant="secondary"
        blockedReason={refusal?.message}
        isOnlineOnly
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TransferDialog
          ticket={ticket}
          form={form}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
