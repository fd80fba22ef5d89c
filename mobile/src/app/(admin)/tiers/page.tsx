import {
  adminTierEndpoints,
  type Tier,
  type TierInput,
} from "@hotcue/core/api/tiers";
import { formatCount } from "@hotcue/core/labels";
import type { ReactElement } from "react";
import TierFields from "@/src/app/(admin)/tiers/TierFields";
import AdminResourcePage from "@/src/components/AdminResourcePage";
import type { Column } from "@/src/components/DataTable/types";
import EmptyState from "@/src/components/EmptyState";
import {
  DEFAULT_PERIOD,
  summarizeAccessHours,
  WEEKDAYS_FROM_MONDAY,
} from "@/src/lib/resources/accessHours";

const NEW_TIER: TierInput = {
  name: "",
  privileges: [],
  guestPassesPerMonth: 0,
  doorIds: [],
  requiresBookingForDoorIds: [],
  accessHours: WEEKDAYS_FROM_MONDAY.map((weekday) => ({
    weekday,
    ...DEFAULT_PERIOD,
  })),
};

function describeDoors({ doorIds, requiresBookingForDoorIds }: Tier): string {
  const doorsText = formatCount(doorIds.length, "door");
  return requiresBookingForDoorIds.length === 0
    ? doorsText
    : `${doorsText}, ${requiresBookingForDoorIds.length} by booking`;
}

const COLUMNS: Column<Tier>[] = [
  { title: "Name", renderCell: (tier) => tier.name },
  {
    title: "Access hours",
    flex: 1.5,
    renderCell: (tier) => summarizeAccessHours(tier.accessHours),
  },
  { title: "Doors", flex: 1.2, renderCell: describeDoors },
  {
    title: "Guest passes",
    flex: 0.8,
    renderCell: (tier) => `${tier.guestPassesPerMonth} a month`,
  },
  {
    title: "Privileges",
    flex: 2,
    renderCell: (tier) => tier.privileges.join(" · "),
  },
];

export default function AdminTiersPage(): ReactElement {
  return (
    <AdminResourcePage
      title="Tiers"
      noun="tier"
      endpoints={adminTierEndpoints}
      columns={COLUMNS}
      getItemName={(tier) => tier.name}
      getFormValues={(tier) => tier ?? NEW_TIER}
      renderFields={({ control }) => <TierFields control={control} />}
      fieldDependencies={{
        doorIds: "requiresBookingForDoorIds",
        requiresBookingForDoorIds: "doorIds",
      }}
      removalMessage="It can no longer be assigned. Its members keep it until you give them another tier."
      empty={
        <EmptyState
          icon="layers"
          title="No tiers yet"
          message="A tier sets a member's doors, hours and guest passes. Add one before you activate members."
        />
      }
    />
  );
}
