import { formatRelativeBookingPeriod } from "@hotcue/core/rules/bookingSlots";
import { isBookingInProgress } from "@hotcue/core/rules/bookingState";
import type { ReactElement } from "react";
import Button from "@/src/components/Button";
import Card from "@/src/components/Card";
import ListRow from "@/src/components/ListRow";
import { useUpcomingBookings } from "@/src/lib/resources/bookings";
import { useAppNavigation } from "@/src/lib/ui/navigation";
import { useMembershipStatus } from "@/src/lib/resources/useMembershipStatus";
import { useVenueTime } from "@/src/lib/time/useVenueTime";

export default function NextBookingCard(): ReactElement | null {
  const { openScreen } = useAppNavigation();
  const venueTime = useVenueTime();
  const status = useMembershipStatus();
  const { query, confirmedBookings } = useUpcomingBookings();
  const [booking] = confirmedBookings;

  if (!booking) {
    if (!query.data || status !== "active") return null;
    return (
      <Card>
        <ListRow title="Next booking" subtitle="No studio booked">
          <Button
            label="Book a studio"
            variant="secondary"
            onPress={() => openScreen("Bookings")}
          />
        </ListRow>
      </Card>
    );
  }

  const isInProgress = isBookingInProgress(booking, venueTime);
  return (
    <Card tone={isInProgress ? "success" : "info"}>
      <ListRow
        title={`${isInProgress ? "Booked now" : "Next booking"} · ${booking.studioName}`}
        subtitle={formatRelativeBookingPeriod(booking, venueTime)}
      >
        <Button
          label="Bookings"
          accessibilityLabel="My bookings"
          variant="secondary"
          onPress={() => openScreen("Bookings", { tab: "mine" })}
        />
      </ListRow>
    </Card>
  );
}
