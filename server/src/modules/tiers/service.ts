import type { TierInput } from "@hotcue/core/api/tiers";
import { createArchivableService } from "../audit/archivableService.ts";
import { assertDoorsExist } from "../doors/adminService.ts";
import { tierRepository, type TierRow } from "./repository.ts";

/** Members keep an archived tier until an admin assigns another. */
export const tierService = createArchivableService<TierRow, TierInput>({
  recordLabel: "tier",
  repository: tierRepository,
  fieldLabels: {
    name: "name",
    privileges: "privileges",
    guestPassesPerMonth: "guest passes",
    doorIds: "doors",
    accessHours: "access hours",
    requiresBookingForDoorIds: "doors that need a booking",
  },
  validateValues: (
    transaction,
    { doorIds = [], requiresBookingForDoorIds = [] },
  ) =>
    assertDoorsExist(
      transaction,
      [...doorIds, ...requiresBookingForDoorIds],
      "doorIds",
    ),
});
