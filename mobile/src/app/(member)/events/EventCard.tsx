import type { VenueEvent } from "@hotcue/core/api/events";
import { formatCount } from "@hotcue/core/labels";
import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import AppText from "@/src/components/AppText";
import Badge from "@/src/components/Badge";
import Button from "@/src/components/Button";
import Card from "@/src/components/Card";
import Divider from "@/src/components/Divider";
import EventArtwork from "@/src/components/EventArtwork";
import EventTimeRow from "@/src/components/EventTimeRow";
import IconRow from "@/src/components/IconRow";
import Row from "@/src/components/Row";
import { PRESSED_OPACITY, spacing } from "@/src/constants/layout";
import {
  formatPrice,
  formatSeatsLeft,
  getEventPhaseBadge,
} from "@/src/lib/resources/events";
import { useAppNavigation } from "@/src/lib/ui/navigation";
import { useProfile } from "@/src/lib/resources/profile";

type Props = { event: VenueEvent; ownTicketCount: number; now: Date };

export default function EventCard({
  event,
  ownTicketCount,
  now,
}: Props): ReactElement {
  const { openScreen } = useAppNavigation();
  const { currency } = useProfile().venue;
  const phaseBadge = getEventPhaseBadge(event, now);
  const isSoldOut = event.seatsLeft === 0;
  const actionLabel = isSoldOut ? "See details" : "Get tickets";

  function openEvent(): void {
    openScreen("EventDetail", { eventId: event.id });
  }

  // The whole card is a touch target; keyboards and screen readers use its button.
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={openEvent}
      style={({ pressed }) => [styles.fill, pressed && styles.pressed]}
    >
      <Card
        role="article"
        aria-label={event.title}
        style={styles.fill}
        media={
          <EventArtwork event={event}>
            <Row isWrapping>
              {phaseBadge && <Badge {...phaseBadge} />}
              <Badge
                label={formatSeatsLeft(event)}
                tone={isSoldOut ? "danger" : "dark"}
              />
            </Row>
          </EventArtwork>
        }
      >
        <View style={styles.summary}>
          <AppText variant="cardTitle">{event.title}</AppText>
          <EventTimeRow event={event} />
          {ownTicketCount > 0 && (
            <IconRow
              icon="check-circle"
              iconColor="success"
              text={`You have ${formatCount(ownTicketCount, "ticket")}`}
            />
          )}
        </View>
        <Divider />
        <Row isWrapping justify="space-between">
          <AppText variant="price" color="price">
            {formatPrice(event.priceCents, currency)}
          </AppText>
          <Button
            label={actionLabel}
            accessibilityLabel={`${actionLabel} for ${event.title}`}
            variant={isSoldOut ? "secondary" : "primary"}
            onPress={openEvent}
          />
        </Row>
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  pressed: { opacity: PRESSED_OPACITY },
  summary: { flexGrow: 1, gap: spacing.sm },
});
