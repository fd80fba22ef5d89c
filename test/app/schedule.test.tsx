import { DAY_MS, HOUR_MS } from "@hotcue/core/time/units";
import { screen, waitFor } from "@testing-library/react-native";
import { createStandInGraphic } from "../standIn/handlers/schedule.ts";
import { createTestMember } from "../support/factories.ts";
import {
  createTestSlot,
  createWeekendSlots,
} from "../support/scheduleFactories.ts";
import {
  advanceTime,
  renderApp,
  server,
  setAirplaneMode,
  setServerTime,
} from "./support/appTest.tsx";
import { device } from "./support/device.ts";
import { pressButton, waitUntilCached } from "./support/queries.ts";

async function expectSharedImage(fileName: string, expectedContent: Buffer) {
  await waitFor(() =>
    expect(device.sharedFiles).toMatchObject([
      { uri: `file:///cache/${fileName}`, mimeType: "image/jpeg" },
    ]),
  );
  expect([...device.sharedFiles[0].content]).toEqual([...expectedContent]);
}

async function restartOffline(elapsedMs: number) {
  setServerTime("2027-03-13 12:30");
  await createWeekendSlots(server);
  renderApp(await createTestMember(server));
  await screen.findByText("Opening set");
  await waitUntilCached("Sunday class");
  setAirplaneMode(true);
  advanceTime(elapsedMs);
  renderApp(null, { path: "/schedule" });
}

test("acceptance check 11: Share lineup attaches the uploaded graphic as a file", async () => {
  const graphicData = Buffer.from([0xff, 0xd8, 0xff, 0x00, 0x80]);
  await createTestSlot(server, { graphicData });
  renderApp(await createTestMember(server), { path: "/schedule" });

  await pressButton("Share lineup");

  await expectSharedImage("lineup-2027-03-10.jpg", graphicData);
});

test("a later day with no uploaded graphic shares the generated one", async () => {
  await createWeekendSlots(server);
  renderApp(await createTestMember(server), { path: "/schedule" });
  await screen.findByText("Nothing scheduled.");

  await pressButton("See the week");
  await pressButton("Share lineup for Saturday 13 March");

  await expectSharedImage(
    "lineup-2027-03-13.jpg",
    createStandInGraphic("2027-03-13"),
  );
});

test("the schedule that Home loaded is readable offline after midnight", async () => {
  await restartOffline(12 * HOUR_MS);

  expect(await screen.findByText("Sunday 14 March")).toBeOnTheScreen();
  expect(
    screen.getByText("Last night, 23:00 – 02:00 · Main room"),
  ).toBeOnTheScreen();
  expect(screen.getByText("On now")).toBeOnTheScreen();
  expect(screen.getByText("Sunday class")).toBeOnTheScreen();
  expect(screen.queryByText("Opening set")).toBeNull();
});

test("offline, a date beyond the cached range is not reported as empty", async () => {
  await restartOffline(14 * DAY_MS);

  expect(
    await screen.findByText("Go online to see who's on."),
  ).toBeOnTheScreen();
});
