import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { colors } from "@/src/constants/colors";
import { spacing } from "@/src/constants/layout";

export default function LoadingState(): ReactElement {
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={colors.purple}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: spacing.xl } });
