import { INACTIVE_MEMBERSHIP_MESSAGES } from "@hotcue/core/rules/membership";
import type { ReactElement } from "react";
import Card from "@/src/components/Card";
import IconRow from "@/src/components/IconRow";
import MembershipCard from "@/src/components/MembershipCard";
import Notice from "@/src/components/Notice";
import RotatingQrCode from "@/src/components/RotatingQrCode";
import Screen from "@/src/components/Screen";
import { useProfile } from "@/src/lib/resources/profile";
import { useMembershipStatus } from "@/src/lib/resources/useMembershipStatus";

export default function CardPage(): ReactElement {
  const { user, tier } = useProfile();
  const status = useMembershipStatus();
  const isActive = status === "active";
  return (
    <Screen>
      <MembershipCard>
        <Card>
          <RotatingQrCode kind="member" id={user.id} />
        </Card>
      </MembershipCard>
      {status === "pending" && (
        <Notice tone="info" message={INACTIVE_MEMBERSHIP_MESSAGES.pending} />
      )}
      {tier && tier.privileges.length > 0 && (
        <Card title={isActive ? "Your privileges" : "Privileges on hold"}>
          {tier.privileges.map((privilege, index) => (
            <IconRow
              key={index}
              icon={isActive ? "check-circle" : "pause-circle"}
              iconColor={isActive ? "success" : "textSecondary"}
              variant="body"
              text={privilege}
            />
          ))}
        </Card>
      )}
    </Screen>
  );
}
