import type { GuestPass } from "@hotcue/core/api/guestPasses";
import { openURL } from "expo-linking";
import type { ReactElement } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import Button from "@/src/components/Button";
import Row from "@/src/components/Row";
import { spacing } from "@/src/constants/layout";
import {
  copyGuestPassLink,
  shareGuestPass,
} from "@/src/lib/resources/guestPasses";
import { useProfile } from "@/src/lib/resources/profile";

type Props = { pass: GuestPass; onRevoke: () => void };

export default function GuestPassActions({
  pass,
  onRevoke,
}: Props): ReactElement {
  const { venue } = useProfile();

  function getButtonProps(label: string): {
    label: string;
    accessibilityLabel: string;
    style: ViewStyle;
  } {
    return {
      label,
      accessibilityLabel: `${label} for ${pass.guestName}`,
      style: styles.button,
    };
  }

  return (
    <View style={styles.actions}>
      <Row style={styles.row}>
        <Button
          {...getButtonProps("Share link")}
          icon="share-2"
          variant="secondary"
          onPress={() => shareGuestPass(pass, venue.name)}
        />
        <Button
          {...getButtonProps("Revoke")}
          variant="dangerOutline"
          isOnlineOnly
          onPress={onRevoke}
        />
      </Row>
      <Row style={styles.row}>
        <Button
          {...getButtonProps("Copy link")}
          icon="copy"
          variant="link"
          onPress={() => copyGuestPassLink(pass)}
        />
        <Button
          {...getButtonProps("Open pass")}
          icon="external-link"
          variant="link"
          onPress={() => openURL(pass.url)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.lg },
  row: { alignItems: "stretch" },
  button: { flex: 1, paddingHorizontal: spacing.xs },
});
