import type { UserStatus } from "@hotcue/core/model";
import { getMembershipStatus } from "@hotcue/core/rules/membership";
import { useProfile } from "@/src/lib/resources/profile";
import { useVenueTime } from "@/src/lib/time/useVenueTime";

/** Derives the status from the cached profile, so that a membership also lapses offline. */
export function useMembershipStatus(): UserStatus {
  return getMembershipStatus(useProfile().user, useVenueTime());
}
