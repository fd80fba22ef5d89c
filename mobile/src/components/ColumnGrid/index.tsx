import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/src/constants/layout";

type Props = { columnCount: number; gap?: number; children: ReactNode };

/** Lays out `children` in rows of `columnCount` equal cells. */
export default function ColumnGrid({
  columnCount,
  gap = spacing.md,
  children,
}: Props): ReactElement {
  // Rounded down: widths whose float sum exceeds 100% wrap the last cell.
  const widthPercent = Math.floor(100_000 / columnCount) / 1000;
  return (
    <View style={[styles.grid, { margin: -gap / 2 }]}>
      {Children.map(children, (child) => (
        <View style={{ padding: gap / 2, width: `${widthPercent}%` }}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap" },
});
