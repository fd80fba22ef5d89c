import type { LogFilter } from "@hotcue/core/api/logs";
import type { Page } from "@hotcue/core/api/paging";
import { formatRelativeDateTime } from "@hotcue/core/time/relativeDateTime";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ComponentProps, ReactElement } from "react";
import DataTable from "@/src/components/DataTable";
import type { Column } from "@/src/components/DataTable/types";
import EmptyState from "@/src/components/EmptyState";
import IconButton from "@/src/components/IconButton";
import QueryState from "@/src/components/QueryState";
import type { Pager } from "@/src/lib/api/paging";
import { useAppNavigation } from "@/src/lib/navigation";
import { useVenueTime } from "@/src/lib/useVenueTime";

type LogEntry = { id: string; userId: string | null; at: string };

type Props<Log> = {
  label: string;
  filters: LogFilter;
  query: UseQueryResult<Page<Log>>;
  pager: Pager;
  /** A time column is added after the first one. */
  columns: readonly Column<Log>[];
  /** Shown when no filter but `userId` is set and there are no entries. */
  empty: ComponentProps<typeof EmptyState>;
};

/** One page of a log, with its loading, error and empty states. */
export default function LogTable<Log extends LogEntry>({
  label,
  filters: { userId: filteredUserId, ...otherFilters },
  query,
  pager,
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
    <QueryState query={query}>
      {({ items }) => (
        <DataTable
          label={label}
          items={items}
          columns={[...columns.slice(0, 1), timeColumn, ...columns.slice(1)]}
          renderActions={filteredUserId ? undefined : renderMemberButton}
          pager={pager}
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
      )}
    </QueryState>
  );
}
