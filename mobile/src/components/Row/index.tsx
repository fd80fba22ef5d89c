import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";
import { spacing } from "@/src/constants/layout";

type Props = ViewProps & {
  gap?: keyof typeof spacing;
  justify?: ViewStyle["justifyContent"];
  isWrapping?: boolean;
};

export default function Row({
  gap = "sm",
  justify,
  isWrapping,
  style,
  ...viewProps
}: Props): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        styles.row,
        { gap: spacing[gap], justifyContent: justify },
        isWrapping && styles.wrapping,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrapping: { flexWrap: "wrap", maxWidth: "100%" },
});
