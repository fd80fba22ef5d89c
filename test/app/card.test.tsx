import { SECOND_MS } from "@hotcue/core/time/units";
import { screen, waitFor } from "@testing-library/react-native";
import { verifyCodeText } from "../support/rotatingCode.ts";
import { createTestMember } from "../support/factories.ts";
import {
  advanceTime,
  renderApp,
  server,
  setAppState,
} from "./support/appTest.tsx";
import { device } from "./support/device.ts";
import {
  pressButton,
  readQrCode,
  waitForValidCode,
} from "./support/queries.ts";

test("the card shows the membership and a code that rotates", async () => {
  const member = await createTestMember(server, { expiresAt: "2027-04-09" });
  renderApp(member);
  await pressButton("Show card");

  const firstCode = await readQrCode();
  expect(await verifyCodeText(server, firstCode, member.qrSecret)).toBe(
    "valid",
  );
  for (const text of [
    "Resident",
    "Active",
    "Valid through 9 Apr 2027",
    "Studio A and Studio B",
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }

  advanceTime(65 * SECOND_MS);

  expect(await verifyCodeText(server, firstCode, member.qrSecret)).toBe(
    "outside_window",
  );
  await waitForValidCode(member.qrSecret);
});

test.each([
  [
    "Suspended",
    { status: "suspended" },
    "Your membership is suspended. Please talk to staff.",
  ],
  [
    "Expired",
    { expiresAt: "2027-03-09" },
    "Your membership has expired. Ask staff to renew it.",
  ],
] as const)(
  "a card marked %s says what to do",
  async (statusLabel, membership, expectedMessage) => {
    renderApp(await createTestMember(server, membership), { path: "/card" });

    expect(await screen.findByText(statusLabel)).toBeOnTheScreen();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  },
);

test("the screen is at full brightness only while the code shows", async () => {
  const originalBrightness = device.brightness;
  const waitForBrightness = (expectedBrightness: number) =>
    waitFor(() => expect(device.brightness).toBe(expectedBrightness));
  renderApp(await createTestMember(server), { path: "/card" });
  await waitForBrightness(1);

  setAppState("background");
  await waitForBrightness(originalBrightness);
  setAppState("active");
  await waitForBrightness(1);
  await pressButton("Go back");

  await waitForBrightness(originalBrightness);
});
