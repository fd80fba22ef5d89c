import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/components/AppText";
import Row from "@/src/components/Row";
import { colors, tones, type Tone } from "@/src/constants/colors";
import { radii, spacing } from "@/src/constants/layout";

type Props = { label: string; tone: Tone };

export default function Badge({ label, tone }: Props): ReactElement {
  const { fill, text } = tones[tone];
  // The row keeps the pill at its content width inside a column.
  return (
    <Row>
      <View style={[styles.pill, { backgroundColor: colors[fill] }]}>
        <AppText variant="badge" color={text} numberOfLines={1}>
          {label}
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    borderRadius: radii.pill,
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
  },
});
