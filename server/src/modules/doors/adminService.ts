import type { DoorInput, LockDevice } from "@hotcue/core/api/doors";
import type { Page } from "@hotcue/core/api/paging";
import type { AppContext } from "../../context.ts";
import type { Executor } from "../../db/database.ts";
import { RefusalError } from "../../http/refusal.ts";
import { createArchivableService } from "../audit/archivableService.ts";
import { removeDoorFromTiers } from "../tiers/repository.ts";
import { doorRepository, type DoorRow } from "./repository.ts";

export const doorService = createArchivableService<DoorRow, DoorInput>({
  recordLabel: "door",
  repository: doorRepository,
  fieldLabels: {
    name: "name",
    lockDeviceId: "lock",
    disabledReason: "availability",
  },
  prepareArchive: (transaction, door) =>
    removeDoorFromTiers(transaction, door.id),
});

export async function assertDoorsExist(
  executor: Executor,
  doorIds: string[],
  field: string,
): Promise<void> {
  const doors = await doorRepository.listAll(executor);
  if (!doorIds.every((doorId) => doors.some((door) => door.id === doorId))) {
    throw new RefusalError(400, {
      code: "unknown_door",
      message:
        "A chosen door no longer exists. Reopen the form and choose again.",
      field,
    });
  }
}

export async function listLockDevices({
  lockGateway,
  logger,
}: AppContext): Promise<Page<LockDevice>> {
  if (!lockGateway)
    throw new RefusalError(409, {
      code: "locks_not_configured",
      message: "The lock service isn't set up yet.",
    });
  try {
    return { items: await lockGateway.listDevices() };
  } catch (error) {
    logger.warn({ err: error }, "lock device listing failed");
    throw new RefusalError(503, {
      code: "locks_unavailable",
      message: "The lock service is not answering.",
    });
  }
}
