import type { VenueEvent } from "@hotcue/core/api/events";
import { validateEventOpen } from "@hotcue/core/rules/events";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import AppText from "@/src/components/AppText";
import Badge from "@/src/components/Badge";
import Card from "@/src/components/Card";
import EventArtwork from "@/src/components/EventArtwork";
import EventTimeRow from "@/src/components/EventTimeRow";
import IconRow from "@/src/components/IconRow";
import {
  formatSeatsLeft,
  getEventPhaseBadge,
} from "@/src/lib/resources/events";
import { useVenueTime } from "@/src/lib/time/useVenueTime";

type Props = { event: VenueEvent };

export default function EventOverviewCard({ event }: Props): ReactElement {
  const { now } = useVenueTime();
  const phaseBadge = getEventPhaseBadge(event, now);
  return (
    <Card
      media={
        <EventArtwork event={event} style={styles.artwork}>
          {phaseBadge && <Badge {...phaseBadge} />}
        </EventArtwork>
      }
    >
      <AppText variant="hero">{event.title}</AppText>
      <EventTimeRow event={event} />
      {validateEventOpen(event, now) === null && (
        <IconRow icon="users" text={formatSeatsLeft(event)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ artwork: { height: 206 } });
