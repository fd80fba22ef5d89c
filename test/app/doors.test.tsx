import { doorEndpoints } from "@hotcue/core/api/doors";
import { doors } from "@hotcue/server/db/schema/doors";
import { screen } from "@testing-library/react-native";
import { createDoorScenario } from "../support/doorScenario.ts";
import { renderApp, server } from "./support/appTest.tsx";
import { pressElement, waitForToast } from "./support/queries.ts";

async function renderDoors() {
  const { member, frontDoor } = await createDoorScenario(server);
  renderApp(member, { path: "/doors" });
  return {
    frontDoor,
    unlockButton: await screen.findByRole("button", {
      name: "Unlock Front door",
    }),
  };
}

test("a closed door is disabled and shows its reason", async () => {
  await renderDoors();

  expect(screen.getByRole("button", { name: "Unlock Office" })).toBeDisabled();
  expect(screen.getByText("Not in your tier")).toBeOnTheScreen();
  expect(
    screen.getByRole("button", { name: "Unlock Studio A" }),
  ).toBeDisabled();
  expect(screen.getByText("Needs a booking")).toBeOnTheScreen();
});

test("a double tap sends one unlock request", async () => {
  const { unlockButton } = await renderDoors();

  pressElement(unlockButton);
  pressElement(unlockButton);

  await waitForToast("Front door unlocked");
  expect(server.listRequests(doorEndpoints.unlock)).toHaveLength(1);
});

test("a lock that refuses shows the lock message", async () => {
  const { unlockButton } = await renderDoors();
  server.lockGateway.mode = "refuse";

  pressElement(unlockButton);

  await waitForToast("Door did not respond, try again or ask staff");
  expect(screen.queryByText("Offline")).toBeNull();
});

test("a denial shows the server's reason and disables the button", async () => {
  const { frontDoor, unlockButton } = await renderDoors();
  server.database.findRow(doors, { id: frontDoor.id }).disabledReason =
    "Wet paint";

  pressElement(unlockButton);

  await waitForToast("Closed: Wet paint");
  await screen.findByRole("button", {
    name: "Unlock Front door",
    disabled: true,
  });
  expect(server.lockGateway.openCount).toBe(0);
});

test("an unlock whose reply is lost is not retried", async () => {
  const { unlockButton } = await renderDoors();
  server.interceptNextRequest(doorEndpoints.unlock, (runHandler) =>
    runHandler().then(() => null),
  );

  pressElement(unlockButton);

  await waitForToast("No connection. Check your network and try again.");
  await screen.findByRole("button", {
    name: "Unlock Front door",
    disabled: false,
    busy: false,
  });
  expect(server.lockGateway.openCount).toBe(1);
});
