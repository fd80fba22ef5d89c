import { bookingEndpoints } from "@hotcue/core/api/bookings";
import { HOUR_MS } from "@hotcue/core/time/units";
import { bookings } from "@hotcue/server/db/schema/bookings";
import { screen } from "@testing-library/react-native";
import { insertBooking } from "../support/bookingRequests.ts";
import { createDoorScenario } from "../support/doorScenario.ts";
import { createTestMember, createTestStudio } from "../support/factories.ts";
import { pickDateTime } from "./mocks/dateTimePicker.tsx";
import {
  advanceTime,
  renderApp,
  server,
  setAirplaneMode,
} from "./support/appTest.tsx";
import { pressButton, pressElement, waitForToast } from "./support/queries.ts";

const BOOK_LABEL = /Book Studio A, 18:00 – 19:00/;

async function renderWithSlotChosen(member) {
  renderApp(member, { path: "/bookings" });
  pressElement(await screen.findByLabelText("18:00"));
}

async function expectBlockedWith(reason: string | RegExp) {
  await screen.findByText(reason);
  expect(screen.getByRole("button", { name: BOOK_LABEL })).toBeDisabled();
}

test("the date-time picker refuses an off-boundary start and books in venue time", async () => {
  const { member } = await createDoorScenario(server);
  renderApp(member, { path: "/bookings" });

  await pressButton("Wed 10 Mar, choose a date and time");
  await screen.findByText("Session start");
  pickDateTime("Session start date", "2027-03-15");
  pickDateTime("Session start time", "18:10");
  await pressButton("Use this time");
  await screen.findByText("Bookings start on the hour or at 30 minutes past.");
  pickDateTime("Session start time", "18:00");
  await pressButton("Use this time");
  await pressButton(BOOK_LABEL);

  await screen.findByText("Mon 15 Mar, 18:00 – 19:00");
  expect(server.database.listRows(bookings)).toMatchObject([
    { startsAt: "2027-03-15T22:00:00.000Z" },
  ]);
});

test("a double tap books once", async () => {
  await renderWithSlotChosen((await createDoorScenario(server)).member);
  const bookButton = await screen.findByRole("button", { name: BOOK_LABEL });

  pressElement(bookButton);
  pressElement(bookButton);

  await screen.findByText("My bookings · 1");
  expect(server.listRequests(bookingEndpoints.create)).toHaveLength(1);
});

test("a slot that another member took meanwhile is refused and marked", async () => {
  const { member, studio } = await createDoorScenario(server);
  await renderWithSlotChosen(member);
  await insertBooking(
    server,
    await createTestMember(server),
    studio,
    "2027-03-10 18:30",
  );

  await pressButton(BOOK_LABEL);

  await waitForToast("That time is already booked in Studio A.");
  expect(await screen.findByLabelText("18:30, taken")).toBeOnTheScreen();
});

test("a booking whose reply is lost shows as the member's own", async () => {
  await renderWithSlotChosen((await createDoorScenario(server)).member);
  server.interceptNextRequest(bookingEndpoints.create, (runHandler) =>
    runHandler().then(() => null),
  );

  await pressButton(BOOK_LABEL);

  await screen.findByLabelText("18:00, yours");
  expect(server.database.listRows(bookings)).toHaveLength(1);
});

test("booking is blocked offline", async () => {
  await renderWithSlotChosen((await createDoorScenario(server)).member);

  setAirplaneMode(true);

  await expectBlockedWith("Needs a connection");
});

test("booking is blocked at the limit", async () => {
  const { member, studio } = await createDoorScenario(server);
  for (const day of [11, 12, 13])
    await insertBooking(server, member, studio, `2027-03-${day} 18:00`);

  await renderWithSlotChosen(member);

  await expectBlockedWith(/limit of 3 upcoming bookings/);
});

test("booking is blocked for an expired member", async () => {
  await createTestStudio(server);

  await renderWithSlotChosen(
    await createTestMember(server, { expiresAt: "2027-03-09" }),
  );

  await expectBlockedWith(
    "Your membership has expired. Ask staff to renew it.",
  );
});

test("Home follows a booking from next to current to ended", async () => {
  const { member, studio } = await createDoorScenario(server);
  await insertBooking(server, member, studio, "2027-03-10 12:30");
  renderApp(member);
  await screen.findByText("Next booking · Studio A");

  advanceTime(HOUR_MS);
  await screen.findByText("Booked now · Studio A");
  advanceTime(HOUR_MS);

  expect(await screen.findByText("No studio booked")).toBeOnTheScreen();
});
