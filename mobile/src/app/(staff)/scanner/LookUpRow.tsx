import type { LookUpEntry } from "@hotcue/core/api/checkIn";
import { SCAN_KIND_LABELS } from "@hotcue/core/labels";
import { getScanLabel, isEarlyTicket } from "@hotcue/core/rules/scan";
import type { ReactElement } from "react";
import Badge from "@/src/components/Badge";
import Button from "@/src/components/Button";
import ListRow from "@/src/components/ListRow";
import { SCAN_COLOR_TONES } from "@/src/constants/statusTones";
import {
  describeSubject,
  formatTicketCounts,
} from "@/src/lib/scanner/scanText";

type Props = { entry: LookUpEntry; onCheckIn: () => void };

export default function LookUpRow({ entry, onCheckIn }: Props): ReactElement {
  const { kind, displayName, email, ticketCounts, decision } = entry;
  const isValid = decision.result === "ok";
  const subtitleLines = [
    email !== displayName && email,
    describeSubject(entry),
    ticketCounts?.totalCount && formatTicketCounts(ticketCounts),
    !isValid && decision.reason,
  ];
  return (
    <ListRow
      title={displayName}
      subtitle={subtitleLines.filter(Boolean).join("\n")}
    >
      {isValid || isEarlyTicket({ kind, ...decision }) ? (
        <Button
          label="Check in"
          accessibilityLabel={`Check in ${displayName}, ${SCAN_KIND_LABELS[kind].toLowerCase()}`}
          variant={isValid ? "primary" : "secondary"}
          onPress={onCheckIn}
        />
      ) : (
        <Badge
          label={getScanLabel(decision)}
          tone={SCAN_COLOR_TONES[decision.color]}
        />
      )}
    </ListRow>
  );
}
