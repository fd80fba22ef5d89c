import type { AdminBooking } from "@hotcue/core/api/bookings";
import {
  formatBookingPeriod,
  formatBookingTimes,
} from "@hotcue/core/rules/bookingSlots";
import {
  isFutureBooking,
  validateBookingConfirmed,
} from "@hotcue/core/rules/bookingState";
import { formatDateTimeRange } from "@hotcue/core/time/format";
import { getCalendarDate } from "@hotcue/core/time/venueTime";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { StudioAgenda } from "@/src/app/(admin)/agenda/useDayAgenda";
import AppText from "@/src/components/AppText";
import Badge from "@/src/components/Badge";
import BookingBadge from "@/src/components/BookingBadge";
import Card from "@/src/components/Card";
import DividedList from "@/src/components/DividedList";
import IconButton from "@/src/components/IconButton";
import ListRow from "@/src/components/ListRow";
import Row from "@/src/components/Row";
import Touchable from "@/src/components/Touchable";
import { useAppNavigation } from "@/src/lib/ui/navigation";
import { useVenueTime } from "@/src/lib/time/useVenueTime";

type Props = {
  date: string;
  agenda: StudioAgenda;
  onCancel: (booking: AdminBooking) => void;
};

export default function StudioAgendaCard({
  date,
  agenda: { name, bookings, closures },
  onCancel,
}: Props): ReactElement {
  const { openScreen } = useAppNavigation();
  const venueTime = useVenueTime();
  const { timeZone } = venueTime;

  function renderBooking(booking: AdminBooking): ReactElement {
    const { id, userId, userName, startsAt, cancellationReason } = booking;
    const formatPeriod =
      getCalendarDate(startsAt, timeZone) === date
        ? formatBookingTimes
        : formatBookingPeriod;
    const periodText = formatPeriod(booking, timeZone);
    return (
      <Row key={id} gap="xs">
        <Touchable
          role="link"
          onPress={() => openScreen("AdminMemberDetail", { userId })}
          style={styles.member}
        >
          <ListRow
            title={userName}
            subtitle={
              cancellationReason
                ? `${periodText} · ${cancellationReason}`
                : periodText
            }
          >
            {!isFutureBooking(booking, venueTime) && (
              <BookingBadge booking={booking} />
            )}
          </ListRow>
        </Touchable>
        {!validateBookingConfirmed(booking, venueTime) && (
          <IconButton
            icon="x-circle"
            label={`Cancel the booking of ${userName}, ${periodText}`}
            color="danger"
            onPress={() => onCancel(booking)}
          />
        )}
      </Row>
    );
  }

  return (
    <Card title={name} style={styles.card}>
      <DividedList>
        {closures.map(({ id, startsAt, endsAt, reason }) => (
          <ListRow
            key={id}
            title={reason}
            subtitle={formatDateTimeRange(startsAt, endsAt, timeZone)}
          >
            <Badge label="Closed" tone="dark" />
          </ListRow>
        ))}
        {bookings.map(renderBooking)}
        {bookings.length === 0 && (
          <AppText variant="secondary">No bookings on this day.</AppText>
        )}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  member: { flex: 1 },
});
