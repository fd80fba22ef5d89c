import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/src/constants/layout";
import { useLayout } from "@/src/lib/useLayout";

type Props = { children: ReactNode };

/** Stacks cards on a phone, and gives each an equal column on a wider screen. */
export default function CardColumns({ children }: Props): ReactNode {
  const { isCompact } = useLayout();
  if (isCompact) return children;
  return (
    <View style={styles.columns}>
      {Children.map(children, (child) => (
        <View style={styles.column}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", gap: spacing.md },
  column: { flex: 1 },
});
