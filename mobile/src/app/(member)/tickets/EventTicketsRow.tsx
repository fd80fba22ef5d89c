import type { Ticket } from "@hotcue/core/api/tickets";
import { formatCount } from "@hotcue/core/labels";
import { isTicketUsable } from "@hotcue/core/rules/tickets";
import { formatDateTime } from "@hotcue/core/time/format";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/components/AppText";
import EventArtwork from "@/src/components/EventArtwork";
import Row from "@/src/components/Row";
import TicketBadge from "@/src/components/TicketBadge";
import Touchable from "@/src/components/Touchable";
import { radii } from "@/src/constants/layout";
import { useAppNavigation } from "@/src/lib/ui/navigation";
import { useVenueTime } from "@/src/lib/time/useVenueTime";

type Props = {
  /** Represents its event: a usable ticket, if the event has one. */
  ticket: Ticket;
  ticketCount: number;
};

export default function EventTicketsRow({
  ticket,
  ticketCount,
}: Props): ReactElement {
  const { openScreen } = useAppNavigation();
  const { now, timeZone } = useVenueTime();
  const { event } = ticket;
  const isUsable = isTicketUsable(ticket, now);
  return (
    <Touchable
      role="button"
      onPress={() => openScreen("Tickets", { eventId: event.id })}
    >
      <Row gap="md">
        <EventArtwork
          event={event}
          isMuted={!isUsable}
          style={styles.thumbnail}
        />
        <View style={styles.text}>
          <AppText
            variant="rowTitle"
            color={isUsable ? "text" : "textSecondary"}
            numberOfLines={2}
          >
            {event.title}
          </AppText>
          <AppText variant="secondary">{`${formatDateTime(event.startsAt, timeZone)} · ${formatCount(ticketCount, "ticket")}`}</AppText>
        </View>
        <TicketBadge ticket={ticket} now={now} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: radii.md, height: 48, width: 48 },
  text: { flex: 1 },
});
