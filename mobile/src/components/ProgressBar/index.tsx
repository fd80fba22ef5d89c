import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors, type ColorName } from "@/src/constants/colors";
import { radii } from "@/src/constants/layout";

type Props = {
  /** Read by screen readers. */
  label: string;
  value: number;
  max: number;
  color?: ColorName;
};

export default function ProgressBar({
  label,
  value,
  max,
  color = "action",
}: Props): ReactElement {
  const percentage =
    max > 0 ? Math.round(Math.min(1, Math.max(0, value / max)) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View
        style={[
          styles.fill,
          { backgroundColor: colors[color], width: `${percentage}%` },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: "stretch",
    backgroundColor: colors.border,
    borderRadius: radii.pill,
    height: 6,
  },
  fill: { borderRadius: radii.pill, height: "100%" },
});
