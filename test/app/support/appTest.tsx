import { act, cleanup, render } from "@testing-library/react-native";
import axios from "axios";
import { AppState, Linking, type AppStateStatus } from "react-native";
import { startPushService } from "@/src/lib/device/pushService";
import { SESSION_TOKEN_KEY } from "@/src/lib/auth/secretStore";
import { createApp } from "@/src/startApp";
import { useClockStore } from "@/src/stores/clock";
import { startStandIn, type StandIn } from "../../standIn/standIn.ts";
import { DEFAULT_TEST_TIME, toInstant } from "../../support/venueTime.ts";
import { emitNetInfoState } from "../mocks/netInfo.ts";
import { device } from "./device.ts";

const getSystemTimeMs = Date.now;
const appStateListeners = new Set<(appState: AppStateStatus) => void>();
let unmountApp: (() => void) | undefined;

let clockOffsetMs = 0;
Date.now = () => getSystemTimeMs() + clockOffsetMs;

// The Node build of axios would send loopback requests through the host's HTTP_PROXY.
axios.defaults.proxy = false;

/** The stand-in of the current test. */
export let server: StandIn;

beforeEach(async () => {
  clockOffsetMs = 0;
  AppState.currentState = "active";
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  server = await startStandIn();
  setServerTime(DEFAULT_TEST_TIME);
});

afterEach(async () => {
  await cleanup();
  await server.stopServer();
});

/** Sets the stand-in's clock, which runs on from there. The app adopts it with its next profile request. */
export function setServerTime(wallClockText: string) {
  server.clock.setTime(new Date(toInstant(wallClockText)));
}

/** Advances the clocks of the device and the stand-in. Timers stay real. */
export function advanceTime(durationMs: number) {
  clockOffsetMs += durationMs;
}

export function setAirplaneMode(isEnabled: boolean) {
  server.isReachable = !isEnabled;
  emitNetInfoState(!isEnabled);
}

export function setAppState(appState: AppStateStatus) {
  AppState.currentState = appState;
  act(() => {
    for (const listener of appStateListeners) listener(appState);
  });
}

/**
 * Cold-starts the app at the link `path`, signed in as `user`. With null, the app starts from
 * whatever the device's storage holds, so a second call is a restart.
 */
export function renderApp(user: { token: string } | null, { path = "/" } = {}) {
  unmountApp?.();
  // `setState` would also overwrite the stored offset.
  useClockStore.getState().clockOffsetMs = 0;
  if (user) device.secureStore.set(SESSION_TOKEN_KEY, user.token);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`hotcue:/${path}`);
  const App = createApp({
    apiUrl: server.url,
    pushService: startPushService(),
  });
  unmountApp = render(<App />).unmount;
}
