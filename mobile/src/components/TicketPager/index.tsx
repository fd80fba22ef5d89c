import type { Ticket } from "@hotcue/core/api/tickets";
import { isTicketUsable } from "@hotcue/core/rules/tickets";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Badge from "@/src/components/Badge";
import IconButton from "@/src/components/IconButton";
import Row from "@/src/components/Row";
import TicketCard from "@/src/components/TicketPager/TicketCard";
import { useVenueTime } from "@/src/lib/time/useVenueTime";

type Props = { tickets: readonly Ticket[] };

/** Shows the tickets of one event, one at a time, starting with the first usable one. */
export default function TicketPager({ tickets }: Props): ReactElement | null {
  const { now } = useVenueTime();
  const [selectedId, setSelectedId] = useState<string>();
  // Ordered by id, so that a ticket keeps its number when its state changes.
  const orderedTickets = [...tickets].sort((left, right) =>
    left.id < right.id ? -1 : 1,
  );
  const ticket =
    orderedTickets.find(({ id }) => id === selectedId) ??
    orderedTickets.find((candidate) => isTicketUsable(candidate, now)) ??
    orderedTickets[0];
  if (!ticket) return null;
  // A scanned ticket stays selected: advancing by itself would put the next code in front of the scanner.
  if (ticket.id !== selectedId) setSelectedId(ticket.id);
  const index = orderedTickets.indexOf(ticket);

  return (
    <TicketCard ticket={ticket}>
      {tickets.length > 1 && (
        <Row>
          <View aria-live="polite" style={styles.position}>
            <Badge
              label={`Ticket ${index + 1} of ${tickets.length}`}
              tone="dark"
            />
          </View>
          <IconButton
            icon="chevron-left"
            label="Previous ticket"
            color="text"
            fill="surface"
            isDisabled={index === 0}
            onPress={() => setSelectedId(orderedTickets[index - 1]?.id)}
          />
          <IconButton
            icon="chevron-right"
            label="Next ticket"
            color="text"
            fill="surface"
            isDisabled={index === tickets.length - 1}
            onPress={() => setSelectedId(orderedTickets[index + 1]?.id)}
          />
        </Row>
      )}
    </TicketCard>
  );
}

const styles = StyleSheet.create({ position: { flex: 1 } });
