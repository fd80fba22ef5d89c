import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/components/AppText";
import Card from "@/src/components/Card";
import Icon, { type IconName } from "@/src/components/Icon";
import { colors } from "@/src/constants/colors";
import { radii, spacing } from "@/src/constants/layout";

type Props = {
  icon: IconName;
  title: string;
  message?: string;
  /** Omits the surrounding card, for use inside a card or dialog. */
  isInline?: boolean;
  /** The next action. */
  children?: ReactNode;
};

export default function EmptyState({
  icon,
  title,
  message,
  isInline = false,
  children,
}: Props): ReactElement {
  const content = (
    <View style={styles.content}>
      <View style={styles.iconDisc}>
        <Icon name={icon} size={26} color="price" />
      </View>
      <View style={styles.text}>
        <AppText variant="cardTitle" align="center">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="secondary" align="center">
            {message}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
  return isInline ? content : <Card>{content}</Card>;
}

const styles = StyleSheet.create({
  content: {
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
  },
  iconDisc: {
    backgroundColor: colors.brandSoft,
    borderRadius: radii.pill,
    padding: spacing.lg,
  },
  text: { gap: spacing.xs, maxWidth: 400, width: "100%" },
});
