import { logEndpoints, type ScanLogFilter } from "@hotcue/core/api/logs";
import type { ScanLog } from "@hotcue/core/api/scan";
import { SCAN_KIND_LABELS, SCAN_METHOD_LABELS } from "@hotcue/core/labels";
import { getScanLabel } from "@hotcue/core/rules/scan";
import type { ReactElement } from "react";
import Badge from "@/src/components/Badge";
import AnnotatedCell from "@/src/components/DataTable/AnnotatedCell";
import type { Column } from "@/src/components/DataTable/types";
import LogTable from "@/src/components/LogTable";
import { SCAN_COLOR_TONES } from "@/src/constants/statusTones";
import { usePagedQuery } from "@/src/lib/api/paging";

const COLUMNS: Column<ScanLog>[] = [
  { title: "Name", renderCell: (log) => log.displayName ?? "Unknown code" },
  {
    title: "Result",
    flex: 1.3,
    renderCell: ({ result, color, reason }) => (
      <AnnotatedCell note={result === "ok" ? null : reason}>
        <Badge
          label={getScanLabel({ result, color })}
          tone={SCAN_COLOR_TONES[color]}
        />
      </AnnotatedCell>
    ),
  },
  {
    title: "Type",
    flex: 1.3,
    renderCell: ({ kind, hostName, eventTitle }) => (
      <AnnotatedCell note={hostName ? `Invited by ${hostName}` : eventTitle}>
        {kind && SCAN_KIND_LABELS[kind]}
      </AnnotatedCell>
    ),
  },
  {
    title: "Staff",
    renderCell: ({ staffName, method }) => (
      <AnnotatedCell
        note={method === "scan" ? null : SCAN_METHOD_LABELS[method]}
      >
        {staffName}
      </AnnotatedCell>
    ),
  },
];

type Props = { filters: ScanLogFilter };

export default function ScanLogTable({ filters }: Props): ReactElement {
  const source = usePagedQuery(logEndpoints.listScans, { query: filters });
  return (
    <LogTable
      source={source}
      label="Scans"
      filters={filters}
      columns={COLUMNS}
      empty={{
        icon: "maximize",
        title: "No scans yet",
        message:
          "Cards, guest passes and tickets appear here when staff check them at the door.",
      }}
    />
  );
}
