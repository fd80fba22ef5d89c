import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { pageGradient } from "@/src/constants/colors";
import { spacing } from "@/src/constants/layout";

type Props = {
  /** Centres a single message, for pages without navigation. */
  isCentered?: boolean;
  children: ReactNode;
};

export default function PageBackground({
  isCentered = false,
  children,
}: Props): ReactElement {
  return (
    <LinearGradient colors={pageGradient} style={styles.page}>
      {isCentered ? <View style={styles.centered}>{children}</View> : children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  centered: {
    margin: "auto",
    maxWidth: 440,
    padding: spacing.lg,
    width: "100%",
  },
});
