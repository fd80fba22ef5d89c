import { adminUserEndpoints, type UserDoor } from "@hotcue/core/api/users";
import { MINUTE_MS } from "@hotcue/core/time/units";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/components/AppText";
import Badge from "@/src/components/Badge";
import Card from "@/src/components/Card";
import DividedList from "@/src/components/DividedList";
import EmptyState from "@/src/components/EmptyState";
import Icon from "@/src/components/Icon";
import ListRow from "@/src/components/ListRow";
import QueryState from "@/src/components/QueryState";
import Row from "@/src/components/Row";
import { spacing } from "@/src/constants/layout";
import { useEndpointQuery } from "@/src/lib/api/useEndpointQuery";

type Condition = UserDoor["conditions"][number];

const CONDITION_LABELS: Record<Condition["name"], string> = {
  enabled: "Enabled",
  membership: "Active",
  tier: "Tier",
  hours: "Hours",
  booking: "Booking",
};

function renderCondition({ name, failureReason }: Condition): ReactElement {
  const isMet = failureReason === null;
  const label = CONDITION_LABELS[name];
  return (
    <Row
      key={name}
      gap="xs"
      accessible
      role="img"
      aria-label={`${label}: ${isMet ? "passes" : "fails"}`}
    >
      <Icon
        name={isMet ? "check-circle" : "x-circle"}
        size={14}
        color={isMet ? "success" : "danger"}
      />
      <AppText variant="secondary" color={isMet ? "text" : "danger"}>
        {label}
      </AppText>
    </Row>
  );
}

function renderDoor({
  id,
  name,
  reason,
  isAllowed,
  conditions,
}: UserDoor): ReactElement {
  return (
    <View key={id} role="group" aria-label={name} style={styles.door}>
      <ListRow title={name} subtitle={`They see “${reason}”`}>
        <Badge
          label={isAllowed ? "Can unlock" : "No access"}
          tone={isAllowed ? "success" : "neutral"}
        />
      </ListRow>
      <Row isWrapping>{conditions.map(renderCondition)}</Row>
    </View>
  );
}

type Props = { userId: string };

export default function DoorConditionsCard({ userId }: Props): ReactElement {
  const query = useEndpointQuery(
    adminUserEndpoints.listDoors,
    { params: { id: userId } },
    { refetchInterval: MINUTE_MS },
  );
  return (
    <Card title="Doors right now">
      <QueryState query={query} isInline>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="key"
              title="No doors yet"
              message="Add one under Doors and locks."
              isInline
            />
          ) : (
            <DividedList>{items.map(renderDoor)}</DividedList>
          )
        }
      </QueryState>
    </Card>
  );
}

const styles = StyleSheet.create({
  door: { gap: spacing.xs },
});
