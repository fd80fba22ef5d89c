import type { AdminUser } from "@hotcue/core/api/users";
import { formatUserName, USER_ROLE_LABELS } from "@hotcue/core/labels";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import AppText from "@/src/components/AppText";
import Badge from "@/src/components/Badge";
import Icon from "@/src/components/Icon";
import Touchable from "@/src/components/Touchable";
import { MIN_TARGET_SIZE, spacing } from "@/src/constants/layout";
import { useAppNavigation } from "@/src/lib/ui/navigation";

type Props = { member: AdminUser };

export default function MemberLink({ member }: Props): ReactElement {
  const { openScreen } = useAppNavigation();
  return (
    <Touchable
      role="button"
      aria-label={`Open ${formatUserName(member)}`}
      onPress={() => openScreen("AdminMemberDetail", { userId: member.id })}
      style={styles.link}
    >
      <AppText
        variant="bodyStrong"
        color={member.displayName ? "text" : "textSecondary"}
        style={styles.name}
      >
        {member.displayName || "No name yet"}
      </AppText>
      {member.role !== "member" && (
        <Badge label={USER_ROLE_LABELS[member.role]} tone="purple" />
      )}
      <Icon name="chevron-right" size={16} color="action" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin extends the touch target over the cell's padding.
  link: {
    alignItems: "center",
    flexDirection: "row",
    gap: spacing.xs,
    marginVertical: -spacing.sm,
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: spacing.sm,
  },
  name: { flexShrink: 1 },
});
