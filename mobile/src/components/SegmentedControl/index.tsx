import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/components/AppText";
import Touchable from "@/src/components/Touchable";
import { colors } from "@/src/constants/colors";
import { MIN_TARGET_SIZE, radii, spacing } from "@/src/constants/layout";
import type { Option } from "@/src/lib/ui/options";

type Props<Value> = {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
};

export default function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="label"
              align="center"
              color={isSelected ? "textInverse" : "text"}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.md,
    borderWidth: 1,
    flexDirection: "row",
    padding: 3,
  },
  segment: {
    borderRadius: radii.sm,
    flex: 1,
    justifyContent: "center",
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.xs,
  },
  selected: { backgroundColor: colors.action },
});
