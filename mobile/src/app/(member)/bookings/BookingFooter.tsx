import type { Booking } from "@hotcue/core/api/bookings";
import type { MemberStudio } from "@hotcue/core/api/studios";
import {
  validateBookingLimit,
  validateBookingRequest,
} from "@hotcue/core/rules/bookings";
import {
  MAX_DURATION_MINUTES,
  SLOT_MINUTES,
} from "@hotcue/core/rules/bookingSlots";
import { validateActiveMembership } from "@hotcue/core/rules/membership";
import { formatDuration } from "@hotcue/core/time/format";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import SaveBookingButton from "@/src/app/(member)/bookings/SaveBookingButton";
import type { BookingDraft } from "@/src/app/(member)/bookings/useBookingDraft";
import type { StudioUsage } from "@/src/app/(member)/bookings/useBookingUsage";
import Button from "@/src/components/Button";
import Card from "@/src/components/Card";
import ColumnGrid from "@/src/components/ColumnGrid";
import ListRow from "@/src/components/ListRow";
import Notice from "@/src/components/Notice";
import Stepper from "@/src/components/Stepper";
import { shadows } from "@/src/constants/colors";
import { useProfile } from "@/src/lib/resources/profile";
import { useLayout } from "@/src/lib/ui/useLayout";
import { useVenueTime } from "@/src/lib/time/useVenueTime";

type Props = {
  studio: MemberStudio;
  draft: BookingDraft;
  usage: StudioUsage;
  editedBooking: Booking | undefined;
  onSaved: () => void;
};

/** The length, the refusal and the action, which stay in view while the day's slots scroll. */
export default function BookingFooter({
  studio,
  draft,
  usage,
  editedBooking,
  onSaved,
}: Props): ReactElement {
  const { startsAt, durationMinutes } = draft;
  const venueTime = useVenueTime();
  const { user } = useProfile();
  const { isCompact } = useLayout();
  const request = startsAt
    ? { studioId: studio.id, startsAt, durationMinutes }
    : null;
  const refusal = request
    ? validateBookingRequest(
        request,
        { ...usage, user, studioName: studio.name },
        venueTime,
      )
    : (validateActiveMembership(user, venueTime) ??
      validateBookingLimit(usage.futureBookingCount));

  return (
    <Card style={styles.card}>
      <Notice tone="danger" message={refusal?.message} />
      <ColumnGrid columnCount={isCompact ? 1 : 2}>
        <ListRow title="Length">
          <Stepper
            label="length"
            value={durationMinutes}
            min={SLOT_MINUTES}
            max={MAX_DURATION_MINUTES}
            step={SLOT_MINUTES}
            formatValue={formatDuration}
            valueWidth={84}
            onChange={draft.setDurationMinutes}
          />
        </ListRow>
        {request ? (
          <SaveBookingButton
            studio={studio}
            request={request}
            editedBooking={editedBooking}
            isRefused={refusal !== null}
            onSaved={onSaved}
          />
        ) : (
          <Button
            label={refusal ? `Book ${studio.name}` : "Choose a start time"}
            icon={refusal ? "lock" : undefined}
            isDisabled
            isOnlineOnly
            onPress={() => undefined}
          />
        )}
      </ColumnGrid>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { boxShadow: shadows.raised } });
