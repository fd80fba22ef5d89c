import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "@/src/lib/device/secureStorage";

export const SESSION_TOKEN_KEY = "hotcue.sessionToken";

// The secure store cannot list its keys, so AsyncStorage holds one marker for each.
const MARKER_PREFIX = "secretKey:";

/** Returns null when `key` is absent or cannot be decrypted, as after a restore to another phone. */
export function readSecret(key: string): Promise<string | null> {
  return getItemAsync(key).catch(() => null);
}

/** `key` must match `[\w.-]+`. */
export async function writeSecret(key: string, value: string): Promise<void> {
  await Promise.all([
    AsyncStorage.setItem(MARKER_PREFIX + key, "1"),
    setItemAsync(key, value),
  ]);
}

export async function deleteSecret(key: string): Promise<void> {
  await deleteItemAsync(key);
  await AsyncStorage.removeItem(MARKER_PREFIX + key);
}

export async function listSecretKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys())
    .filter((key) => key.startsWith(MARKER_PREFIX))
    .map((key) => key.slice(MARKER_PREFIX.length));
}

/** A secret whose deletion fails keeps its marker, so the next call tries it again. */
export async function clearSecrets(): Promise<void> {
  // The iOS keychain keeps the token across a reinstall, which removes its marker.
  const keys = new Set([SESSION_TOKEN_KEY, ...(await listSecretKeys())]);
  await Promise.allSettled([...keys].map(deleteSecret));
}
