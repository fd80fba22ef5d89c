import { Picker } from "@react-native-picker/picker";
import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import FieldFrame from "@/src/components/FieldFrame";
import { colors } from "@/src/constants/colors";
import { inputStyles } from "@/src/constants/inputStyles";
import { CONTROL_HEIGHT, radii, spacing } from "@/src/constants/layout";
import { useField, type FieldProps } from "@/src/lib/forms/useField";
import type { Option } from "@/src/lib/options";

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
  const selectedValue =
    options.find((option) => option.value === value)?.value ?? "";
  const hasEmptyOption = nullLabel !== undefined || selectedValue === "";
  const allOptions = hasEmptyOption
    ? [{ value: "", label: nullLabel ?? "Choose…" }, ...options]
    : options;
  return (
    <FieldFrame {...frame}>
      <View
        style={[
          inputStyles.box,
          styles.box,
          frame.errorMessage !== undefined && inputStyles.invalid,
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
