import { authEndpoints } from "@hotcue/core/api/auth";
import { useState, type ReactElement } from "react";
import AppText from "@/src/components/AppText";
import Button from "@/src/components/Button";
import ButtonRow from "@/src/components/ButtonRow";
import Card from "@/src/components/Card";
import ConfirmDialog from "@/src/components/ConfirmDialog";
import { callEndpoint } from "@/src/lib/api/client";
import { refreshApiQueries } from "@/src/lib/api/queryClient";
import { useEndpointMutation } from "@/src/lib/api/useEndpointMutation";
import { endSession } from "@/src/lib/auth/session";
import { refreshTickets } from "@/src/lib/resources/tickets";

async function signOut(): Promise<void> {
  // The local session ends even when the request fails.
  await callEndpoint(authEndpoints.signOut, {}).catch(() => undefined);
  await endSession();
}

export default function SessionsCard(): ReactElement {
  const [openDialog, setOpenDialog] = useState<"thisDevice" | "otherDevices">();
  const signOutOthersMutation = useEndpointMutation(
    authEndpoints.signOutOtherDevices,
    {
      successMessage: "Your other devices are signed out",
      // Stores the secrets that the server has replaced.
      onSuccess: () => Promise.all([refreshApiQueries(), refreshTickets()]),
    },
  );

  return (
    <Card title="Devices">
      <AppText variant="secondary">
        Lost a phone? Signing out your other devices also stops the card and
        tickets on them.
      </AppText>
      <ButtonRow>
        <Button
          label="Sign out other devices"
          icon="smartphone"
          variant="secondary"
          isOnlineOnly
          onPress={() => setOpenDialog("otherDevices")}
        />
        <Button
          label="Sign out"
          icon="log-out"
          variant="dangerOutline"
          onPress={() => setOpenDialog("thisDevice")}
        />
      </ButtonRow>
      {openDialog === "otherDevices" && (
        <ConfirmDialog
          title="Sign out other devices?"
          message="Your card and tickets get new codes, so they stop working everywhere but here."
          confirmLabel="Sign them out"
          isDestructive
          onConfirm={() => signOutOthersMutation.mutateAsync({})}
          onClose={() => setOpenDialog(undefined)}
        />
      )}
      {openDialog === "thisDevice" && (
        <ConfirmDialog
          title="Sign out?"
          message="Your card and tickets leave this device until you sign in again."
          confirmLabel="Sign out"
          isDestructive
          onConfirm={signOut}
          onClose={() => setOpenDialog(undefined)}
        />
      )}
    </Card>
  );
}
