import type { ReactElement } from "react";
import AppText from "@/src/components/AppText";
import Button from "@/src/components/Button";
import ButtonRow from "@/src/components/ButtonRow";
import Card from "@/src/components/Card";
import { usePushRegistration } from "@/src/lib/resources/push";
import { useMembershipStatus } from "@/src/lib/resources/useMembershipStatus";
import { usePreferenceStore } from "@/src/stores/preferences";

function dismissPrompt(): void {
  usePreferenceStore.setState({ isNotificationPromptDismissed: true });
}

/** Explains notifications before the system prompt, once the user has a membership to be notified about. */
export default function NotificationPromptCard(): ReactElement | null {
  const { permission, requestPermission } = usePushRegistration();
  const { isNotificationPromptDismissed } = usePreferenceStore();
  const status = useMembershipStatus();
  if (
    permission !== "undetermined" ||
    isNotificationPromptDismissed ||
    status !== "active"
  )
    return null;
  return (
    <Card title="Get a heads-up" tone="info">
      <AppText>
        We can tell you when your guest arrives and before your session or event
        starts.
      </AppText>
      <ButtonRow>
        <Button label="Not now" variant="secondary" onPress={dismissPrompt} />
        <Button
          label="Notify me"
          icon="bell"
          onPress={() => requestPermission().then(dismissPrompt)}
        />
      </ButtonRow>
    </Card>
  );
}
