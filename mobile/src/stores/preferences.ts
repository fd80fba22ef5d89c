import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** Choices that belong to this device and not to the account. */
export const usePreferenceStore = create(
  persist(() => ({ isNotificationPromptDismissed: false }), {
    name: "hotcue.preferences",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
