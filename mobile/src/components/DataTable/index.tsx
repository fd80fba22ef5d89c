import type { Page } from "@hotcue/core/api/paging";
import { use, useRef, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Card from "@/src/components/Card";
import GridTable from "@/src/components/DataTable/GridTable";
import PagerRow from "@/src/components/DataTable/PagerRow";
import StackedTable from "@/src/components/DataTable/StackedTable";
import type { TableProps, TableSource } from "@/src/components/DataTable/types";
import QueryState from "@/src/components/QueryState";
import { RevealViewContext } from "@/src/components/Screen/revealViewContext";
import { spacing } from "@/src/constants/layout";
import { useLayout } from "@/src/lib/ui/useLayout";

type Props<Item> = Omit<TableProps<Item>, "items"> & {
  /** The result of `usePagedQuery`. */
  source: TableSource<Item>;
  /** Shown when there are no items. */
  empty: ReactElement;
  /** The number of rows on all pages, if known. */
  totalRowCount?: number;
};

/** A paged table with its loading, error and empty states. It stacks into one card per row on a phone. */
export default function DataTable<Item extends { id: string }>({
  source: { query, pager },
  empty,
  totalRowCount,
  ...tableProps
}: Props<Item>): ReactElement {
  const { isCompact } = useLayout();
  const revealView = use(RevealViewContext);
  const tableRef = useRef<View>(null);

  function renderPage({ items }: Page<Item>): ReactElement {
    if (items.length === 0) return empty;
    const pagerRow = (pager.showPreviousPage ?? pager.showNextPage) && (
      <PagerRow
        pager={pager}
        rowCount={items.length}
        totalRowCount={totalRowCount}
        onPageChange={() => revealView?.(tableRef.current)}
      />
    );
    return isCompact ? (
      <>
        <StackedTable {...tableProps} items={items} />
        {pagerRow && <Card>{pagerRow}</Card>}
      </>
    ) : (
      <Card>
        <GridTable {...tableProps} items={items} />
        {pagerRow}
      </Card>
    );
  }

  return (
    <View
      ref={tableRef}
      aria-busy={query.isPlaceholderData}
      style={[styles.table, query.isPlaceholderData && styles.stale]}
    >
      <QueryState query={query}>{renderPage}</QueryState>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: spacing.md },
  // The rows of the previous page or filter stay until the requested ones load.
  stale: { opacity: 0.7 },
});
