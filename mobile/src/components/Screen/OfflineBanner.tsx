import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import AppText from "@/src/components/AppText";
import Icon from "@/src/components/Icon";
import Row from "@/src/components/Row";
import { colors } from "@/src/constants/colors";
import { radii } from "@/src/constants/layout";
import { useIsOffline } from "@/src/stores/connectivity";

export default function OfflineBanner(): ReactElement | null {
  const isOffline = useIsOffline();
  // Screens behind the focused one stay mounted and would repeat the alert.
  const isFocused = useIsFocused();
  if (!isOffline || !isFocused) return null;
  return (
    <Row accessible role="alert" aria-live="polite" style={styles.banner}>
      <Icon name="wifi-off" color="textInverse" />
      <AppText variant="label" color="textInverse">
        Offline
      </AppText>
      <AppText variant="secondary" color="textInverse" style={styles.message}>
        Your card and tickets still work.
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    backgroundColor: colors.surfaceDark,
    borderRadius: radii.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  message: { flex: 1 },
});
