import {
  guestPassEndpoints,
  type GuestPass,
  type GuestPassAllowance,
} from "@hotcue/core/api/guestPasses";
import { formatDate } from "@hotcue/core/time/format";
import type { UseQueryResult } from "@tanstack/react-query";
import { setStringAsync } from "expo-clipboard";
import { useEndpointQuery } from "@/src/lib/api/useEndpointQuery";
import { shareLink } from "@/src/lib/device/share";
import { showToast } from "@/src/lib/ui/toast";

export function useGuestPassAllowance(): UseQueryResult<GuestPassAllowance> {
  return useEndpointQuery(
    guestPassEndpoints.list,
    { query: { limit: 1 } },
    { transform: async ({ allowance }) => allowance },
  );
}

/** Never rejects: after an invite, a rejection would keep the form open for a pass that already exists. */
export function shareGuestPass(
  { guestName, visitDate, url }: GuestPass,
  venueName: string,
): Promise<void> {
  return shareLink({
    message: `${guestName}, here's your guest pass for ${venueName} on ${formatDate(visitDate, "long")}.`,
    url,
  }).catch(() =>
    showToast(
      "The pass is ready, but sharing didn't open. Copy its link instead.",
      "danger",
    ),
  );
}

export async function copyGuestPassLink({ url }: GuestPass): Promise<void> {
  if (await setStringAsync(url)) showToast("Link copied");
  else showToast("The link couldn't be copied. Share it instead.", "danger");
}
