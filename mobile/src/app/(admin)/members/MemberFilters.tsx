import type { UserCounts, UserFilter } from "@hotcue/core/api/users";
import { formatNumber, USER_STATUS_LABELS } from "@hotcue/core/labels";
import type { ReactElement } from "react";
import FilterRow from "@/src/components/FilterRow";
import type { Option } from "@/src/lib/ui/options";

const FILTER_OPTIONS: Option<UserFilter | undefined>[] = [
  { value: undefined, label: "All" },
  { value: "pending", label: USER_STATUS_LABELS.pending },
  { value: "expiring", label: "Expiring soon" },
  { value: "expired", label: USER_STATUS_LABELS.expired },
  { value: "suspended", label: USER_STATUS_LABELS.suspended },
];

/** Returns undefined, which selects all members, for text that names no chip. */
export function parseFilter(text: string | undefined): UserFilter | undefined {
  return FILTER_OPTIONS.find(({ value }) => value === text)?.value;
}

type Props = {
  filter: UserFilter | undefined;
  counts: UserCounts | undefined;
  onFilter: (filter: UserFilter | undefined) => void;
  onSearch: (text: string) => void;
};

export default function MemberFilters({
  filter,
  counts,
  onFilter,
  onSearch,
}: Props): ReactElement {
  const options = FILTER_OPTIONS.map(({ value, label }) => ({
    value,
    label: counts
      ? `${label} (${formatNumber(counts[value ?? "all"])})`
      : label,
  }));
  return (
    <FilterRow
      placeholder="Search by name or e-mail"
      onSearch={onSearch}
      label="Status"
      options={options}
      value={filter}
      onChange={onFilter}
    />
  );
}
