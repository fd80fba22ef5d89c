import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";
import AppText from "@/src/components/AppText";
import Icon, { type IconName } from "@/src/components/Icon";
import { colors } from "@/src/constants/colors";
import { MIN_TARGET_SIZE, radii, spacing } from "@/src/constants/layout";

type Props = {
  title: string;
  icon: IconName;
  isActive?: boolean;
  /** Set for an item that shows and hides other items. */
  isExpanded?: boolean;
  onPress: () => void;
};

export default function DrawerItem({
  title,
  icon,
  isActive,
  isExpanded,
  onPress,
}: Props): ReactElement {
  const color = isActive ? "textInverse" : "text";
  return (
    <Pressable
      role="button"
      aria-current={isActive ? "page" : undefined}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={({ pressed, hovered }) => [
        styles.item,
        (pressed || hovered) && styles.highlighted,
        isActive && styles.active,
      ]}
    >
      <Icon name={icon} size={20} color={color} />
      <AppText variant="label" color={color} style={styles.title}>
        {title}
      </AppText>
      {isExpanded !== undefined && (
        <Icon
          name={isExpanded ? "chevron-up" : "chevron-down"}
          color="textSecondary"
        />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  item: {
    alignItems: "center",
    borderRadius: radii.md,
    flexDirection: "row",
    gap: spacing.md,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.md,
  },
  highlighted: { backgroundColor: colors.actionSoft },
  active: { backgroundColor: colors.action },
  title: { flex: 1, fontSize: 15 },
});
