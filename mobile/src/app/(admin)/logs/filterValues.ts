import { calendarDateSchema } from "@hotcue/core/api/fields";
import {
  logEndpoints,
  type LogFilter,
  type ScanLogFilter,
  type UnlockLogFilter,
} from "@hotcue/core/api/logs";
import {
  SCAN_KIND_LABELS,
  SCAN_METHOD_LABELS,
  SCAN_RESULT_LABELS,
  UNLOCK_RESULT_LABELS,
} from "@hotcue/core/labels";
import { validateDateRange } from "@hotcue/core/rules/dateRange";
import { formatDate } from "@hotcue/core/time/format";
import { z } from "zod";
import { refineWithRule } from "@/src/lib/forms/refineWithRule";
import { listLabelOptions, type Option } from "@/src/lib/ui/options";

export type LogTab = "scans" | "unlocks" | "changes";

const scanFields = logEndpoints.exportScans.query.shape;
const unlockFields = logEndpoints.exportUnlocks.query.shape;

/** The filters of all tabs, so that the member and the dates persist across them. */
export const filterValuesSchema = refineWithRule(
  z.object({
    member: z.object({ id: z.string(), name: z.string() }).nullish(),
    from: calendarDateSchema.nullish(),
    to: calendarDateSchema.nullish(),
    scanResult: scanFields.result.nullable(),
    kind: scanFields.kind.nullable(),
    method: scanFields.method.nullable(),
    unlockResult: unlockFields.result.nullable(),
    doorId: unlockFields.doorId.nullable(),
  }),
  ({ from, to }) =>
    validateDateRange({ from: from ?? undefined, to: to ?? undefined }),
);

export type FilterValues = z.output<typeof filterValuesSchema>;

export type SelectFilter = {
  name: Exclude<keyof FilterValues, "member" | "from" | "to">;
  label: string;
  options: Option[];
};

export function listSelectFilters(
  tab: LogTab,
  doorOptions: Option[],
): SelectFilter[] {
  if (tab === "changes") return [];
  if (tab === "unlocks")
    return [
      {
        name: "unlockResult",
        label: "Result",
        options: listLabelOptions(UNLOCK_RESULT_LABELS),
      },
      { name: "doorId", label: "Door", options: doorOptions },
    ];
  return [
    {
      name: "scanResult",
      label: "Result",
      options: listLabelOptions({
        refused: "All refusals",
        ...SCAN_RESULT_LABELS,
        expired: "Expired or old code",
        not_allowed: "Not allowed or too early",
      }),
    },
    {
      name: "kind",
      label: "Type",
      options: listLabelOptions(SCAN_KIND_LABELS),
    },
    {
      name: "method",
      label: "Method",
      options: listLabelOptions(SCAN_METHOD_LABELS),
    },
  ];
}

/** Returns the name and display text of each filter that is set and applies to the current tab. */
export function listActiveFilters(
  values: FilterValues,
  selectFilters: SelectFilter[],
): Option<keyof FilterValues>[] {
  const { member, from, to } = values;
  const activeFilters: Option<keyof FilterValues>[] = [];
  if (member) activeFilters.push({ value: "member", label: member.name });
  for (const { name, label, options } of selectFilters) {
    if (!values[name]) continue;
    const option = options.find(({ value }) => value === values[name]);
    activeFilters.push({ value: name, label: option?.label ?? label });
  }
  if (from)
    activeFilters.push({
      value: "from",
      label: `From ${formatDate(from, "withYear")}`,
    });
  if (to)
    activeFilters.push({
      value: "to",
      label: `Through ${formatDate(to, "withYear")}`,
    });
  return activeFilters;
}

export function buildLogFilters(values: FilterValues): {
  scans: ScanLogFilter;
  unlocks: UnlockLogFilter;
  changes: LogFilter;
} {
  const sharedFilter = {
    userId: values.member?.id,
    from: values.from ?? undefined,
    to: values.to ?? undefined,
  };
  return {
    scans: {
      ...sharedFilter,
      result: values.scanResult ?? undefined,
      kind: values.kind ?? undefined,
      method: values.method ?? undefined,
    },
    unlocks: {
      ...sharedFilter,
      result: values.unlockResult ?? undefined,
      doorId: values.doorId ?? undefined,
    },
    changes: sharedFilter,
  };
}
