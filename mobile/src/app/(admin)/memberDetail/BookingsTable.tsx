import {
  adminBookingEndpoints,
  type AdminBooking,
} from "@hotcue/core/api/bookings";
import { formatRelativeBookingPeriod } from "@hotcue/core/rules/bookingSlots";
import type { ReactElement } from "react";
import BookingBadge from "@/src/components/BookingBadge";
import DataTable from "@/src/components/DataTable";
import type { Column } from "@/src/components/DataTable/types";
import EmptyState from "@/src/components/EmptyState";
import { usePagedQuery } from "@/src/lib/api/paging";
import { useVenueTime } from "@/src/lib/time/useVenueTime";

type Props = { userId: string };

export default function BookingsTable({ userId }: Props): ReactElement {
  const venueTime = useVenueTime();
  const source = usePagedQuery(adminBookingEndpoints.list, {
    query: { userId },
  });
  const columns: Column<AdminBooking>[] = [
    { title: "Studio", renderCell: (booking) => booking.studioName },
    {
      title: "When",
      flex: 1.6,
      renderCell: (booking) => formatRelativeBookingPeriod(booking, venueTime),
    },
    {
      title: "Status",
      renderCell: (booking) => <BookingBadge booking={booking} />,
    },
    {
      title: "Reason",
      flex: 2,
      renderCell: (booking) => booking.cancellationReason,
    },
  ];
  return (
    <DataTable
      label="Bookings"
      source={source}
      columns={columns}

      empty={
        <EmptyState
          icon="mic"
          title="No bookings yet"
          message="Studio sessions that this member books appear here."
        />
      }
    />
  );
}
