import type { AdminUser } from "@hotcue/core/api/users";
import { formatDate } from "@hotcue/core/time/format";

/** Returns "6 Feb 2027" or "No expiry"; null for a user with neither a tier nor a date. */
export function formatExpiry({
  tierName,
  expiresAt,
}: Pick<AdminUser, "tierName" | "expiresAt">): string | null {
  if (expiresAt !== null) return formatDate(expiresAt, "withYear");
  return tierName === null ? null : "No expiry";
}
