import type { DeletionPreview } from "@hotcue/core/api/accountDeletion";
import { countUsableTicketsByEvent } from "@hotcue/core/rules/tickets";
import { getVenueTime, type AppContext } from "../../context.ts";
import { runInTransaction } from "../../db/database.ts";
import type { SessionUser } from "../auth/sessionRepository.ts";
import { revokeDevices } from "../auth/sessionService.ts";
import { listOwnTickets } from "../tickets/service.ts";
import { cancelBookingsAndPasses } from "../users/bookingsAndPasses.ts";
import { assertAnotherAdminRemains, isLastAdmin } from "../users/lastAdmin.ts";
import { lockUser } from "../users/repository.ts";
import { erasePersonalData } from "./repository.ts";

export async function previewAccountDeletion(
  context: AppContext,
  caller: SessionUser,
): Promise<DeletionPreview> {
  const tickets = await listOwnTickets(context, caller);
  return {
    lostTickets: countUsableTicketsByEvent(
      tickets.items,
      context.clock.getCurrentTime(),
    ),
    isLastAdmin: await isLastAdmin(context.database, caller),
  };
}

export function deleteAccount(
  context: AppContext,
  caller: SessionUser,
): Promise<void> {
  const venueTime = getVenueTime(context);
  return runInTransaction(context.database, async (transaction) => {
    const user = await lockUser(transaction, caller.id);
    if (!user) return;
    await assertAnotherAdminRemains(transaction, user);
    await cancelBookingsAndPasses(transaction, user.id, venueTime);
    await revokeDevices(transaction, user);
    await erasePersonalData(transaction, user, venueTime.now);
  });
}
