import { users } from "@hotcue/server/db/schema/users";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createTestMember } from "../support/factories.ts";
import { renderApp, server, setAppState } from "./support/appTest.tsx";
import { device } from "./support/device.ts";
import { pressButton } from "./support/queries.ts";

function waitForUserRow(expectedValues) {
  return waitFor(() =>
    expect(server.database.listRows(users)).toMatchObject([expectedValues]),
  );
}

test("the token is registered after the member agrees, and removed when the permission is withdrawn", async () => {
  renderApp(await createTestMember(server));
  await screen.findByText("Get a heads-up");
  expect(device.permissionPrompts).toEqual([]);

  await pressButton("Notify me");
  await waitForUserRow({ pushToken: device.pushToken });

  device.permissions.notifications = "denied";
  setAppState("background");
  setAppState("active");
  await waitForUserRow({ pushToken: null });
});

test("a toggle is stored on the server", async () => {
  renderApp(await createTestMember(server), { path: "/settings" });
  fireEvent(
    await screen.findByLabelText("Guest arrived"),
    "valueChange",
    false,
  );
  await waitForUserRow({ notificationSettings: { guestArrived: false } });
});
