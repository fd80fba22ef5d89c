import { meEndpoints } from "@hotcue/core/api/me";
import { NOTIFICATION_KINDS, type NotificationKind } from "@hotcue/core/model";
import { MEMBERSHIP_NOTICE_DAYS } from "@hotcue/core/rules/reminders";
import { openSettings } from "expo-linking";
import type { ReactElement } from "react";
import SwitchRow from "@/src/app/(member)/settings/SwitchRow";
import AppText from "@/src/components/AppText";
import Button from "@/src/components/Button";
import Card from "@/src/components/Card";
import DividedList from "@/src/components/DividedList";
import { getErrorMessage } from "@/src/lib/api/errors";
import { refreshApiQueries } from "@/src/lib/api/queryClient";
import { useEndpointMutation } from "@/src/lib/api/useEndpointMutation";
import { useProfile } from "@/src/lib/resources/profile";
import { usePushRegistration } from "@/src/lib/resources/push";
import { showToast } from "@/src/lib/ui/toast";
import { useIsOffline } from "@/src/stores/connectivity";

const TOGGLE_TEXTS: Record<NotificationKind, { label: string; hint: string }> =
  {
    bookingReminder: {
      label: "Booking reminder",
      hint: "An hour before your session",
    },
    guestArrived: {
      label: "Guest arrived",
      hint: "When staff check your guest in",
    },
    eventToday: {
      label: "Event today",
      hint: "When you have a ticket for that day",
    },
    membershipEnding: {
      label: "Membership ending",
      hint: `${MEMBERSHIP_NOTICE_DAYS} days before its last day`,
    },
  };

function NotificationToggle({
  kind,
}: {
  kind: NotificationKind;
}): ReactElement {
  const { notificationSettings } = useProfile().user;
  const isOffline = useIsOffline();
  // Stays pending until the profile is refetched, so that the switch does not move back in between.
  const { mutate, isPending, variables } = useEndpointMutation(
    meEndpoints.update,
    { onSuccess: refreshApiQueries },
  );
  const pendingValue = isPending
    ? variables.body.notificationSettings?.[kind]
    : undefined;
  return (
    <SwitchRow
      {...TOGGLE_TEXTS[kind]}
      value={pendingValue ?? notificationSettings[kind]}
      isDisabled={isOffline}
      onChange={(isEnabled) =>
        mutate(
          { body: { notificationSettings: { [kind]: isEnabled } } },
          { onError: (error) => showToast(getErrorMessage(error), "danger") },
        )
      }
    />
  );
}

export default function NotificationsCard(): ReactElement {
  const { permission, requestPermission } = usePushRegistration();
  const isOffline = useIsOffline();
  return (
    <Card title="Notifications">
      <AppText variant="secondary">
        {isOffline
          ? "You can change these when you're back online."
          : "These come by e-mail unless the phone app is allowed to notify you."}
      </AppText>
      <DividedList>
        {NOTIFICATION_KINDS.map((kind) => (
          <NotificationToggle key={kind} kind={kind} />
        ))}
      </DividedList>
      {permission && permission !== "granted" && (
        <Button
          label="Allow notifications on this phone"
          icon="bell"
          variant="secondary"
          onPress={permission === "denied" ? openSettings : requestPermission}
        />
      )}
    </Card>
  );
}
