import {
  CODE_GENERATION_LAG_MS,
  generateRotatingCode,
  getWindowIndex,
} from "@hotcue/core/rules/qrCode";
import { keepPreviousData, skipToken, useQuery } from "@tanstack/react-query";
import { useCodeSecret, type CodeSubject } from "@/src/lib/codes/codeSecrets";
import { computeHmac } from "@/src/lib/codes/hmac";
import { useServerTime } from "@/src/lib/time/serverTime";

/** Returns the current code, undefined while the first one is computed, or null when this device cannot compute it. */
export function useRotatingCode(
  subject: CodeSubject,
): string | null | undefined {
  const secret = useCodeSecret(subject);
  const windowIndex = useServerTime((nowMs) =>
    getWindowIndex(nowMs - CODE_GENERATION_LAG_MS),
  );
  const { data: code, isError } = useQuery({
    queryKey: ["rotatingCode", subject, windowIndex, secret],
    queryFn: secret
      ? (): Promise<string> =>
          generateRotatingCode({ ...subject, windowIndex }, secret, computeHmac)
      : skipToken,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
  if (secret === null || isError) return null;
  // The placeholder bridges a rotation, but must not show the code of a previous `subject`.
  return code?.includes(subject.id) ? code : undefined;
}
