import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/components/AppText";

type Props = {
  label?: string;
  hint?: string;
  errorMessage?: string;
  children: ReactNode;
};

/** The label above an input, and its error or hint below. */
export default function FieldFrame({
  label,
  hint,
  errorMessage,
  children,
}: Props): ReactElement {
  return (
    <View style={styles.frame}>
      {label !== undefined && <AppText variant="label">{label}</AppText>}
      {children}
      {errorMessage === undefined ? (
        hint !== undefined && <AppText variant="secondary">{hint}</AppText>
      ) : (
        <AppText variant="label" color="danger" role="alert">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: 6 } });
