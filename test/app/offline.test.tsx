import { healthEndpoint } from "@hotcue/core/api/health";
import { meEndpoints } from "@hotcue/core/api/me";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "@hotcue/core/time/units";
import { screen, waitFor } from "@testing-library/react-native";
import { createDoorScenario } from "../support/doorScenario.ts";
import { verifyCodeText } from "../support/rotatingCode.ts";
import { createTestMember } from "../support/factories.ts";
import { emitNetInfoState } from "./mocks/netInfo.ts";
import {
  advanceTime,
  renderApp,
  server,
  setAirplaneMode,
  setAppState,
} from "./support/appTest.tsx";
import { device } from "./support/device.ts";
import {
  pressButton,
  readAsyncStorage,
  readQrCode,
  waitForValidCode,
  waitUntilCached,
} from "./support/queries.ts";

async function renderSyncedApp() {
  const { member, frontDoor } = await createDoorScenario(server);
  renderApp(member);
  await waitUntilCached(frontDoor.name);
  return member;
}

function findUnlockButton({ disabled }: { disabled: boolean }) {
  return screen.findByRole("button", { name: "Unlock Front door", disabled });
}

test("acceptance check 10: after a cold start in airplane mode, the card rotates and Unlock is disabled", async () => {
  const member = await renderSyncedApp();
  setAirplaneMode(true);
  advanceTime(30 * DAY_MS);

  renderApp(null);

  expect(await screen.findByText("Offline")).toBeOnTheScreen();
  expect(await findUnlockButton({ disabled: true })).toBeOnTheScreen();
  await pressButton("Show card");
  expect(
    await verifyCodeText(server, await readQrCode(), member.qrSecret),
  ).toBe("valid");
  advanceTime(65 * SECOND_MS);
  await waitForValidCode(member.qrSecret);
});

test("a phone that is 90 s fast shows a valid code after one sync and an offline cold start", async () => {
  server.clock.advanceTime(-90 * SECOND_MS);
  const member = await renderSyncedApp();
  setAirplaneMode(true);

  renderApp(null, { path: "/card" });

  expect(
    await verifyCodeText(server, await readQrCode(), member.qrSecret),
  ).toBe("valid");
});

test("a profile response that waited while the app was suspended leaves the code valid", async () => {
  const member = await createTestMember(server);
  renderApp(member, { path: "/card" });
  await readQrCode();
  await server.sendRequest(member, "PATCH /me", { displayName: "Zoë" });
  server.interceptNextRequest(meEndpoints.get, async (runHandler) => {
    const response = await runHandler();
    advanceTime(10 * MINUTE_MS);
    return response;
  });

  setAppState("background");
  setAppState("active");
  await screen.findByRole("button", { name: "Account Zoë" });

  await waitForValidCode(member.qrSecret);
});

test("a card expires offline at the end of its last day", async () => {
  renderApp(await createTestMember(server, { expiresAt: "2027-03-10" }), {
    path: "/card",
  });
  await screen.findByText("Active");
  setAirplaneMode(true);

  advanceTime(DAY_MS / 2);

  expect(await screen.findByText("Expired")).toBeOnTheScreen();
});

test("the token and the card secret are stored in the secure store only", async () => {
  const { token, qrSecret } = await renderSyncedApp();

  expect([...device.secureStore.values()]).toEqual([token, qrSecret]);
  expect(await readAsyncStorage()).not.toMatch(
    new RegExp(`${token}|${qrSecret}`),
  );
});

test.each([
  ["throws", () => (device.isSecureStoreFailing = true)],
  ["is empty", () => device.secureStore.clear()],
])(
  "when the secure store %s, the app shows Sign-in and clears the cache",
  async (_, breakSecureStore) => {
    const member = await renderSyncedApp();
    breakSecureStore();

    renderApp(null);

    expect(
      await screen.findByRole("button", { name: "Send code" }),
    ).toBeOnTheScreen();
    await waitFor(async () =>
      expect(await readAsyncStorage()).not.toContain(member.email),
    );
  },
);

test.each([null, false])(
  "the app recovers when the API answers while NetInfo reports %s",
  async (isConnected) => {
    await renderSyncedApp();
    setAirplaneMode(true);
    await findUnlockButton({ disabled: true });

    server.isReachable = true;
    emitNetInfoState(isConnected);

    await findUnlockButton({ disabled: false });
    expect(screen.queryByText("Offline")).toBeNull();
    expect(server.listRequests(healthEndpoint)).not.toEqual([]);
  },
);

test("the app recovers with no NetInfo event", async () => {
  await renderSyncedApp();
  setAirplaneMode(true);
  await screen.findByText("Offline");

  server.isReachable = true;

  expect(await findUnlockButton({ disabled: false })).toBeOnTheScreen();
});
