import type { VenueEvent } from "@hotcue/core/api/events";
import { adminOrderEndpoints } from "@hotcue/core/api/orders";
import { formatNumber } from "@hotcue/core/labels";
import { formatRelativeDateTime } from "@hotcue/core/time/format";
import { useState, type ReactElement } from "react";
import AdminResourcePage from "@/src/components/AdminResourcePage";
import Button from "@/src/components/Button";
import type { Column } from "@/src/components/DataTable/types";
import EmptyState from "@/src/components/EmptyState";
import {
  EVENT_REMOVAL_MESSAGE,
  eventFormProps,
} from "@/src/components/EventFields/eventResource";
import EventStatusBadge from "@/src/components/EventStatusBadge";
import ExportButton from "@/src/components/ExportButton";
import FilterRow from "@/src/components/FilterRow";
import { formatPrice } from "@/src/lib/resources/events";
import { useAppNavigation } from "@/src/lib/ui/navigation";
import { useProfile } from "@/src/lib/resources/profile";
import { useVenueTime } from "@/src/lib/time/useVenueTime";

const PERIOD_OPTIONS = [
  { value: "upcoming", label: "Upcoming" },
  { value: "past", label: "Past" },
] as const;

export default function AdminEventsPage(): ReactElement {
  const { openScreen } = useAppNavigation();
  const { currency } = useProfile().venue;
  const venueTime = useVenueTime();
  const [period, setPeriod] = useState<"upcoming" | "past">("upcoming");
  const [search, setSearch] = useState("");
  const columns: Column<VenueEvent>[] = [
    { title: "Event", flex: 2, renderCell: ({ title }) => title },
    {
      title: "Starts",
      flex: 1.4,
      renderCell: ({ startsAt }) => formatRelativeDateTime(startsAt, venueTime),
    },
    {
      title: "Price",
      flex: 0.8,
      renderCell: ({ priceCents }) => formatPrice(priceCents, currency),
    },
    {
      title: "Tickets",
      flex: 0.9,
      renderCell: ({ sold, capacity }) =>
        `${formatNumber(sold)} of ${formatNumber(capacity)}`,
    },
    {
      title: "Status",
      renderCell: (event) => <EventStatusBadge event={event} />,
    },
  ];

  return (
    <AdminResourcePage
      {...eventFormProps}
      title="Events and sales"
      columns={columns}
      filters={{ period, search: search || undefined }}
      getItemName={({ title }) => title}
      secondaryActions={
        <ExportButton
          label="Export orders"
          endpoint={adminOrderEndpoints.export}
          input={{ query: {} }}
          fileName="orders"
        />
      }
      renderActions={({ id, title }) => (
        <Button
          label="Manage"
          accessibilityLabel={`Manage ${title}`}
          variant="link"
          onPress={() => openScreen("AdminEventDetail", { eventId: id })}
        />
      )}
      removalMessage={EVENT_REMOVAL_MESSAGE}
      empty={
        <EmptyState
          icon={search ? "search" : "music"}
          title={search ? `No ${period} events match` : `No ${period} events`}
          message={
            search
              ? "Check the spelling or try a shorter search."
              : "Add an event and it goes on sale at once."
          }
        />
      }
    >
      <FilterRow
        placeholder="Search events"
        onSearch={setSearch}
        label="Period"
        options={PERIOD_OPTIONS}
        value={period}
        onChange={setPeriod}
      />
    </AdminResourcePage>
  );
}
