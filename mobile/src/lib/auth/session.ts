import {
  clearOfflineCache,
  restoreOfflineCache,
} from "@/src/lib/api/offlineCache";
import {
  clearSecrets,
  readSecret,
  SESSION_TOKEN_KEY,
  writeSecret,
} from "@/src/lib/auth/secretStore";
import { useClockStore } from "@/src/stores/clock";
import { useSessionStore } from "@/src/stores/session";

export async function startSession(token: string): Promise<void> {
  await writeSecret(SESSION_TOKEN_KEY, token);
  useSessionStore.setState({ token });
}

/** Shows Sign-in and removes the token, the code secrets and the cache from this device. */
export async function endSession(): Promise<void> {
  useSessionStore.setState({ token: null });
  await Promise.allSettled([clearOfflineCache(), clearSecrets()]);
}

/** Loads the stored session without using the network. */
export async function restoreSession(): Promise<void> {
  const token = await readSecret(SESSION_TOKEN_KEY);
  await Promise.all([
    token === null ? endSession() : restoreOfflineCache(),
    useClockStore.persist.rehydrate(),
  ]);
  useSessionStore.setState({ token, isRestored: true });
}
