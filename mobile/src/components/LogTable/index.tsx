import type { LogFilter } from "@hotcue/core/api/logs";
import { formatRelativeDateTime } from "@hotcue/core/time/format";
import type { ComponentProps, ReactElement } from "react";
import DataTable from "@/src/components/DataTable";
import type { Column, TableSource } from "@/src/components/DataTable/types";
import EmptyState from "@/src/components/EmptyState";
import IconButton from "@/src/components/IconButton";
import { useAppNavigation } from "@/src/lib/ui/navigation";
import { useVenueTime } from "@/src/lib/time/useVenueTime";

type LogEntry = { id: string; userId: string | null; at: string };

type Props<Log> = {
  label: string;
  filters: LogFilter;
  source: TableSource<Log>;
  /** A time column is added after the first one. */
  columns: readonly Column<Log>[];
  /** Shown when no filter but `userId` is set and there are no entries. */
  empty: ComponentProps<typeof EmptyState>;
};

export default function LogTable<Log extends LogEntry>({
  label,
  filters: { userId: filteredUserId, ...otherFilters },
  source,
  columns,
  empty,
}: Props<Log>): ReactElement {
  const { openScreen } = useAppNavigation();
  const venueTime = useVenueTime();
  const timeColumn: Column<Log> = {
    title: "When",
    renderCell: ({ at }) => formatRelativeDateTime(at, venueTime),
  };

  function renderMemberButton({ userId }: Log): ReactElement | null {
    if (userId === null) return null;
    return (
      <IconButton
        icon="user"
        label="Open member"
        onPress={() => openScreen("AdminMemberDetail", { userId })}
      />
    );
  }

  return (
    <DataTable
      label={label}
      source={source}
      columns={[...columns.slice(0, 1), timeColumn, ...columns.slice(1)]}
      renderActions={filteredUserId ? undefined : renderMemberButton}

      empty={
        Object.values(otherFilters).some(Boolean) ? (
          <EmptyState
            icon="filter"
            title="Nothing matches"
            message="Remove a filter or choose other dates."
          />
        ) : (
          <EmptyState {...empty} />
        )
      }
    />
  );
}
