import type { ReactElement } from "react";
import DeleteAccountCard from "@/src/app/(member)/settings/DeleteAccountCard";
import NotificationsCard from "@/src/app/(member)/settings/NotificationsCard";
import SessionsCard from "@/src/app/(member)/settings/SessionsCard";
import Card from "@/src/components/Card";
import DisplayNameForm from "@/src/components/DisplayNameForm";
import DividedList from "@/src/components/DividedList";
import IconRow from "@/src/components/IconRow";
import ListRow from "@/src/components/ListRow";
import Screen from "@/src/components/Screen";
import { openPrivacyPolicy } from "@/src/lib/resources/privacyPolicy";
import { useProfile } from "@/src/lib/resources/profile";

export default function SettingsPage(): ReactElement {
  const { user, venue } = useProfile();
  return (
    <Screen title="Settings">
      <Card title="Profile">
        <IconRow icon="mail" text={user.email} />
        <DisplayNameForm key={user.displayName} />
      </Card>
      <NotificationsCard />
      <SessionsCard />
      <Card>
        <DividedList>
          <ListRow title={venue.name} subtitle={venue.address} />
          <ListRow
            title="Privacy policy"
            subtitle="What we store and why"
            onPress={openPrivacyPolicy}
          />
        </DividedList>
      </Card>
      <DeleteAccountCard />
    </Screen>
  );
}
