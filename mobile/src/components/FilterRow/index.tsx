import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import ChipGroup, { type ChipGroupProps } from "@/src/components/ChipGroup";
import Row from "@/src/components/Row";
import SearchBar from "@/src/components/SearchBar";
import { useLayout } from "@/src/lib/ui/useLayout";

type Props<Value> = ChipGroupProps<Value> & {
  placeholder: string;
  onSearch: (text: string) => void;
};

/** A search bar with a chip group, which is below it on a phone and beside it on a wider screen. */
export default function FilterRow<Value extends string | undefined>({
  placeholder,
  onSearch,
  ...chipProps
}: Props<Value>): ReactElement {
  const { isCompact } = useLayout();
  return (
    <Row isWrapping={!isCompact} style={isCompact && styles.stacked}>
      <View style={!isCompact && styles.search}>
        <SearchBar placeholder={placeholder} onSearch={onSearch} />
      </View>
      <ChipGroup<Value> {...chipProps} />
    </Row>
  );
}

const styles = StyleSheet.create({
  stacked: { alignItems: "stretch", flexDirection: "column" },
  search: { flex: 1, minWidth: 280 },
});
