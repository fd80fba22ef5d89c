import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  setItemAsync as setSecureItemAsync,
} from "expo-secure-store";

export { deleteItemAsync, getItemAsync } from "expo-secure-store";

/** With the default accessibility, iOS refuses access while the phone is locked and restores the item to other phones. */
export function setItemAsync(key: string, value: string): Promise<void> {
  return setSecureItemAsync(key, value, {
    keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
}
