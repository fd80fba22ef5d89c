import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";
import AppText from "@/src/components/AppText";
import Icon from "@/src/components/Icon";
import { colors } from "@/src/constants/colors";
import {
  MIN_TARGET_SIZE,
  PRESSED_OPACITY,
  radii,
  spacing,
} from "@/src/constants/layout";

type Props = { label: string; onRemove: () => void };

export default function FilterChip({ label, onRemove }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={`Remove filter: ${label}`}
      onPress={onRemove}
      style={({ pressed }) => [styles.chip, pressed && styles.pressed]}
    >
      <AppText variant="label" numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      <Icon name="x" size={16} />
    </Pressable>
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
  pressed: { opacity: PRESSED_OPACITY },
});
