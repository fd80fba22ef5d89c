import { logEndpoints } from "@hotcue/core/api/logs";
import { useState, type ReactElement } from "react";
import FilterBar from "@/src/app/(admin)/logs/FilterBar";
import {
  buildLogFilters,
  type FilterValues,
  type LogTab,
} from "@/src/app/(admin)/logs/filterValues";
import AuditLogTable from "@/src/components/AuditLogTable";
import ExportButton from "@/src/components/ExportButton";
import ScanLogTable from "@/src/components/ScanLogTable";
import Screen from "@/src/components/Screen";
import SegmentedControl from "@/src/components/SegmentedControl";
import UnlockLogTable from "@/src/components/UnlockLogTable";
import { useAppNavigation, useScreenParams } from "@/src/lib/ui/navigation";
import { listLabelOptions } from "@/src/lib/ui/options";

const TAB_OPTIONS = listLabelOptions<LogTab>({
  scans: "Scans",
  unlocks: "Unlocks",
  changes: "Changes",
});

const EXPORT_ENDPOINTS = {
  scans: logEndpoints.exportScans,
  unlocks: logEndpoints.exportUnlocks,
  changes: logEndpoints.exportChanges,
};

export default function LogsPage(): ReactElement {
  const { openScreen } = useAppNavigation();
  const params = useScreenParams<"AdminLogs">();
  const tab =
    TAB_OPTIONS.find(({ value }) => value === params.tab)?.value ?? "scans";
  const [filterValues, setFilterValues] = useState<FilterValues>({});
  const filters = buildLogFilters(filterValues);
  return (
    <Screen
      title="Logs"
      width="wide"
      action={
        <ExportButton
          endpoint={EXPORT_ENDPOINTS[tab]}
          input={{ query: filters[tab] }}
          fileName={tab}
        />
      }
    >
      <SegmentedControl
        options={TAB_OPTIONS}
        value={tab}
        onChange={(value) => openScreen("AdminLogs", { tab: value })}
      />
      <FilterBar tab={tab} values={filterValues} onChange={setFilterValues} />
      {tab === "scans" && <ScanLogTable filters={filters.scans} />}
      {tab === "unlocks" && <UnlockLogTable filters={filters.unlocks} />}
      {tab === "changes" && <AuditLogTable filters={filters.changes} />}
    </Screen>
  );
}
