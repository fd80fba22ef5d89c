import { scanEndpoints } from "@hotcue/core/api/scan";
import { scanLogs } from "@hotcue/server/db/schema/scanLogs";
import { screen, waitFor, within } from "@testing-library/react-native";
import { setAudioModeAsync } from "expo-audio";
import { Linking, Platform } from "react-native";
import { createScanScenario, generateCodeText } from "../support/scanning.ts";
import { toInstant } from "../support/venueTime.ts";
import {
  cameraRunningHistory,
  findCameraProps,
  showCodeToCamera,
} from "./mocks/camera.tsx";
import { renderApp, server, setAppState } from "./support/appTest.tsx";
import { device } from "./support/device.ts";
import { pressButton } from "./support/queries.ts";

async function renderScanner(overrides = {}) {
  const scenario = await createScanScenario(server, overrides);
  renderApp(scenario.staff, { path: "/scanner" });
  await screen.findByText("Recent scans");
  return scenario;
}

function getOverlayText(text: string) {
  return within(screen.getByLabelText("Scan result")).getByText(text);
}

/** Delivers camera frames with the code of `row` until the overlay shows `expectedText`. */
function scanUntil(row, expectedText: string) {
  return waitFor(async () => {
    await showCodeToCamera(await generateCodeText(server, row));
    getOverlayText(expectedText);
  });
}

test("each result plays its own sound from the start, and its own haptic", async () => {
  const { member, pass, ticket } = await renderScanner({
    pass: { state: "revoked" },
    event: { startsAt: toInstant("2027-03-19 22:00") },
  });

  await scanUntil(member, "Card · Resident");
  await scanUntil(pass, "This pass was revoked");
  await scanUntil(ticket, "Too early");
  await pressButton("Use ticket anyway");

  const expectedTypes = ["success", "error", "warning", "success"];
  await waitFor(() => expect(device.haptics).toEqual(expectedTypes));
  expect(device.playedSounds).toEqual(
    expectedTypes.map((type) => ({ fileName: `${type}.wav`, startSeconds: 0 })),
  );
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true }),
  );
});

test("the camera pauses for the haptic on iOS only, and keeps its torch", async () => {
  const { member } = await renderScanner();
  await pressButton("Turn torch on");

  await showCodeToCamera(await generateCodeText(server, member));

  await waitFor(() => expect(device.haptics).toEqual(["success"]));
  await waitFor(() =>
    expect(cameraRunningHistory).toEqual(
      Platform.OS === "ios" ? [true, false, true] : [true],
    ),
  );
  expect(await findCameraProps()).toMatchObject({ enableTorch: true });
});

test.each([
  ["is lost", null, "No connection — cannot verify"],
  ["is a 500", { statusCode: 500, body: {} }, "Couldn't verify"],
])(
  "when the reply %s, trying again returns the first result",
  async (_, reply, expectedHeadline) => {
    const { pass } = await renderScanner();
    server.interceptNextRequest(scanEndpoints.scan, (runHandler) =>
      runHandler().then(() => reply),
    );
    await showCodeToCamera(await generateCodeText(server, pass));
    await waitFor(() => getOverlayText(expectedHeadline));

    await pressButton("Try again");

    await waitFor(() => expect(device.haptics).toEqual(["warning", "success"]));
    expect(server.database.listRows(scanLogs)).toMatchObject([
      { result: "ok" },
    ]);
  },
);

test("the permission prompt follows an explanation", async () => {
  device.permissions.camera = "undetermined";
  await renderScanner();
  await screen.findByText("Scan with your camera");
  expect(device.permissionPrompts).toEqual([]);

  await pressButton("Allow camera");

  expect(await findCameraProps()).toMatchObject({ isRunning: true });
});

test("a denied camera offers the system settings, and starts on return from them", async () => {
  device.permissions.camera = "denied";
  await renderScanner();

  await pressButton("Open settings");
  expect(Linking.openSettings).toHaveBeenCalled();
  setAppState("background");
  device.permissions.camera = "granted";
  setAppState("active");

  expect(await findCameraProps()).toMatchObject({ isRunning: true });
});
