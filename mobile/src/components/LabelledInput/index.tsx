import { use, type ReactElement, type Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import FieldFrame from "@/src/components/FieldFrame";
import { EnterKeyContext } from "@/src/components/LabelledInput/enterKeyContext";
import { colors } from "@/src/constants/colors";
import { inputStyles } from "@/src/constants/inputStyles";
import { spacing } from "@/src/constants/layout";

type Props = TextInputProps & {
  label: string;
  hint?: string;
  errorMessage?: string;
  ref?: Ref<TextInput>;
};

export default function LabelledInput({
  label,
  hint,
  errorMessage,
  ...inputProps
}: Props): ReactElement {
  const isInvalid = errorMessage !== undefined;
  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      <TextInput
        aria-label={label}
        aria-invalid={isInvalid}
        placeholderTextColor={colors.textSecondary}
        onSubmitEditing={use(EnterKeyContext)}
        {...inputProps}
        style={[
          inputStyles.box,
          inputStyles.text,
          inputProps.multiline && styles.multiline,
          isInvalid && inputStyles.invalid,
        ]}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: {
    lineHeight: 22,
    minHeight: 114,
    paddingVertical: spacing.md,
    verticalAlign: "top",
  },
});
