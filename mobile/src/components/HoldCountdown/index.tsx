import { SEAT_HOLD_MINUTES } from "@hotcue/core/rules/orders";
import type { ReactElement } from "react";
import IconRow from "@/src/components/IconRow";
import ProgressBar from "@/src/components/ProgressBar";
import { formatCountdown, useSecondsUntil } from "@/src/lib/time/serverTime";

type Props = { holdExpiresAt: string };

export default function HoldCountdown({ holdExpiresAt }: Props): ReactElement {
  const secondCount = useSecondsUntil(Date.parse(holdExpiresAt));
  return (
    <>
      <IconRow
        icon="clock"
        variant="bodyStrong"
        text={
          secondCount > 0
            ? `Seats held for ${formatCountdown(secondCount)}`
            : "The hold has ended. We're checking whether you paid."
        }
      />
      <ProgressBar
        label="Time left to pay"
        value={secondCount}
        max={SEAT_HOLD_MINUTES * 60}
      />
    </>
  );
}
