import type { Ticket } from "@hotcue/core/api/tickets";
import { isTicketUsable } from "@hotcue/core/rules/tickets";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Line, Svg } from "react-native-svg";
import AppText from "@/src/components/AppText";
import Card from "@/src/components/Card";
import EventArtwork from "@/src/components/EventArtwork";
import EventTimeRow from "@/src/components/EventTimeRow";
import RotatingQrCode from "@/src/components/RotatingQrCode";
import Row from "@/src/components/Row";
import TicketBadge from "@/src/components/TicketBadge";
import TransferButton from "@/src/components/TicketPager/TransferButton";
import UnusableTicketPanel from "@/src/components/TicketPager/UnusableTicketPanel";
import { colors } from "@/src/constants/colors";
import { useVenueTime } from "@/src/lib/time/useVenueTime";

type Props = {
  ticket: Ticket;
  /** Drawn over the artwork. */
  children: ReactNode;
};

export default function TicketCard({ ticket, children }: Props): ReactElement {
  const venueTime = useVenueTime();
  const isUsable = isTicketUsable(ticket, venueTime.now);
  return (
    <Card
      role="article"
      aria-label={`Ticket for ${ticket.event.title}`}
      style={!isUsable && styles.muted}
      media={
        <EventArtwork
          event={ticket.event}
          isMuted={!isUsable}
          style={styles.artwork}
        >
          {children}
        </EventArtwork>
      }
    >
      <Row>
        <AppText
          variant="cardTitle"
          color={isUsable ? "text" : "textSecondary"}
          numberOfLines={3}
          style={styles.title}
        >
          {ticket.event.title}
        </AppText>
        <TicketBadge ticket={ticket} now={venueTime.now} />
      </Row>
      <EventTimeRow event={ticket.event} />
      <Svg aria-hidden width="100%" height={2}>
        <Line
          x2="100%"
          y1={1}
          y2={1}
          stroke={colors.border}
          strokeWidth={2}
          strokeDasharray="6 4"
        />
      </Svg>
      {isUsable ? (
        <>
          <RotatingQrCode kind="ticket" id={ticket.id} />
          <TransferButton key={ticket.id} ticket={ticket} />
        </>
      ) : (
        <UnusableTicketPanel ticket={ticket} venueTime={venueTime} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  muted: { backgroundColor: colors.surfaceMuted },
  artwork: { justifyContent: "center", minHeight: 88 },
  title: { flex: 1 },
});
