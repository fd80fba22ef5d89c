import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/components/AppText";
import Card from "@/src/components/Card";
import CellContent from "@/src/components/DataTable/CellContent";
import type { TableProps } from "@/src/components/DataTable/types";
import Row from "@/src/components/Row";
import { spacing } from "@/src/constants/layout";

export default function StackedTable<Item extends { id: string }>({
  label,
  items,
  columns: [titleColumn, ...detailColumns],
  renderActions,
}: TableProps<Item>): ReactElement {
  return (
    <View role="table" aria-label={label} style={styles.table}>
      {items.map((item) => (
        <Card key={item.id} role="row">
          <View style={styles.cells}>
            <Row role="cell" isWrapping justify="flex-end">
              <View style={styles.title}>
                <CellContent variant="rowTitle">
                  {titleColumn?.renderCell(item)}
                </CellContent>
              </View>
              {renderActions && (
                <Row gap="xs" isWrapping style={styles.actions}>
                  {renderActions(item)}
                </Row>
              )}
            </Row>
            {detailColumns.map(({ title, renderCell }) => (
              <Row key={title} role="cell" style={styles.detail}>
                <AppText variant="secondary" style={styles.detailTitle}>
                  {title}
                </AppText>
                <View style={styles.detailValue}>
                  <CellContent variant="secondary">
                    {renderCell(item)}
                  </CellContent>
                </View>
              </Row>
            ))}
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: spacing.md },
  cells: { gap: spacing.sm },
  title: { flex: 1, minWidth: 110 },
  actions: { marginVertical: -spacing.xs },
  detail: { alignItems: "baseline" },
  detailTitle: { flex: 1 },
  detailValue: { flex: 2 },
});
