import {
  doorEndpoints,
  LOCK_TIMEOUT_MS,
  type MemberDoor,
} from "@hotcue/core/api/doors";
import { SECOND_MS } from "@hotcue/core/time/units";
import type { ReactElement } from "react";
import Button from "@/src/components/Button";
import ListRow from "@/src/components/ListRow";
import { useEndpointMutation } from "@/src/lib/api/useEndpointMutation";
import { showToast } from "@/src/lib/ui/toast";
import { useIsOffline } from "@/src/stores/connectivity";

/** Longer than the server's lock timeout, so that a slow lock is not reported as being offline. */
const UNLOCK_TIMEOUT_MS = LOCK_TIMEOUT_MS + 5 * SECOND_MS;
/** The button stays busy at least this long, since a lock can answer between the taps of a double tap. */
const DOUBLE_TAP_INTERVAL_MS = 500;

type Props = { door: MemberDoor };

export default function DoorRow({ door }: Props): ReactElement {
  const isOffline = useIsOffline();
  const unlockMutation = useEndpointMutation(doorEndpoints.unlock, {
    timeoutMs: UNLOCK_TIMEOUT_MS,
  });
  const canUnlock = door.isAllowed && !isOffline;

  async function unlockDoor(): Promise<void> {
    const [{ result, reason }] = await Promise.all([
      unlockMutation.mutateAsync({ params: { id: door.id } }),
      new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS)),
    ]);
    if (result === "ok") showToast(`${door.name} unlocked`);
    else showToast(reason, "danger");
  }

  return (
    <ListRow
      title={door.name}
      subtitle={
        door.isAllowed && isOffline
          ? "Unlocking needs a connection"
          : door.reason
      }
    >
      <Button
        label="Unlock"
        accessibilityLabel={`Unlock ${door.name}`}
        icon={canUnlock ? "unlock" : "lock"}
        isDisabled={!canUnlock}
        onPress={unlockDoor}
      />
    </ListRow>
  );
}
