import AsyncStorage from "@react-native-async-storage/async-storage";
import { configure } from "@testing-library/react-native";
import { format } from "node:util";
import { Dimensions, Share } from "react-native";
import "react-native-gesture-handler/jestSetup";
import { device, resetDevice } from "./device.ts";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/datetimepicker", () =>
  require("../mocks/dateTimePicker.tsx"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("../mocks/netInfo.ts"),
);
jest.mock("expo-audio", () => require("../mocks/audio.ts"));
jest.mock("expo-brightness", () => require("../mocks/brightness.ts"));
jest.mock("expo-camera", () => require("../mocks/camera.tsx"));
jest.mock("expo-clipboard", () => require("../mocks/clipboard.ts"));
jest.mock("expo-crypto", () => require("../mocks/crypto.ts"));
jest.mock("expo-file-system", () => require("../mocks/fileSystem.ts"));
jest.mock("expo-haptics", () => require("../mocks/haptics.ts"));
jest.mock("expo-notifications", () => require("../mocks/notifications.ts"));
jest.mock("expo-print", () => require("../mocks/print.ts"));
jest.mock("expo-secure-store", () => require("../mocks/secureStore.ts"));
jest.mock("expo-sharing", () => require("../mocks/sharing.ts"));
jest.mock("expo-web-browser", () => require("../mocks/webBrowser.ts"));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// react-native-drawer-layout triggers this warning on import.
const logWarning = console.warn;
console.warn = (message, ...values) => {
  if (!String(message).startsWith("InteractionManager has been deprecated"))
    logWarning(message, ...values);
};

// Each ReanimatedSwipeable logs this, because the worklets mock does not mark its callbacks as worklets.
const WORKLET_MOCK_ERROR_PATTERN = /callbacks in the gesture are worklets/;
const PHONE_DIMENSIONS = { width: 390, height: 844, scale: 3, fontScale: 1 };

const consoleErrors: string[] = [];

configure({ asyncUtilTimeout: 30_000 });
Dimensions.set({ window: PHONE_DIMENSIONS, screen: PHONE_DIMENSIONS });

beforeEach(async () => {
  // Responses and clock ticks arrive in real time, outside any act scope.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  resetDevice();
  await AsyncStorage.clear();
  jest
    .spyOn(console, "error")
    .mockImplementation((...values) => consoleErrors.push(format(...values)));
  jest.spyOn(Share, "share").mockImplementation(async ({ message }) => {
    device.sharedMessages.push(message);
    return { action: Share.sharedAction };
  });
});

afterEach(() => {
  expect(
    consoleErrors
      .splice(0)
      .filter((text) => !WORKLET_MOCK_ERROR_PATTERN.test(text)),
  ).toEqual([]);
});

// A toast's timer outlives its component, and would fire during the worker's next test file.
const startTimer = globalThis.setTimeout;
const timers: ReturnType<typeof setTimeout>[] = [];
globalThis.setTimeout = (...parameters) => {
  const timer = startTimer(...parameters);
  timers.push(timer);
  return timer;
};

afterAll(() => {
  for (const timer of timers) clearTimeout(timer);
});
