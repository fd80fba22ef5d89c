import { bookingEndpoints, type Booking } from "@hotcue/core/api/bookings";
import { formatBookingPeriod } from "@hotcue/core/rules/bookingSlots";
import { Fragment, useState, type ReactElement } from "react";
import BookingCard from "@/src/app/(member)/bookings/BookingCard";
import AppText from "@/src/components/AppText";
import Button from "@/src/components/Button";
import ColumnGrid from "@/src/components/ColumnGrid";
import ConfirmDialog from "@/src/components/ConfirmDialog";
import EmptyState from "@/src/components/EmptyState";
import PagedList from "@/src/components/PagedList";
import QueryState from "@/src/components/QueryState";
import Screen from "@/src/components/Screen";
import { useInfiniteEndpointQuery } from "@/src/lib/api/paging";
import { useEndpointMutation } from "@/src/lib/api/useEndpointMutation";
import { useUpcomingBookings } from "@/src/lib/resources/bookings";
import { useProfile } from "@/src/lib/resources/profile";
import { useLayout } from "@/src/lib/ui/useLayout";

type Props = {
  tabBar: ReactElement;
  /** Opens the form for `booking`, or for a new booking. */
  onOpenForm: (booking?: Booking) => void;
};

export default function MyBookingsTab({
  tabBar,
  onOpenForm,
}: Props): ReactElement {
  const { timeZone } = useProfile().venue;
  const { isCompact, columnCount } = useLayout();
  const upcomingQuery = useUpcomingBookings().query;
  const pastQuery = useInfiniteEndpointQuery(bookingEndpoints.list, {
    query: { period: "past" },
  });
  const cancelMutation = useEndpointMutation(bookingEndpoints.update, {
    successMessage: "Booking cancelled",
  });
  const [bookingToCancel, setBookingToCancel] = useState<Booking>();

  function renderBooking(booking: Booking): ReactElement {
    return (
      <BookingCard
        booking={booking}
        onChange={() => onOpenForm(booking)}
        onCancel={() => setBookingToCancel(booking)}
      />
    );
  }

  function renderHeader(upcomingBookings: Booking[]): ReactElement {
    return (
      <>
        {upcomingBookings.length > 0 ? (
          <ColumnGrid columnCount={columnCount}>
            {upcomingBookings.map((booking) => (
              <Fragment key={booking.id}>{renderBooking(booking)}</Fragment>
            ))}
          </ColumnGrid>
        ) : (
          <EmptyState
            icon="headphones"
            title="No upcoming bookings"
            message="Choose a studio and a free time for your next session."
          >
            <Button label="Book a studio" onPress={() => onOpenForm()} />
          </EmptyState>
        )}
        {pastQuery.data?.length ? (
          <AppText variant="cardTitle">Past and cancelled</AppText>
        ) : null}
      </>
    );
  }

  return (
    <Screen
      width="wide"
      title={isCompact ? undefined : "Bookings"}
      isScrollable={false}
    >
      {tabBar}
      <QueryState query={upcomingQuery}>
        {({ items }) => (
          <PagedList
            query={pastQuery}
            columnCount={columnCount}
            header={renderHeader(items)}
            renderItem={renderBooking}
            empty={<></>}
          />
        )}
      </QueryState>
      {bookingToCancel && (
        <ConfirmDialog
          title="Cancel this booking?"
          message={`${bookingToCancel.studioName}, ${formatBookingPeriod(bookingToCancel, timeZone)}. Other members can then book that time.`}
          confirmLabel="Cancel booking"
          cancelLabel="Keep booking"
          isDestructive
          onConfirm={() =>
            cancelMutation.mutateAsync({
              params: { id: bookingToCancel.id },
              body: { state: "cancelled" },
            })
          }
          onClose={() => setBookingToCancel(undefined)}
        />
      )}
    </Screen>
  );
}
