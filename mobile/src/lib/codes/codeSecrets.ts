import type { RotatingCode } from "@hotcue/core/rules/qrCode";
import { useQuery } from "@tanstack/react-query";
import { queryClient } from "@/src/lib/api/queryClient";
import {
  deleteSecret,
  listSecretKeys,
  readSecret,
  writeSecret,
} from "@/src/lib/auth/secretStore";
import { useSessionStore } from "@/src/stores/session";

export type CodeSubject = Pick<RotatingCode, "kind" | "id">;

function getSecretKey({ kind, id }: CodeSubject): string {
  return `hotcue.codeSecret.${kind}.${id}`;
}

/** Stores the secret of a card or ticket. A code on screen switches to it at once. */
export async function saveCodeSecret(
  subject: CodeSubject,
  secret: string,
): Promise<void> {
  const key = getSecretKey(subject);
  const { token } = useSessionStore.getState();
  if (token === null || queryClient.getQueryData([key]) === secret) return;
  await writeSecret(key, secret);
  // A read that started before the write would restore the previous value.
  await queryClient.cancelQueries({ queryKey: [key] });
  // A sign-out during the write has deleted the secret; caching it would make the next session skip its write.
  if (useSessionStore.getState().token === token)
    queryClient.setQueryData([key], secret);
}

/** Returns undefined while the store is being read, and null when it has no secret for `subject`. */
export function useCodeSecret(subject: CodeSubject): string | null | undefined {
  const key = getSecretKey(subject);
  return useQuery({
    queryKey: [key],
    queryFn: () => readSecret(key),
    staleTime: Infinity,
  }).data;
}

/** Deletes every stored secret of `kind` except those of `retainedIds`. */
export async function pruneCodeSecrets(
  kind: CodeSubject["kind"],
  retainedIds: string[],
): Promise<void> {
  const prefix = getSecretKey({ kind, id: "" });
  const staleKeys = (await listSecretKeys()).filter(
    (key) =>
      key.startsWith(prefix) && !retainedIds.includes(key.slice(prefix.length)),
  );
  for (const key of staleKeys) queryClient.removeQueries({ queryKey: [key] });
  await Promise.allSettled(staleKeys.map(deleteSecret));
}
