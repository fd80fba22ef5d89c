import type { GuestPassAllowance } from "@hotcue/core/api/guestPasses";
import { validateAllowance } from "@hotcue/core/rules/guestPasses";
import { validateActiveMembership } from "@hotcue/core/rules/membership";
import type { UseQueryResult } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import InviteModal from "@/src/app/(member)/guests/InviteModal";
import AppText from "@/src/components/AppText";
import Button from "@/src/components/Button";
import Dialog from "@/src/components/Dialog";
import { useProfile } from "@/src/lib/resources/profile";
import { useVenueTime } from "@/src/lib/time/useVenueTime";

type Props = { allowanceQuery: UseQueryResult<GuestPassAllowance> };

type OpenDialog = { type: "form" } | { type: "limit"; message: string };

export default function InviteButton({ allowanceQuery }: Props): ReactElement {
  const membershipRefusal = validateActiveMembership(
    useProfile().user,
    useVenueTime(),
  );
  const [dialog, setDialog] = useState<OpenDialog>();

  async function startInvite(): Promise<void> {
    // The cached allowance can predate a new month or a new tier, so a refusal is confirmed with the server.
    const isAtLimit =
      allowanceQuery.data && validateAllowance(allowanceQuery.data);
    const { data: allowance } = isAtLimit
      ? await allowanceQuery.refetch()
      : allowanceQuery;
    const refusal = allowance && validateAllowance(allowance);
    setDialog(
      refusal ? { type: "limit", message: refusal.message } : { type: "form" },
    );
  }

  function closeDialog(): void {
    setDialog(undefined);
  }

  return (
    <>
      <Button
        label="Invite"
        icon="user-plus"
        isOnlineOnly
        blockedReason={membershipRefusal?.message}
        onPress={startInvite}
      />
      {dialog?.type === "form" && <InviteModal onClose={closeDialog} />}
      {dialog?.type === "limit" && (
        <Dialog
          title="No passes left"
          onClose={closeDialog}
          footer={<Button label="OK" onPress={closeDialog} />}
        >
          <AppText>{dialog.message}</AppText>
        </Dialog>
      )}
    </>
  );
}
