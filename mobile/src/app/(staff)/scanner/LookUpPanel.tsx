import { checkInEndpoints, type LookUpEntry } from "@hotcue/core/api/checkIn";
import { useState, type ReactElement, type ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import LookUpRow from "@/src/app/(staff)/scanner/LookUpRow";
import PanelScrollView from "@/src/app/(staff)/scanner/PanelScrollView";
import DividedList from "@/src/components/DividedList";
import EmptyState from "@/src/components/EmptyState";
import Notice from "@/src/components/Notice";
import QueryState from "@/src/components/QueryState";
import SearchBar from "@/src/components/SearchBar";
import { spacing } from "@/src/constants/layout";
import { useEndpointQuery } from "@/src/lib/api/useEndpointQuery";

type Props = {
  onCheckIn: (entry: LookUpEntry) => void;
  /** Shown while the search is empty. */
  children: ReactNode;
};

export default function LookUpPanel({
  onCheckIn,
  children,
}: Props): ReactElement {
  const [search, setSearch] = useState("");
  const query = useEndpointQuery(
    checkInEndpoints.lookUp,
    { query: { search } },
    { enabled: search !== "" },
  );

  function checkInEntry(entry: LookUpEntry): void {
    Keyboard.dismiss();
    onCheckIn(entry);
  }

  const results = (
    <QueryState query={query} isInline>
      {({ items, isTruncated }) => (
        <DividedList>
          {items.length === 0 && (
            <EmptyState
              isInline
              icon="search"
              title="Nobody found"
              message="Try part of the name, their e-mail address or the member who invited them."
            />
          )}
          {items.map((entry) => (
            <LookUpRow
              key={entry.subjectId}
              entry={entry}
              onCheckIn={() => checkInEntry(entry)}
            />
          ))}
          {isTruncated && (
            <Notice
              tone="info"
              message="More people match. Keep typing to narrow the list."
            />
          )}
        </DividedList>
      )}
    </QueryState>
  );

  return (
    <>
      <View style={styles.searchBar}>
        <SearchBar
          autoFocus
          placeholder="Name, e-mail or host"
          onSearch={setSearch}
        />
      </View>
      <PanelScrollView>{search === "" ? children : results}</PanelScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  searchBar: { padding: spacing.lg, paddingBottom: spacing.xs },
});
