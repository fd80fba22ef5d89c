import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import AppText from "@/src/components/AppText";
import IconButton from "@/src/components/IconButton";
import Row from "@/src/components/Row";

type Props = {
  /** Completes the button labels: "quantity" gives "Decrease quantity" and "Increase quantity". */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  formatValue?: (value: number) => string;
  /** Reserves room for the widest value, so that the buttons do not move. */
  valueWidth?: number;
};

export default function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  onChange,
  formatValue = String,
  valueWidth = 32,
}: Props): ReactElement {
  return (
    <Row>
      <IconButton
        icon="minus"
        label={`Decrease ${label}`}
        color="textInverse"
        fill="action"
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <AppText
        variant="rowTitle"
        align="center"
        aria-live="polite"
        style={[styles.value, { minWidth: valueWidth }]}
      >
        {formatValue(value)}
      </AppText>
      <IconButton
        icon="plus"
        label={`Increase ${label}`}
        color="textInverse"
        fill="action"
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { fontVariant: ["tabular-nums"] },
});
