import { device } from "../support/device.ts";

function openStore(key: string) {
  if (!/^[\w.-]+$/.test(key))
    throw new Error(`key must match [\\w.-]+, received "${key}"`);
  if (device.isSecureStoreFailing)
    throw new Error("The keystore is unavailable");
  return device.secureStore;
}

export async function getItemAsync(key: string) {
  return openStore(key).get(key) ?? null;
}

export async function setItemAsync(key: string, value: string) {
  openStore(key).set(key, value);
}

export async function deleteItemAsync(key: string) {
  openStore(key).delete(key);
}
