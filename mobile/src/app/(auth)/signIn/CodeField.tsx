import { SIGN_IN_CODE_LENGTH } from "@hotcue/core/api/auth";
import { useState, type ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { StyleSheet, TextInput, View } from "react-native";
import AppText from "@/src/components/AppText";
import FieldFrame from "@/src/components/FieldFrame";
import Row from "@/src/components/Row";
import { colors } from "@/src/constants/colors";
import { inputStyles } from "@/src/constants/inputStyles";
import { radii } from "@/src/constants/layout";
import { useField, type FieldProps } from "@/src/lib/forms/useField";
import { extractSignInCode } from "@/src/lib/auth/signInCode";

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> & {
  onComplete: () => void;
};

/** Draws one box per digit under a single invisible input, so that autofill and paste work. */
export default function CodeField<Values extends FieldValues, Output>({
  onComplete,
  ...fieldProps
}: Props<Values, Output>): ReactElement {
  const {
    value = "",
    setValue,
    registerInput,
    frame,
  } = useField<string, Values, Output>(fieldProps);
  const [hasFocus, setHasFocus] = useState(false);

  function changeText(text: string): void {
    const code = extractSignInCode(text, value);
    setValue(code);
    if (code.length === SIGN_IN_CODE_LENGTH && code !== value) onComplete();
  }

  return (
    <FieldFrame errorMessage={frame.errorMessage}>
      <View>
        <Row aria-hidden>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                frame.errorMessage !== undefined && inputStyles.invalid,
                hasFocus &&
                  index === Math.min(value.length, SIGN_IN_CODE_LENGTH - 1) &&
                  styles.activeBox,
              ]}
            >
              <AppText variant="price" style={styles.digit}>
                {value[index]}
              </AppText>
            </View>
          ))}
        </Row>
        <TextInput
          ref={registerInput}
          aria-label={frame.label}
          value={value}
          onChangeText={changeText}
          onSubmitEditing={onComplete}
          onFocus={() => setHasFocus(true)}
          onBlur={() => setHasFocus(false)}
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          inputMode="numeric"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: "center",
    backgroundColor: colors.surfaceMuted,
    borderColor: colors.inputBorder,
    borderRadius: radii.sm,
    borderWidth: 1,
    flex: 1,
    justifyContent: "center",
    minHeight: 56,
  },
  activeBox: {
    borderColor: colors.action,
    boxShadow: `0 0 0 1px ${colors.action}`,
  },
  digit: { fontSize: 24, lineHeight: 30 },
  // iOS delivers no touches to a view with an opacity of 0.01 or less.
  input: { color: "transparent", fontSize: 16, opacity: 0.02 },
});
