import {
  guestPassEndpoints,
  type GuestPass,
} from "@hotcue/core/api/guestPasses";
import { useState, type ReactElement } from "react";
import AllowanceCard from "@/src/app/(member)/guests/AllowanceCard";
import GuestPassCard from "@/src/app/(member)/guests/GuestPassCard";
import InviteButton from "@/src/app/(member)/guests/InviteButton";
import ConfirmDialog from "@/src/components/ConfirmDialog";
import EmptyState from "@/src/components/EmptyState";
import PagedList from "@/src/components/PagedList";
import Screen from "@/src/components/Screen";
import { useInfiniteEndpointQuery } from "@/src/lib/api/paging";
import { useEndpointMutation } from "@/src/lib/api/useEndpointMutation";
import { useGuestPassAllowance } from "@/src/lib/resources/guestPasses";

export default function GuestsPage(): ReactElement {
  const passesQuery = useInfiniteEndpointQuery(guestPassEndpoints.list, {
    query: {},
  });
  const allowanceQuery = useGuestPassAllowance();
  const revokeMutation = useEndpointMutation(guestPassEndpoints.revoke, {
    successMessage: "Pass revoked",
  });
  const [passToRevoke, setPassToRevoke] = useState<GuestPass>();

  return (
    <Screen
      title="Guests"
      isScrollable={false}
      footer={<InviteButton allowanceQuery={allowanceQuery} />}
    >
      <PagedList
        query={passesQuery}
        header={
          allowanceQuery.data && (
            <AllowanceCard allowance={allowanceQuery.data} />
          )
        }
        renderItem={(pass) => (
          <GuestPassCard pass={pass} onRevoke={() => setPassToRevoke(pass)} />
        )}
        empty={
          <EmptyState
            icon="users"
            title="No guest passes yet."
            message="Invite a friend and send them the link. They show its QR code at the door, with no app needed."
          />
        }
      />
      {passToRevoke && (
        <ConfirmDialog
          title="Revoke this pass?"
          message={`${passToRevoke.guestName} won't get in with it, and this can't be undone. The pass still counts toward your monthly limit.`}
          confirmLabel="Revoke pass"
          cancelLabel="Keep pass"
          isDestructive
          onConfirm={() =>
            revokeMutation.mutateAsync({ params: { id: passToRevoke.id } })
          }
          onClose={() => setPassToRevoke(undefined)}
        />
      )}
    </Screen>
  );
}
