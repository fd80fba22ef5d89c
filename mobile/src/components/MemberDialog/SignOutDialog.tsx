import { adminUserEndpoints, type AdminUser } from "@hotcue/core/api/users";
import { formatUserName } from "@hotcue/core/labels";
import type { ReactElement } from "react";
import ConfirmDialog from "@/src/components/ConfirmDialog";
import { useEndpointMutation } from "@/src/lib/api/useEndpointMutation";

type Props = { member: AdminUser; onClose: () => void };

export default function SignOutDialog({
  member,
  onClose,
}: Props): ReactElement {
  const mutation = useEndpointMutation(adminUserEndpoints.signOutDevices, {
    successMessage: "Devices signed out",
  });
  return (
    <ConfirmDialog
      title={`Sign out the devices of ${formatUserName(member)}?`}
      message="Use this for a lost phone. The card and tickets on their devices stop working, and they get new codes when they sign in again."
      confirmLabel="Sign out devices"
      isDestructive
      onConfirm={() => mutation.mutateAsync({ params: { id: member.id } })}
      onClose={onClose}
    />
  );
}
