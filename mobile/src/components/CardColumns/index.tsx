import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/src/constants/layout";
import { useLayout } from "@/src/lib/ui/useLayout";

type Props = {
  /** The relative width of each column. The default is 1. */
  weights?: readonly number[];
  children: ReactNode;
};

/** Stacks cards on a phone, and gives each a column on a wider screen. */
export default function CardColumns({ weights, children }: Props): ReactNode {
  const { isCompact } = useLayout();
  if (isCompact) return children;
  return (
    <View style={styles.columns}>
      {Children.map(children, (child, index) => (
        <View style={{ flex: weights?.[index] ?? 1 }}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", gap: spacing.md },
});
