import type { ReactElement } from "react";
import { Keyboard, StyleSheet } from "react-native";
import AppText from "@/src/components/AppText";
import Icon, { type IconName } from "@/src/components/Icon";
import Touchable from "@/src/components/Touchable";
import { inputStyles } from "@/src/constants/inputStyles";

type Props = {
  /** Read by screen readers. */
  label: string;
  /** Undefined while nothing is selected. */
  valueText: string | undefined;
  icon: IconName;
  isInvalid: boolean | undefined;
  onPress: () => void;
};

/** Looks like an input, and opens a native picker. */
export default function PickerButton({
  label,
  valueText,
  icon,
  isInvalid,
  onPress,
}: Props): ReactElement {
  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable
      role="button"
      aria-label={label}
      aria-valuetext={valueText}
      onPress={openPicker}
      style={[
        inputStyles.box,
        inputStyles.picker,
        isInvalid && inputStyles.invalid,
      ]}
    >
      <AppText
        variant="input"
        color={valueText ? "text" : "textSecondary"}
        style={styles.value}
      >
        {valueText ?? "Choose…"}
      </AppText>
      <Icon name={icon} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 } });
