import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/components/AppText";
import Icon from "@/src/components/Icon";
import Touchable from "@/src/components/Touchable";
import { colors } from "@/src/constants/colors";
import { MIN_TARGET_SIZE } from "@/src/constants/layout";

type Props = {
  label: string;
  /** Replaces `label` for screen readers, to tell repeated checkboxes apart. */
  accessibilityLabel?: string;
  value: boolean;
  onChange: (value: boolean) => void;
};

export default function Checkbox({
  label,
  accessibilityLabel = label,
  value,
  onChange,
}: Props): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={accessibilityLabel}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={[styles.box, value && styles.checkedBox]}>
        {value && <Icon name="check" size={16} color="textInverse" />}
      </View>
      <AppText style={styles.label}>{label}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: "center",
    flexDirection: "row",
    flexShrink: 1,
    gap: 10,
    minHeight: MIN_TARGET_SIZE,
  },
  box: {
    alignItems: "center",
    borderColor: colors.textSecondary,
    borderRadius: 6,
    borderWidth: 2,
    height: 22,
    justifyContent: "center",
    width: 22,
  },
  checkedBox: { backgroundColor: colors.action, borderColor: colors.action },
  label: { flexShrink: 1 },
});
