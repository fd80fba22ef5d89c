import { adminUserEndpoints, type UserGuestPass } from "@hotcue/core/api/users";
import { GUEST_PASS_STATE_LABELS } from "@hotcue/core/labels";
import { formatRelativeDate } from "@hotcue/core/time/format";
import { getWallClockTime } from "@hotcue/core/time/venueTime";
import type { ReactElement } from "react";
import Badge from "@/src/components/Badge";
import DataTable from "@/src/components/DataTable";
import type { Column } from "@/src/components/DataTable/types";
import EmptyState from "@/src/components/EmptyState";
import { GUEST_PASS_STATE_TONES } from "@/src/constants/statusTones";
import { usePagedQuery } from "@/src/lib/api/paging";
import { useVenueTime } from "@/src/lib/time/useVenueTime";

type Props = { userId: string };

export default function GuestPassesTable({ userId }: Props): ReactElement {
  const venueTime = useVenueTime();
  const source = usePagedQuery(adminUserEndpoints.listGuestPasses, {
    params: { id: userId },
    query: {},
  });
  const columns: Column<UserGuestPass>[] = [
    { title: "Guest", flex: 2, renderCell: (pass) => pass.guestName },
    {
      title: "Visit",
      renderCell: ({ visitDate }) => formatRelativeDate(visitDate, venueTime),
    },
    {
      title: "Status",
      renderCell: ({ state }) => (
        <Badge
          label={GUEST_PASS_STATE_LABELS[state]}
          tone={GUEST_PASS_STATE_TONES[state]}
        />
      ),
    },
    {
      title: "Arrived",
      renderCell: ({ checkedInAt }) =>
        checkedInAt && getWallClockTime(checkedInAt, venueTime.timeZone),
    },
  ];
  return (
    <DataTable
      label="Guest passes"
      source={source}
      columns={columns}

      empty={
        <EmptyState
          icon="users"
          title="No guest passes yet"
          message="Guests whom this member invites appear here."
        />
      }
    />
  );
}
