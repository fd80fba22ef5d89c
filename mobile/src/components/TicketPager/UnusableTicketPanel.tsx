import type { Ticket } from "@hotcue/core/api/tickets";
import type { VenueTime } from "@hotcue/core/model";
import { formatInstantPhrase } from "@hotcue/core/time/format";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/components/AppText";
import Icon from "@/src/components/Icon";
import { spacing } from "@/src/constants/layout";

const STATE_ICONS = {
  used: "check-circle",
  refunded: "rotate-ccw",
  valid: "clock",
} as const;

type Props = { ticket: Ticket; venueTime: VenueTime };

function describeTicket(
  { state, usedAt, event }: Ticket,
  venueTime: VenueTime,
): string {
  if (event.cancelledAt !== null)
    return "This event was cancelled. Any payment goes back to the buyer.";
  if (state === "refunded")
    return "This ticket was refunded and no longer works.";
  return usedAt === null
    ? "This event has ended."
    : `Checked in ${formatInstantPhrase(usedAt, venueTime)}`;
}

export default function UnusableTicketPanel({
  ticket,
  venueTime,
}: Props): ReactElement {
  return (
    <View role="status" style={styles.panel}>
      <Icon name={STATE_ICONS[ticket.state]} size={56} color="textSecondary" />
      <AppText variant="rowTitle" color="textSecondary" align="center">
        {describeTicket(ticket, venueTime)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: "center", gap: spacing.lg, padding: spacing.xxl },
});
