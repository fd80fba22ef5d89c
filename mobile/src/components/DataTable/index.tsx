import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import AppText from "@/src/components/AppText";
import Button from "@/src/components/Button";
import Card from "@/src/components/Card";
import GridTable from "@/src/components/DataTable/GridTable";
import StackedTable from "@/src/components/DataTable/StackedTable";
import type { TableProps } from "@/src/components/DataTable/types";
import Row from "@/src/components/Row";
import { spacing } from "@/src/constants/layout";
import type { Pager } from "@/src/lib/api/paging";
import { useLayout } from "@/src/lib/useLayout";

type Props<Item> = TableProps<Item> & {
  /** Shown when there are no items. */
  empty: ReactElement;
  pager?: Pager;
  /** The number of rows on all pages, if known. */
  totalRowCount?: number;
};

/** A table that stacks into one card per row on a phone. */
export default function DataTable<Item extends { id: string }>({
  empty,
  pager,
  totalRowCount,
  ...tableProps
}: Props<Item>): ReactElement {
  const { isCompact } = useLayout();
  const rowCount = tableProps.items.length;
  if (rowCount === 0) return empty;

  const totalText =
    totalRowCount === undefined
      ? ""
      : ` of ${totalRowCount.toLocaleString("en-US")}`;
  const pagerRow = pager && (pager.showPreviousPage ?? pager.showNextPage) && (
    <Row>
      <AppText
        variant="secondary"
        style={styles.range}
      >{`${pager.rowOffset + 1} – ${pager.rowOffset + rowCount}${totalText}`}</AppText>
      <Button
        label="Previous"
        variant="secondary"
        isDisabled={!pager.showPreviousPage}
        onPress={() => pager.showPreviousPage?.()}
      />
      <Button
        label="Next"
        variant="secondary"
        isDisabled={!pager.showNextPage}
        onPress={() => pager.showNextPage?.()}
      />
    </Row>
  );

  return isCompact ? (
    <>
      <StackedTable {...tableProps} />
      {pagerRow && <Card>{pagerRow}</Card>}
    </>
  ) : (
    <Card>
      <GridTable {...tableProps} />
      {pagerRow}
    </Card>
  );
}

const styles = StyleSheet.create({
  range: { flex: 1, paddingLeft: spacing.sm },
});
