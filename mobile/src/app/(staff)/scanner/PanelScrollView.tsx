import type { ReactElement, ReactNode } from "react";
import { RefreshControl, ScrollView, StyleSheet } from "react-native";
import { spacing } from "@/src/constants/layout";
import { usePullToRefresh } from "@/src/lib/ui/usePullToRefresh";

type Props = { children: ReactNode };

export default function PanelScrollView({ children }: Props): ReactElement {
  const refreshProps = usePullToRefresh();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      refreshControl={<RefreshControl {...refreshProps} />}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
});
