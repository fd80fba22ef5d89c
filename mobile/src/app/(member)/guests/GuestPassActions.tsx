import type { GuestPass } from "@hotcue/core/api/guestPasses";
import { openURL } from "expo-linking";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Button from "@/src/components/Button";
import ButtonRow from "@/src/components/ButtonRow";
import { spacing } from "@/src/constants/layout";
import { copyGuestPassLink, shareGuestPass } from "@/src/lib/guestPasses";
import { useProfile } from "@/src/lib/profile";

type Props = { pass: GuestPass; onRevoke: () => void };

export default function GuestPassActions({
  pass,
  onRevoke,
}: Props): ReactElement {
  const { venue } = useProfile();

  function createLabels(label: string): {
    label: string;
    accessibilityLabel: string;
  } {
    return { label, accessibilityLabel: `${label} for ${pass.guestName}` };
  }

  return (
    <View style={styles.actions}>
      <ButtonRow>
        <Button
          {...createLabels("Share link")}
          icon="share-2"
          variant="secondary"
          onPress={() => shareGuestPass(pass, venue.name)}
        />
        <Button
          {...createLabels("Revoke")}
          variant="dangerOutline"
          isOnlineOnly
          onPress={onRevoke}
        />
      </ButtonRow>
      <ButtonRow>
        <Button
          {...createLabels("Copy link")}
          icon="copy"
          variant="link"
          onPress={() => copyGuestPassLink(pass)}
        />
        <Button
          {...createLabels("Open pass")}
          icon="external-link"
          variant="link"
          onPress={() => openURL(pass.url)}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.lg } });
