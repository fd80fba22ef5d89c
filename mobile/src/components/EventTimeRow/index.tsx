import type { EventSummary } from "@hotcue/core/api/events";
import { formatDateTimeRange } from "@hotcue/core/time/format";
import type { ReactElement } from "react";
import IconRow from "@/src/components/IconRow";
import { useProfile } from "@/src/lib/resources/profile";

type Props = { event: EventSummary };

export default function EventTimeRow({ event }: Props): ReactElement {
  const { timeZone } = useProfile().venue;
  return (
    <IconRow
      icon="calendar"
      text={formatDateTimeRange(event.startsAt, event.endsAt, timeZone)}
    />
  );
}
