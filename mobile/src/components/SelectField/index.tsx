import { Picker } from "@react-native-picker/picker";
import { useState, type ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { Platform, StyleSheet, View } from "react-native";
import FieldFrame from "@/src/components/FieldFrame";
import PickerButton from "@/src/components/PickerButton";
import { colors } from "@/src/constants/colors";
import { inputStyles } from "@/src/constants/inputStyles";
import { CONTROL_HEIGHT, radii, spacing } from "@/src/constants/layout";
import { useField, type FieldProps } from "@/src/lib/forms/useField";
import type { Option } from "@/src/lib/ui/options";

/** The iOS picker is a wheel. It starts collapsed, because a swipe that is meant to scroll the form would change its value. */
const IS_WHEEL = Platform.OS === "ios";

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> & {
  options: readonly Option[];
  /** Adds a first option with this label, which stores null. */
  nullLabel?: string;
};

export default function SelectField<Values extends FieldValues, Output>({
  options,
  nullLabel,
  ...fieldProps
}: Props<Values, Output>): ReactElement {
  const { value, setValue, frame } = useField<string | null, Values, Output>(
    fieldProps,
  );
  const [isPickerVisible, setIsPickerVisible] = useState(!IS_WHEEL);
  const selectedOption = options.find((option) => option.value === value);
  const selectedValue = selectedOption?.value ?? "";
  const hasEmptyOption = nullLabel !== undefined || selectedValue === "";
  const allOptions = hasEmptyOption
    ? [{ value: "", label: nullLabel ?? "Choose…" }, ...options]
    : options;
  const isInvalid = frame.errorMessage !== undefined;
  return (
    <FieldFrame {...frame}>
      {IS_WHEEL && (
        <PickerButton
          label={frame.label}
          valueText={selectedOption?.label ?? nullLabel}
          icon={isPickerVisible ? "chevron-up" : "chevron-down"}
          isInvalid={isInvalid}
          onPress={() => setIsPickerVisible(!isPickerVisible)}
        />
      )}
      {isPickerVisible && (
        <View
          style={[
            inputStyles.box,
            styles.box,
            isInvalid && inputStyles.invalid,
          ]}
        >
          <Picker
            accessibilityLabel={frame.label}
            mode="dropdown"
            selectedValue={selectedValue}
            onValueChange={(nextValue) => setValue(nextValue || null)}
            style={[inputStyles.text, styles.picker]}
            itemStyle={[inputStyles.text, styles.wheel]}
          >
            {allOptions.map((option) => (
              <Picker.Item key={option.value} {...option} />
            ))}
          </Picker>
        </View>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { paddingLeft: 0, paddingRight: spacing.sm },
  picker: {
    backgroundColor: colors.surface,
    borderRadius: radii.md,
    borderWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    paddingLeft: spacing.sm,
  },
  wheel: { height: 132 },
});
