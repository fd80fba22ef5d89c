import type { AdminUser } from "@hotcue/core/api/users";
import type { ReactElement } from "react";
import MemberFormModal from "@/src/components/MemberDialog/MemberFormModal";
import RenewalModal from "@/src/components/MemberDialog/RenewalModal";
import SignOutDialog from "@/src/components/MemberDialog/SignOutDialog";
import SuspensionDialog from "@/src/components/MemberDialog/SuspensionDialog";
import type { MemberAction } from "@/src/components/MemberActionButtons";

/** `member` is the record as it was when the dialog opened. */
export type MemberDialogState =
  | { action: MemberAction | "edit" | "signOut"; member: AdminUser }
  | { action: "add" }
  | undefined;

type Props = {
  state: MemberDialogState;
  onChange: (state: MemberDialogState) => void;
};

/** The dialog of one admin action on a member. */
export default function MemberDialog({
  state,
  onChange,
}: Props): ReactElement | null {
  if (!state) return null;
  const closeDialog = (): void => onChange(undefined);
  if (state.action === "add") return <MemberFormModal onClose={closeDialog} />;

  const props = { member: state.member, onClose: closeDialog };
  switch (state.action) {
    case "edit":
      return (
        <MemberFormModal
          {...props}
          onSelectAction={(action) => onChange({ ...state, action })}
        />
      );
    case "renew":
      return <RenewalModal {...props} />;
    case "toggleSuspension":
      return <SuspensionDialog {...props} />;
    case "signOut":
      return <SignOutDialog {...props} />;
  }
}
