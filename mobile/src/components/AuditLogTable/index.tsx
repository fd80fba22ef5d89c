import {
  logEndpoints,
  type AuditLog,
  type LogFilter,
} from "@hotcue/core/api/logs";
import type { ReactElement } from "react";
import type { Column } from "@/src/components/DataTable/types";
import LogTable from "@/src/components/LogTable";
import { usePagedQuery } from "@/src/lib/api/paging";

const COLUMNS: Column<AuditLog>[] = [
  { title: "Change", flex: 3, renderCell: (log) => log.description },
  { title: "Changed by", renderCell: (log) => log.adminName },
];

const MEMBER_COLUMN: Column<AuditLog> = {
  title: "Member",
  renderCell: (log) => log.userName,
};

type Props = { filters: LogFilter };

export default function AuditLogTable({ filters }: Props): ReactElement {
  const source = usePagedQuery(logEndpoints.listChanges, { query: filters });
  return (
    <LogTable
      source={source}
      label="Changes"
      filters={filters}
      columns={filters.userId ? COLUMNS : [...COLUMNS, MEMBER_COLUMN]}
      empty={{
        icon: "edit",
        title: "No changes yet",
        message: "Whatever an admin changes appears here, with who and when.",
      }}
    />
  );
}
