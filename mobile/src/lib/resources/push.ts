import { meEndpoints } from "@hotcue/core/api/me";
import { skipToken, useQuery } from "@tanstack/react-query";
import { callEndpoint } from "@/src/lib/api/client";
import { getDependencies } from "@/src/lib/startup/dependencies";
import type { PushPermission, PushService } from "@/src/lib/device/pushService";

type PushRegistration = {
  /** Undefined in the browser and while loading. */
  permission: PushPermission | undefined;
  requestPermission: () => Promise<void>;
};

/** Without permission the token is removed, so that the server sends e-mail instead. */
async function registerPushToken(
  pushService: PushService,
  permission: PushPermission,
): Promise<void> {
  const pushToken =
    permission === "granted" ? await pushService.getToken() : null;
  await callEndpoint(meEndpoints.update, { body: { pushToken } });
}

async function synchronizePermission(
  pushService: PushService,
): Promise<PushPermission> {
  const permission = await pushService.getPermission();
  // A failure is repeated at the next return to the foreground.
  registerPushToken(pushService, permission).catch(() => undefined);
  return permission;
}

/** Reads the permission, and updates the server's token, at start-up and at each return to the foreground. */
export function usePushRegistration(): PushRegistration {
  const { pushService } = getDependencies();
  const { data: permission, refetch } = useQuery({
    queryKey: ["pushPermission"],
    queryFn: pushService ? () => synchronizePermission(pushService) : skipToken,
    refetchOnMount: false,
  });
  return {
    permission,
    requestPermission: async () => {
      await pushService?.requestPermission();
      await refetch();
    },
  };
}
