import { useState, type ReactElement } from "react";
import { StyleSheet, View, type LayoutChangeEvent } from "react-native";
import AppText from "@/src/components/AppText";
import CellContent from "@/src/components/DataTable/CellContent";
import type { TableProps } from "@/src/components/DataTable/types";
import Row from "@/src/components/Row";
import { colors } from "@/src/constants/colors";
import { CONTROL_HEIGHT, spacing } from "@/src/constants/layout";

export default function GridTable<Item extends { id: string }>({
  label,
  items,
  columns,
  renderActions,
}: TableProps<Item>): ReactElement {
  // Each row is its own flex container, so columns align only if all action cells have the width of the widest.
  const [actionsWidth, setActionsWidth] = useState(0);

  function measureActions({
    nativeEvent: { layout },
  }: LayoutChangeEvent): void {
    setActionsWidth((width) => Math.max(width, layout.width));
  }

  return (
    <View role="table" aria-label={label}>
      <Row role="row" gap="lg" style={[styles.row, styles.headerRow]}>
        {columns.map(({ title, flex = 1 }) => (
          <View key={title} role="columnheader" style={{ flex }}>
            <AppText variant="badge" color="textSecondary">
              {title}
            </AppText>
          </View>
        ))}
        {renderActions && (
          <View
            role="columnheader"
            aria-label="Actions"
            style={{ width: actionsWidth }}
          />
        )}
      </Row>
      {items.map((item) => (
        <Row key={item.id} role="row" gap="lg" style={styles.row}>
          {columns.map(({ title, flex = 1, renderCell }, columnIndex) => (
            <View key={title} role="cell" style={[styles.cell, { flex }]}>
              <CellContent variant={columnIndex === 0 ? "label" : "secondary"}>
                {renderCell(item)}
              </CellContent>
            </View>
          ))}
          {renderActions && (
            <Row
              role="cell"
              justify="flex-end"
              style={{ minWidth: actionsWidth }}
            >
              <Row gap="xs" style={styles.actions} onLayout={measureActions}>
                {renderActions(item)}
              </Row>
            </Row>
          )}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    borderTopColor: colors.border,
    borderTopWidth: 1,
    minHeight: CONTROL_HEIGHT,
    paddingLeft: spacing.sm,
  },
  headerRow: { borderTopWidth: 0, minHeight: 36 },
  cell: { paddingVertical: spacing.sm },
  actions: { paddingVertical: 2 },
});
