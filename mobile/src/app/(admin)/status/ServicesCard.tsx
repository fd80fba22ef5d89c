import type { EndpointResponse } from "@hotcue/core/api/endpoint";
import type { ServiceStatus, statusEndpoints } from "@hotcue/core/api/status";
import { formatInstantPhrase } from "@hotcue/core/time/format";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/components/AppText";
import Badge from "@/src/components/Badge";
import Card from "@/src/components/Card";
import DividedList from "@/src/components/DividedList";
import ListRow from "@/src/components/ListRow";
import Notice from "@/src/components/Notice";
import QueryState from "@/src/components/QueryState";
import { spacing } from "@/src/constants/layout";
import { useVenueTime } from "@/src/lib/time/useVenueTime";

type ServiceState = ServiceStatus["state"];

const STATE_BADGES: Record<ServiceState, ComponentProps<typeof Badge>> = {
  connected: { label: "Answering", tone: "success" },
  failing: { label: "Not working", tone: "danger" },
  not_configured: { label: "Not set up", tone: "neutral" },
};

const REMEDIES = {
  failing: "Check that the service is running, then these server settings:",
  not_configured: "To turn this on, add these server settings and restart:",
};

/** The title of each service, and what each state means for the venue. */
const SERVICE_TEXTS: Record<
  ServiceStatus["name"],
  Record<"title" | ServiceState, string>
> = {
  mail: {
    title: "E-mail",
    connected: "Sign-in codes, receipts and notices",
    failing: "Sign-in codes and receipts can't be sent.",
    not_configured: "Nobody can get a sign-in code.",
  },
  payments: {
    title: "Card payments",
    connected: "Ticket sales and refunds",
    failing: "Nobody can pay for tickets, and refunds are held up.",
    not_configured: "Only free tickets are available.",
  },
  locks: {
    title: "Smart locks",
    connected: "Unlocking doors from the app",
    failing: "Doors won't open from the app. Staff need to let members in.",
    not_configured: "Doors don't open from the app.",
  },
  push: {
    title: "Push notifications",
    connected: "Reminders on members' phones",
    failing: "Reminders go by e-mail for now.",
    not_configured: "Reminders go by e-mail instead.",
  },
};

function renderService({
  name,
  state,
  settingNames,
  failureMessage,
}: ServiceStatus): ReactElement {
  const texts = SERVICE_TEXTS[name];
  return (
    <View
      key={name}
      role="group"
      aria-label={texts.title}
      style={styles.service}
    >
      <ListRow title={texts.title} subtitle={texts[state]}>
        <Badge {...STATE_BADGES[state]} />
      </ListRow>
      <Notice tone="danger" message={failureMessage} />
      {state !== "connected" && (
        <AppText variant="secondary" selectable>
          {`${REMEDIES[state]} `}
          <AppText variant="label">{settingNames.join(", ")}</AppText>
        </AppText>
      )}
    </View>
  );
}

type Props = {
  query: UseQueryResult<EndpointResponse<typeof statusEndpoints.listServices>>;
};

export default function ServicesCard({ query }: Props): ReactElement {
  const venueTime = useVenueTime();
  return (
    <Card
      title="Services"
      action={
        query.data && (
          <AppText variant="secondary">{`Checked ${formatInstantPhrase(query.data.checkedAt, venueTime)}`}</AppText>
        )
      }
    >
      <QueryState query={query} isInline>
        {({ items }) => <DividedList>{items.map(renderService)}</DividedList>}
      </QueryState>
    </Card>
  );
}

const styles = StyleSheet.create({ service: { gap: spacing.sm } });
