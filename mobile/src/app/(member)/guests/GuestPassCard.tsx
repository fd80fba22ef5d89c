import type { GuestPass } from "@hotcue/core/api/guestPasses";
import { GUEST_PASS_STATE_LABELS } from "@hotcue/core/labels";
import type { VenueTime } from "@hotcue/core/model";
import { getGuestPassState } from "@hotcue/core/rules/guestPasses";
import { formatRelativeDate } from "@hotcue/core/time/format";
import { getWallClockTime } from "@hotcue/core/time/venueTime";
import type { ReactElement } from "react";
import GuestPassActions from "@/src/app/(member)/guests/GuestPassActions";
import SwipeToRevoke from "@/src/app/(member)/guests/SwipeToRevoke";
import Badge from "@/src/components/Badge";
import Card from "@/src/components/Card";
import IconRow from "@/src/components/IconRow";
import ListRow from "@/src/components/ListRow";
import { GUEST_PASS_STATE_TONES } from "@/src/constants/statusTones";
import { useVenueTime } from "@/src/lib/time/useVenueTime";

type Props = { pass: GuestPass; onRevoke: () => void };

function formatVisit(
  { visitDate, checkedInAt }: GuestPass,
  venueTime: VenueTime,
): string {
  const dateText = formatRelativeDate(visitDate, venueTime);
  return checkedInAt
    ? `${dateText} · arrived ${getWallClockTime(checkedInAt, venueTime.timeZone)}`
    : dateText;
}

export default function GuestPassCard({ pass, onRevoke }: Props): ReactElement {
  const venueTime = useVenueTime();
  const state = getGuestPassState(pass, venueTime);
  const tone = GUEST_PASS_STATE_TONES[state];
  const card = (
    <Card tone={tone} role="group" aria-label={`Pass for ${pass.guestName}`}>
      <ListRow title={pass.guestName} subtitle={formatVisit(pass, venueTime)}>
        <Badge label={GUEST_PASS_STATE_LABELS[state]} tone={tone} />
      </ListRow>
      {pass.note ? <IconRow icon="file-text" text={pass.note} /> : null}
      {state === "active" && (
        <GuestPassActions pass={pass} onRevoke={onRevoke} />
      )}
    </Card>
  );
  return state === "active" ? (
    <SwipeToRevoke onRevoke={onRevoke}>{card}</SwipeToRevoke>
  ) : (
    card
  );
}
