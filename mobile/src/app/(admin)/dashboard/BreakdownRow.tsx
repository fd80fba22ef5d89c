import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/components/AppText";
import ProgressBar from "@/src/components/ProgressBar";
import Row from "@/src/components/Row";
import { spacing } from "@/src/constants/layout";

type Props = ComponentProps<typeof ProgressBar> & { valueText: string };

/** One part of a chart's total. Its bar has the colour of its series, so it is also the legend. */
export default function BreakdownRow({
  valueText,
  ...barProps
}: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Row>
        <AppText variant="label" style={styles.label}>
          {barProps.label}
        </AppText>
        <AppText variant="secondary">{valueText}</AppText>
      </Row>
      <ProgressBar {...barProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
  label: { flex: 1 },
});
