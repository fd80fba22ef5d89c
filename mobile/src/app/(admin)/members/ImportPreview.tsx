import type { ImportReport } from "@hotcue/core/api/memberImport";
import { formatCount, formatUserName } from "@hotcue/core/labels";
import type { ReactElement } from "react";
import AppText from "@/src/components/AppText";
import Badge from "@/src/components/Badge";
import CountTiles from "@/src/components/CountTiles";
import DividedList from "@/src/components/DividedList";
import ListRow from "@/src/components/ListRow";
import Notice from "@/src/components/Notice";
import { formatExpiry } from "@/src/lib/resources/members";

type Props = { report: ImportReport };

function formatWarning({
  message,
  rowCount,
  rowNumbers,
}: ImportReport["warnings"][number]): string {
  const unlistedCount = rowCount - rowNumbers.length;
  const suffix =
    unlistedCount > 0 ? ` and ${formatCount(unlistedCount, "other")}` : "";
  return `${message} ${rowCount === 1 ? "Row" : "Rows"} ${rowNumbers.join(", ")}${suffix}.`;
}

function describeChange(change: ImportReport["changes"][number]): string {
  const details = change.isNew
    ? [change.tierName ?? "No tier", formatExpiry(change)]
    : [`Changes: ${change.description}`];
  return [change.displayName && change.email, ...details]
    .filter(Boolean)
    .join(" · ");
}

function renderUnlistedCount(count: number, noun: string): ReactElement | null {
  return count > 0 ? (
    <AppText variant="secondary">{`And ${formatCount(count, `more ${noun}`)}.`}</AppText>
  ) : null;
}

function renderErrors({ errors, errorCount }: ImportReport): ReactElement {
  return (
    <>
      <Notice
        tone="danger"
        message={`Nothing is imported until the file has no errors. Fix ${formatCount(errorCount, "row")}, then choose it again.`}
      />
      <DividedList>
        {errors.map(({ rowNumber, message }) => (
          <ListRow
            key={rowNumber}
            title={`Row ${rowNumber}`}
            subtitle={message}
          />
        ))}
        {renderUnlistedCount(errorCount - errors.length, "row")}
      </DividedList>
    </>
  );
}

function renderChanges({
  changes,
  warnings,
  ignoredColumns,
  createdCount,
  updatedCount,
}: ImportReport): ReactElement {
  return (
    <>
      {changes.length === 0 && (
        <Notice
          tone="success"
          message="No changes. Your members already match this file."
        />
      )}
      {warnings.map((warning) => (
        <Notice
          key={warning.message}
          tone="warning"
          message={formatWarning(warning)}
        />
      ))}
      {ignoredColumns.length > 0 && (
        <Notice
          tone="info"
          message={`Columns that are not imported: ${ignoredColumns.join(", ")}.`}
        />
      )}
      <DividedList>
        {changes.map((change) => (
          <ListRow
            key={change.rowNumber}
            title={formatUserName(change)}
            subtitle={describeChange(change)}
          >
            <Badge
              label={change.isNew ? "New" : "Changed"}
              tone={change.isNew ? "success" : "info"}
            />
          </ListRow>
        ))}
        {renderUnlistedCount(
          createdCount + updatedCount - changes.length,
          "member",
        )}
      </DividedList>
    </>
  );
}

export default function ImportPreview({ report }: Props): ReactElement {
  return (
    <>
      <CountTiles
        tiles={[
          {
            label: "New",
            count: report.createdCount,
            icon: "user-plus",
            iconColor: "success",
          },
          {
            label: "Changed",
            count: report.updatedCount,
            icon: "edit",
            iconColor: "action",
          },
          {
            label: "Unchanged",
            count: report.unchangedCount,
            icon: "check",
            iconColor: "textSecondary",
          },
        ]}
      />
      {report.errorCount > 0 ? renderErrors(report) : renderChanges(report)}
    </>
  );
}
