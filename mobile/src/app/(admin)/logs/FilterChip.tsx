import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import AppText from "@/src/components/AppText";
import Icon from "@/src/components/Icon";
import Touchable from "@/src/components/Touchable";
import { colors } from "@/src/constants/colors";
import { MIN_TARGET_SIZE, radii, spacing } from "@/src/constants/layout";

type Props = { label: string; onRemove: () => void };

export default function FilterChip({ label, onRemove }: Props): ReactElement {
  return (
    <Touchable
      role="button"
      aria-label={`Remove filter: ${label}`}
      onPress={onRemove}
      style={styles.chip}
    >
      <AppText variant="label" numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      <Icon name="x" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: "center",
    backgroundColor: colors.brandSoft,
    borderColor: colors.brandBright,
    borderRadius: radii.pill,
    borderWidth: 2,
    flexDirection: "row",
    gap: spacing.sm,
    maxWidth: "100%",
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.md,
  },
  label: { flexShrink: 1 },
});
