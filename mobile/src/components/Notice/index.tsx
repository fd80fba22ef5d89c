import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import IconRow from "@/src/components/IconRow";
import { colors } from "@/src/constants/colors";
import { radii, spacing } from "@/src/constants/layout";

const APPEARANCES = {
  info: { icon: "info", iconColor: "action", fill: "actionSoft" },
  success: { icon: "check-circle", iconColor: "success", fill: "successSoft" },
  warning: { icon: "alert-triangle", iconColor: "price", fill: "warningSoft" },
  danger: { icon: "alert-circle", iconColor: "danger", fill: "dangerSoft" },
} as const;

type Props = {
  tone: keyof typeof APPEARANCES;
  message: string | null | undefined;
};

/** An inline message. Renders nothing without `message`. */
export default function Notice({ tone, message }: Props): ReactElement | null {
  if (!message) return null;
  const { icon, iconColor, fill } = APPEARANCES[tone];
  return (
    <View
      accessible
      role={tone === "danger" ? "alert" : "status"}
      style={[styles.notice, { backgroundColor: colors[fill] }]}
    >
      <IconRow
        icon={icon}
        iconColor={iconColor}
        variant="body"
        text={message}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radii.md, padding: spacing.md },
});
