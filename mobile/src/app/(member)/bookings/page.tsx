import type { Booking } from "@hotcue/core/api/bookings";
import { useState, type ReactElement } from "react";
import BookStudioTab from "@/src/app/(member)/bookings/BookStudioTab";
import MyBookingsTab from "@/src/app/(member)/bookings/MyBookingsTab";
import SegmentedControl from "@/src/components/SegmentedControl";
import { useUpcomingBookings } from "@/src/lib/resources/bookings";
import { useAppNavigation, useScreenParams } from "@/src/lib/ui/navigation";

export default function BookingsPage(): ReactElement {
  const { openScreen } = useAppNavigation();
  const tab = useScreenParams<"Bookings">().tab === "mine" ? "mine" : "book";
  const bookingCount = useUpcomingBookings().confirmedBookings.length;
  const [editedBooking, setEditedBooking] = useState<Booking>();

  function openTab(nextTab: typeof tab, booking?: Booking): void {
    setEditedBooking(booking);
    openScreen("Bookings", { tab: nextTab });
  }

  const tabBar = (
    <SegmentedControl
      options={[
        {
          value: "book",
          label: editedBooking ? "Change booking" : "Book a studio",
        },
        {
          value: "mine",
          label: bookingCount ? `My bookings · ${bookingCount}` : "My bookings",
        },
      ]}
      value={tab}
      onChange={(nextTab) => {
        if (nextTab !== tab) openTab(nextTab);
      }}
    />
  );

  return tab === "mine" ? (
    <MyBookingsTab
      tabBar={tabBar}
      onOpenForm={(booking) => openTab("book", booking)}
    />
  ) : (
    <BookStudioTab
      tabBar={tabBar}
      editedBooking={editedBooking}
      onDone={() => openTab("mine")}
    />
  );
}
