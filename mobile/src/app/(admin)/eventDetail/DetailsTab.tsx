import {
  adminEventEndpoints,
  type EventTotals,
  type VenueEvent,
} from "@hotcue/core/api/events";
import { formatCount } from "@hotcue/core/labels";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import CancelEventDialog from "@/src/app/(admin)/eventDetail/CancelEventDialog";
import ResourceFormModal from "@/src/components/AdminResourcePage/ResourceFormModal";
import ResourceRemovalDialog from "@/src/components/AdminResourcePage/ResourceRemovalDialog";
import AppText from "@/src/components/AppText";
import Button from "@/src/components/Button";
import Card from "@/src/components/Card";
import Divider from "@/src/components/Divider";
import EventArtwork from "@/src/components/EventArtwork";
import {
  EVENT_REMOVAL_MESSAGE,
  eventFormProps,
} from "@/src/components/EventFields/eventResource";
import EventStatusBadge from "@/src/components/EventStatusBadge";
import EventTimeRow from "@/src/components/EventTimeRow";
import IconRow from "@/src/components/IconRow";
import Row from "@/src/components/Row";
import { radii, spacing } from "@/src/constants/layout";
import { formatPrice } from "@/src/lib/resources/events";
import { useAppNavigation } from "@/src/lib/ui/navigation";
import { useProfile } from "@/src/lib/resources/profile";
import { useLayout } from "@/src/lib/ui/useLayout";

type Props = { event: VenueEvent; totals: EventTotals };

export default function DetailsTab({ event, totals }: Props): ReactElement {
  const { replaceScreen } = useAppNavigation();
  const { currency } = useProfile().venue;
  const { isCompact } = useLayout();
  const buttonStyle = isCompact && styles.compactButton;
  const [dialog, setDialog] = useState<"edit" | "cancel" | "remove">();

  function closeDialog(): void {
    setDialog(undefined);
  }

  return (
    <Card>
      <View style={[styles.overview, !isCompact && styles.wideOverview]}>
        <View style={[styles.artwork, !isCompact && styles.column]}>
          <EventArtwork event={event} />
        </View>
        <View style={[styles.facts, !isCompact && styles.column]}>
          <EventStatusBadge event={event} />
          <EventTimeRow event={event} />
          <IconRow icon="tag" text={formatPrice(event.priceCents, currency)} />
          <IconRow
            icon="users"
            text={`${event.sold} of ${formatCount(event.capacity, "seat")} taken`}
          />
          {event.description !== "" && <AppText>{event.description}</AppText>}
        </View>
      </View>
      <Divider />
      <Row isWrapping>
        <Button
          label="Edit event"
          icon="edit"
          style={buttonStyle}
          onPress={() => setDialog("edit")}
        />
        {event.cancelledAt === null && (
          <Button
            label="Cancel event"
            icon="slash"
            variant="dangerOutline"
            style={buttonStyle}
            onPress={() => setDialog("cancel")}
          />
        )}
        <Button
          label="Remove event"
          icon="trash-2"
          variant="dangerOutline"
          style={buttonStyle}
          onPress={() => setDialog("remove")}
        />
      </Row>
      {dialog === "edit" && (
        <ResourceFormModal
          {...eventFormProps}
          item={event}
          onClose={closeDialog}
        />
      )}
      {dialog === "cancel" && (
        <CancelEventDialog
          event={event}
          totals={totals}
          onClose={closeDialog}
        />
      )}
      {dialog === "remove" && (
        <ResourceRemovalDialog
          endpoint={adminEventEndpoints.remove}
          noun="event"
          id={event.id}
          name={event.title}
          message={EVENT_REMOVAL_MESSAGE}
          onRemoved={() => replaceScreen("AdminEvents")}
          onClose={closeDialog}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.lg },
  wideOverview: { alignItems: "flex-start", flexDirection: "row" },
  column: { flex: 1 },
  artwork: { borderRadius: radii.md, overflow: "hidden" },
  facts: { gap: spacing.md },
  compactButton: { flexGrow: 1 },
});
