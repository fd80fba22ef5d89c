import { FlashList } from "@shopify/flash-list";
import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Button from "@/src/components/Button";
import QueryState from "@/src/components/QueryState";
import { spacing } from "@/src/constants/layout";
import { usePullToRefresh } from "@/src/lib/ui/usePullToRefresh";

const CELL_PADDING = spacing.md / 2;

type Props<Item> = {
  query: UseInfiniteQueryResult<Item[]>;
  renderItem: (item: Item) => ReactElement;
  /** Shown when the list has loaded and has no items. */
  empty: ReactElement;
  /** Scrolls with the items. */
  header?: ReactNode;
  columnCount?: number;
};

/** A recycling list that loads more at its end. Its `Screen` needs `isScrollable={false}`. */
export default function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  columnCount = 1,
}: Props<Item>): ReactElement {
  const refreshProps = usePullToRefresh();

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching && !query.isError)
      void query.fetchNextPage();
  }

  return (
    <View style={styles.list}>
      <FlashList
        {...refreshProps}
        data={query.data}
        numColumns={columnCount}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <View style={styles.cell}>{renderItem(item)}</View>
        )}
        onEndReached={loadNextPage}
        // Anchoring would keep an item that is added at the top out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          header ? <View style={styles.cell}>{header}</View> : null
        }
        ListEmptyComponent={
          <View style={styles.cell}>
            <QueryState query={query}>{() => empty}</QueryState>
          </View>
        }
        ListFooterComponent={
          query.hasNextPage ? (
            <View style={styles.cell}>
              <Button
                label="Show more"
                variant="light"
                isLoading={query.isFetchingNextPage}
                onPress={() => query.fetchNextPage()}
              />
            </View>
          ) : null
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The list extends into the page margin so that it does not clip card shadows.
  list: { flex: 1, marginHorizontal: -spacing.md },
  content: { paddingHorizontal: CELL_PADDING },
  cell: {
    flexGrow: 1,
    gap: spacing.md,
    paddingBottom: spacing.md,
    paddingHorizontal: CELL_PADDING,
  },
});
