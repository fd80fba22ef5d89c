import {
  logEndpoints,
  type UnlockLog,
  type UnlockLogFilter,
} from "@hotcue/core/api/logs";
import { UNLOCK_RESULT_LABELS } from "@hotcue/core/labels";
import type { ReactElement } from "react";
import Badge from "@/src/components/Badge";
import AnnotatedCell from "@/src/components/DataTable/AnnotatedCell";
import type { Column } from "@/src/components/DataTable/types";
import LogTable from "@/src/components/LogTable";
import { UNLOCK_RESULT_TONES } from "@/src/constants/statusTones";
import { usePagedQuery } from "@/src/lib/api/paging";

const MEMBER_COLUMN: Column<UnlockLog> = {
  title: "Member",
  renderCell: (log) => log.userName,
};

const COLUMNS: Column<UnlockLog>[] = [
  { title: "Door", renderCell: (log) => log.doorName },
  {
    title: "Result",
    flex: 2,
    renderCell: ({ result, reason }) => (
      <AnnotatedCell note={result === "ok" ? null : reason}>
        <Badge
          label={UNLOCK_RESULT_LABELS[result]}
          tone={UNLOCK_RESULT_TONES[result]}
        />
      </AnnotatedCell>
    ),
  },
];

type Props = { filters: UnlockLogFilter };

export default function UnlockLogTable({ filters }: Props): ReactElement {
  const source = usePagedQuery(logEndpoints.listUnlocks, { query: filters });
  return (
    <LogTable
      source={source}
      label="Unlocks"
      filters={filters}
      columns={filters.userId ? COLUMNS : [MEMBER_COLUMN, ...COLUMNS]}
      empty={{
        icon: "unlock",
        title: "No unlocks yet",
        message: "Every tap on Unlock appears here, refused ones too.",
      }}
    />
  );
}
