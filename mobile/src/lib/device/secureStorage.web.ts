import AsyncStorage from "@react-native-async-storage/async-storage";

// Browsers have no keychain. AsyncStorage is `localStorage` there, guarded by the content security policy.
export const {
  getItem: getItemAsync,
  setItem: setItemAsync,
  removeItem: deleteItemAsync,
} = AsyncStorage;
