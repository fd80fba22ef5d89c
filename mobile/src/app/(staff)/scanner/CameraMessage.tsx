import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import AppText from "@/src/components/AppText";
import Icon, { type IconName } from "@/src/components/Icon";
import { spacing } from "@/src/constants/layout";

type Props = {
  icon: IconName;
  title: string;
  message: string;
  children: ReactNode;
};

export default function CameraMessage({
  icon,
  title,
  message,
  children,
}: Props): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Icon name={icon} size={44} color="brandBright" />
      <AppText variant="cardTitle" color="textInverse" align="center">
        {title}
      </AppText>
      <View style={styles.column}>
        <AppText color="textInverse" align="center">
          {message}
        </AppText>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: "center",
    flexGrow: 1,
    gap: spacing.md,
    justifyContent: "center",
    padding: spacing.lg,
  },
  column: { gap: spacing.md, maxWidth: 300, width: "100%" },
});
