import { adminDoorEndpoints } from "@hotcue/core/api/doors";
import { MAX_PAGE_SIZE } from "@hotcue/core/api/paging";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import FilterChip from "@/src/app/(admin)/logs/FilterChip";
import FilterModal from "@/src/app/(admin)/logs/FilterModal";
import {
  listActiveFilters,
  listSelectFilters,
  type FilterValues,
  type LogTab,
} from "@/src/app/(admin)/logs/filterValues";
import MemberMatches from "@/src/app/(admin)/logs/MemberMatches";
import Button from "@/src/components/Button";
import Row from "@/src/components/Row";
import SearchBar from "@/src/components/SearchBar";
import { useEndpointQuery } from "@/src/lib/api/useEndpointQuery";
import { listRecordOptions } from "@/src/lib/ui/options";

type Props = {
  tab: LogTab;
  values: FilterValues;
  onChange: (values: FilterValues) => void;
};

export default function FilterBar({
  tab,
  values,
  onChange,
}: Props): ReactElement {
  const [search, setSearch] = useState("");
  // SearchBar owns its text; a new key remounts it empty.
  const [searchBarKey, setSearchBarKey] = useState(0);
  const [isModalOpen, setIsModalOpen] = useState(false);
  const { data: doorPage } = useEndpointQuery(
    adminDoorEndpoints.list,
    { query: { limit: MAX_PAGE_SIZE } },
    { enabled: tab === "unlocks" },
  );
  const selectFilters = listSelectFilters(
    tab,
    listRecordOptions(doorPage?.items ?? []),
  );
  const activeFilters = listActiveFilters(values, selectFilters);

  function selectMember(member: FilterValues["member"]): void {
    onChange({ ...values, member });
    setSearch("");
    setSearchBarKey(searchBarKey + 1);
  }

  return (
    <>
      <Row>
        <View style={styles.search}>
          <SearchBar
            key={searchBarKey}
            placeholder="Find a member"
            onSearch={setSearch}
          />
        </View>
        <Button
          label="Filters"
          icon="filter"
          variant="secondary"
          onPress={() => setIsModalOpen(true)}
        />
      </Row>
      {search !== "" && (
        <MemberMatches search={search} onSelect={selectMember} />
      )}
      {activeFilters.length > 0 && (
        <Row isWrapping>
          {activeFilters.map(({ value: name, label }) => (
            <FilterChip
              key={name}
              label={label}
              onRemove={() => onChange({ ...values, [name]: null })}
            />
          ))}
        </Row>
      )}
      {isModalOpen && (
        <FilterModal
          values={values}
          selectFilters={selectFilters}
          onApply={onChange}
          onClose={() => setIsModalOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ search: { flex: 1 } });
