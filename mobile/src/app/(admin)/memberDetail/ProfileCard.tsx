import type { AdminUser } from "@hotcue/core/api/users";
import { USER_ROLE_LABELS, USER_STATUS_LABELS } from "@hotcue/core/labels";
import { formatDate } from "@hotcue/core/time/format";
import { getCalendarDate } from "@hotcue/core/time/venueTime";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import AppText from "@/src/components/AppText";
import Badge from "@/src/components/Badge";
import Button from "@/src/components/Button";
import Card from "@/src/components/Card";
import DividedList from "@/src/components/DividedList";
import MemberActionButtons from "@/src/components/MemberActionButtons";
import MemberDialog, {
  type MemberDialogState,
} from "@/src/components/MemberDialog";
import Row from "@/src/components/Row";
import { USER_STATUS_TONES } from "@/src/constants/statusTones";
import { formatExpiry } from "@/src/lib/resources/members";
import { useProfile } from "@/src/lib/resources/profile";

type Props = { member: AdminUser };

export default function ProfileCard({ member }: Props): ReactElement {
  const { timeZone } = useProfile().venue;
  const [dialogState, setDialogState] = useState<MemberDialogState>();
  const tone = USER_STATUS_TONES[member.status];
  const details = {
    "E-mail": member.email,
    Tier: member.tierName ?? "No tier",
    "Valid through": formatExpiry(member) ?? "—",
    Role: USER_ROLE_LABELS[member.role],
    Joined: formatDate(getCalendarDate(member.createdAt, timeZone), "withYear"),
  };
  return (
    <Card
      title="Membership"
      tone={tone}
      action={<Badge label={USER_STATUS_LABELS[member.status]} tone={tone} />}
    >
      <DividedList>
        {Object.entries(details).map(([label, value]) => (
          <Row key={label} gap="lg">
            <AppText variant="secondary">{label}</AppText>
            <AppText selectable align="right" style={styles.value}>
              {value}
            </AppText>
          </Row>
        ))}
      </DividedList>
      <Button
        label={member.tierId ? "Edit member" : "Assign a tier"}
        icon="edit"
        onPress={() => setDialogState({ action: "edit", member })}
      />
      <MemberActionButtons
        member={member}
        onSelect={(action) => setDialogState({ action, member })}
      />
      <Button
        label="Sign out devices"
        icon="log-out"
        variant="secondary"
        onPress={() => setDialogState({ action: "signOut", member })}
      />
      <MemberDialog state={dialogState} onChange={setDialogState} />
    </Card>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 } });
