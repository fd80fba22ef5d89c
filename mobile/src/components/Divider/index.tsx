import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors } from "@/src/constants/colors";

export default function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  divider: { alignSelf: "stretch", backgroundColor: colors.border, height: 1 },
});
