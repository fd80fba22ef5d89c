import type { AdminUser } from "@hotcue/core/api/users";
import type { ReactElement } from "react";
import Button from "@/src/components/Button";
import ButtonRow from "@/src/components/ButtonRow";

export type MemberAction = "renew" | "toggleSuspension";

type Props = {
  member: AdminUser;
  blockedReason?: string | null;
  onSelect: (action: MemberAction) => void;
};

export default function MemberActionButtons({
  member,
  blockedReason,
  onSelect,
}: Props): ReactElement {
  const isSuspended = member.status === "suspended";
  const isRenewable =
    member.tierId !== null &&
    (member.expiresAt !== null || member.status === "expired");
  return (
    <ButtonRow>
      {isRenewable && (
        <Button
          label="Renew"
          icon="refresh-cw"
          variant="secondary"
          blockedReason={blockedReason}
          onPress={() => onSelect("renew")}
        />
      )}
      <Button
        label={isSuspended ? "Reinstate" : "Suspend"}
        icon={isSuspended ? "user-check" : "slash"}
        variant={isSuspended ? "secondary" : "dangerOutline"}
        blockedReason={blockedReason}
        onPress={() => onSelect("toggleSuspension")}
      />
    </ButtonRow>
  );
}
