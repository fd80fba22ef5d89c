import { useState, type ReactElement } from "react";
import BookingsTable from "@/src/app/(admin)/memberDetail/BookingsTable";
import GuestPassesTable from "@/src/app/(admin)/memberDetail/GuestPassesTable";
import AuditLogTable from "@/src/components/AuditLogTable";
import ChipGroup from "@/src/components/ChipGroup";
import EmptyState from "@/src/components/EmptyState";
import OrdersTable from "@/src/components/OrdersTable";
import ScanLogTable from "@/src/components/ScanLogTable";
import SegmentedControl from "@/src/components/SegmentedControl";
import UnlockLogTable from "@/src/components/UnlockLogTable";
import { listLabelOptions } from "@/src/lib/ui/options";
import { useLayout } from "@/src/lib/ui/useLayout";

const TAB_LABELS = {
  scans: "Scans",
  unlocks: "Unlocks",
  bookings: "Bookings",
  guestPasses: "Guest passes",
  orders: "Orders",
  changes: "Changes",
};
type Tab = keyof typeof TAB_LABELS;

type Props = { userId: string };

export default function MemberHistory({ userId }: Props): ReactElement {
  const { isCompact } = useLayout();
  const [tab, setTab] = useState<Tab>("scans");
  const tabProps = {
    options: listLabelOptions(TAB_LABELS),
    value: tab,
    onChange: setTab,
  };
  const tables: Record<Tab, ReactElement> = {
    scans: <ScanLogTable filters={{ userId }} />,
    unlocks: <UnlockLogTable filters={{ userId }} />,
    bookings: <BookingsTable userId={userId} />,
    guestPasses: <GuestPassesTable userId={userId} />,
    orders: (
      <OrdersTable
        label="Orders"
        filter={{ userId }}
        empty={
          <EmptyState
            icon="shopping-bag"
            title="No orders yet"
            message="Tickets that this member buys appear here."
          />
        }
      />
    ),
    changes: <AuditLogTable filters={{ userId }} />,
  };
  return (
    <>
      {isCompact ? (
        <ChipGroup label="History" {...tabProps} />
      ) : (
        <SegmentedControl {...tabProps} />
      )}
      {tables[tab]}
    </>
  );
}
