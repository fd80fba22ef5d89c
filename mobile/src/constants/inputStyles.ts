import { StyleSheet } from "react-native";
import { colors } from "@/src/constants/colors";
import { CONTROL_HEIGHT, radii, spacing } from "@/src/constants/layout";
import { typography } from "@/src/constants/typography";

export const inputStyles = StyleSheet.create({
  box: {
    backgroundColor: colors.surface,
    borderColor: colors.inputBorder,
    borderRadius: radii.md,
    borderStyle: "solid",
    borderWidth: 1,
    boxSizing: "border-box",
    minHeight: CONTROL_HEIGHT,
    minWidth: 0,
    paddingHorizontal: spacing.md,
  },
  picker: {
    alignItems: "center",
    flexDirection: "row",
    flexShrink: 1,
    width: "100%",
  },
  text: { ...typography.input, color: colors.text, fontFamily: "System" },
  invalid: { borderColor: colors.danger },
});
