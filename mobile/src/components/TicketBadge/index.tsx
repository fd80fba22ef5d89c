import type { Ticket } from "@hotcue/core/api/tickets";
import { TICKET_STATE_LABELS } from "@hotcue/core/labels";
import { hasEventEnded } from "@hotcue/core/rules/events";
import type { ReactElement } from "react";
import Badge from "@/src/components/Badge";
import { TICKET_STATE_TONES } from "@/src/constants/statusTones";

type Props = { ticket: Ticket; now: Date };

export default function TicketBadge({
  ticket: { state, event },
  now,
}: Props): ReactElement {
  return state === "valid" && hasEventEnded(event, now) ? (
    <Badge label="Ended" tone="neutral" />
  ) : (
    <Badge
      label={TICKET_STATE_LABELS[state]}
      tone={TICKET_STATE_TONES[state]}
    />
  );
}
