import { meEndpoints, type OwnUser, type Profile } from "@hotcue/core/api/me";
import { queryOptions, useSuspenseQuery } from "@tanstack/react-query";
import { callEndpoint, REQUEST_TIMEOUT_MS } from "@/src/lib/api/client";
import { queryClient } from "@/src/lib/api/queryClient";
import { getCacheOptions } from "@/src/lib/api/useEndpointQuery";
import { saveCodeSecret } from "@/src/lib/codes/codeSecrets";
import { syncClock } from "@/src/stores/clock";

type CachedProfile = Pick<Profile, "tier" | "venue"> & {
  user: Omit<OwnUser, "qrSecret">;
};

async function fetchProfile(signal: AbortSignal): Promise<CachedProfile> {
  const requestedAtMs = Date.now();
  const {
    user: { qrSecret, ...user },
    tier,
    venue,
    serverTime,
  } = await callEndpoint(meEndpoints.get, {}, { signal });
  // A response that waited while the app was suspended holds an old time, which would give expired codes.
  if (Date.now() - requestedAtMs <= REQUEST_TIMEOUT_MS) syncClock(serverTime);
  await saveCodeSecret({ kind: "member", id: user.id }, qrSecret);
  return { user, tier, venue };
}

export const profileQueryOptions = queryOptions({
  ...getCacheOptions(meEndpoints.get, {}),
  queryFn: ({ signal }) => fetchProfile(signal),
});

/** Returns the signed-in user, their tier and the venue. Signed-in screens mount only once it is loaded. */
export function useProfile(): CachedProfile {
  return useSuspenseQuery({ ...profileQueryOptions, refetchOnMount: false })
    .data;
}

export function refreshProfile(): void {
  void queryClient.refetchQueries(
    { queryKey: profileQueryOptions.queryKey },
    { cancelRefetch: false },
  );
}
