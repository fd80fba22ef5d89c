import { INACTIVE_MEMBERSHIP_MESSAGES } from "@hotcue/core/rules/membership";
import type { ReactElement } from "react";
import LineupCard from "@/src/app/(member)/home/LineupCard";
import NextBookingCard from "@/src/app/(member)/home/NextBookingCard";
import NotificationPromptCard from "@/src/app/(member)/home/NotificationPromptCard";
import OpenDoorsCard from "@/src/app/(member)/home/OpenDoorsCard";
import PendingOrdersCard from "@/src/app/(member)/home/PendingOrdersCard";
import SetupPromptCard from "@/src/app/(member)/home/SetupPromptCard";
import TicketsButton from "@/src/app/(member)/home/TicketsButton";
import Button from "@/src/components/Button";
import Card from "@/src/components/Card";
import DisplayNameForm from "@/src/components/DisplayNameForm";
import EmptyState from "@/src/components/EmptyState";
import MembershipCard from "@/src/components/MembershipCard";
import Row from "@/src/components/Row";
import Screen from "@/src/components/Screen";
import { useAppNavigation } from "@/src/lib/ui/navigation";
import { useProfile } from "@/src/lib/resources/profile";
import { useMembershipStatus } from "@/src/lib/resources/useMembershipStatus";

export default function HomePage(): ReactElement {
  const { openScreen } = useAppNavigation();
  const { user } = useProfile();
  const status = useMembershipStatus();
  return (
    <Screen>
      <MembershipCard>
        <Row isWrapping>
          <Button
            label="Show card"
            icon="credit-card"
            variant="light"
            onPress={() => openScreen("Card")}
          />
          <TicketsButton />
        </Row>
      </MembershipCard>
      <SetupPromptCard />
      <PendingOrdersCard />
      {status === "pending" && (
        <EmptyState
          icon="user-plus"
          title={INACTIVE_MEMBERSHIP_MESSAGES.pending}
          message="Until then you can see the schedule and buy event tickets."
        />
      )}
      {user.displayName === "" && (
        <Card title="What should we call you?" tone="info">
          <DisplayNameForm />
        </Card>
      )}
      {status === "active" && <OpenDoorsCard />}
      <NextBookingCard />
      <LineupCard />
      <NotificationPromptCard />
    </Screen>
  );
}
