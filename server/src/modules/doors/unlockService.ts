import {
  LOCK_ERROR_MESSAGE,
  LOCK_TIMEOUT_MS,
  type UnlockResponse,
} from "@hotcue/core/api/doors";
import { evaluateDoorAccess } from "@hotcue/core/rules/doorAccess";
import { randomUUID } from "node:crypto";
import { setTimeout as delay } from "node:timers/promises";
import { getVenueTime, type AppContext } from "../../context.ts";
import { requireRecord } from "../../http/refusal.ts";
import { runWithTimeout } from "../../timeout.ts";
import { loadAccessInput } from "./accessService.ts";
import {
  completeUnlockLog,
  doorRepository,
  getUnlockLog,
  insertUnlockLog,
  type DoorRow,
  type UnlockLogRow,
} from "./repository.ts";

const LOCK_ERROR: UnlockResponse = {
  result: "lock_error",
  reason: LOCK_ERROR_MESSAGE,
};

/** A log that is pending for longer than this belongs to a process that crashed. */
const MAX_PENDING_MS = LOCK_TIMEOUT_MS + 1_000;
const POLL_INTERVAL_MS = 100;

async function sendLockCommand(
  { lockGateway, logger }: AppContext,
  door: DoorRow,
): Promise<UnlockResponse> {
  if (!lockGateway)
    return {
      result: "lock_error",
      reason: "Unlocking from the app isn't set up yet. Please ask staff.",
    };
  try {
    const outcome = await runWithTimeout(LOCK_TIMEOUT_MS, (signal) =>
      lockGateway.open(door.lockDeviceId, signal),
    );
    if (outcome === "ok")
      return { result: "ok", reason: `${door.name} unlocked` };
    logger.warn({ doorId: door.id }, "lock did not open");
  } catch (error) {
    logger.warn({ doorId: door.id, err: error }, "lock command failed");
  }
  return LOCK_ERROR;
}

/** Returns the result of another request's command, or null if that request was abandoned. */
async function waitForUnlockResult(
  { database, clock }: AppContext,
  pendingLog: UnlockLogRow,
): Promise<UnlockResponse | null> {
  const ageMs = Math.abs(
    clock.getCurrentTime().getTime() - Date.parse(pendingLog.at),
  );
  const deadlineMs = performance.now() + MAX_PENDING_MS - ageMs;
  while (performance.now() < deadlineMs) {
    await delay(POLL_INTERVAL_MS);
    const log = await getUnlockLog(database, pendingLog.id);
    if (!log.isPending) return log;
  }
  await completeUnlockLog(database, pendingLog.id);
  // After waiting, too little of the app's timeout is left for a command of our own.
  return ageMs < MAX_PENDING_MS ? LOCK_ERROR : null;
}

// The log is written before the command, so a crash cannot leave an opened door unlogged.
// Its unique index also makes concurrent requests share one command.
async function openDoorOnce(
  context: AppContext,
  userId: string,
  door: DoorRow,
): Promise<UnlockResponse> {
  const logId = randomUUID();
  const at = context.clock.getCurrentTime().toISOString();
  const log = await insertUnlockLog(context.database, {
    ...LOCK_ERROR,
    id: logId,
    userId,
    doorId: door.id,
    at,
    isPending: true,
  });
  if (log.id !== logId)
    return (
      (await waitForUnlockResult(context, log)) ??
      openDoorOnce(context, userId, door)
    );
  const response = await sendLockCommand(context, door);
  // The door may be open by now, so the member gets the lock's answer even if it cannot be stored.
  await completeUnlockLog(context.database, logId, response).catch(
    (error: unknown) =>
      context.logger.error(
        { err: error, logId, result: response.result },
        "unlock result not stored",
      ),
  );
  return response;
}

export async function unlockDoor(
  context: AppContext,
  userId: string,
  doorId: string,
): Promise<UnlockResponse> {
  const venueTime = getVenueTime(context);
  const [storedDoor, accessInput] = await Promise.all([
    doorRepository.findById(context.database, doorId),
    loadAccessInput(context.database, userId, venueTime.now),
  ]);
  const door = requireRecord(storedDoor, "door");
  const { isAllowed, reason } = evaluateDoorAccess(
    { ...accessInput, door },
    venueTime,
  );
  if (isAllowed) return openDoorOnce(context, userId, door);
  return insertUnlockLog(context.database, {
    userId,
    doorId,
    result: "denied",
    reason,
    at: venueTime.now.toISOString(),
  });
}
