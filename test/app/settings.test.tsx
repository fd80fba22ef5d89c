import { sessions } from "@hotcue/server/db/schema/auth";
import { users } from "@hotcue/server/db/schema/users";
import { screen, waitFor } from "@testing-library/react-native";
import {
  createTestEvent,
  createTestMember,
  createTestTicket,
} from "../support/factories.ts";
import {
  renderApp,
  server,
  setAirplaneMode,
  setAppState,
} from "./support/appTest.tsx";
import { device } from "./support/device.ts";
import {
  enterText,
  pressButton,
  readAsyncStorage,
  waitForToast,
  waitForValidCode,
  waitUntilCached,
} from "./support/queries.ts";

async function renderSettings() {
  const member = await createTestMember(server);
  renderApp(member, { path: "/settings" });
  await waitUntilCached(member.email);
  return member;
}

async function signOut() {
  await pressButton("Sign out");
  await screen.findByText("Sign out?");
  await pressButton("Sign out");
}

async function expectSignedOut({ email }: { email: string }) {
  await screen.findByRole("button", { name: "Send code" });
  await waitFor(async () => {
    expect(device.secureStore.size).toBe(0);
    expect(await readAsyncStorage()).not.toContain(email);
  });
}

test("Home prompts for a missing name until it is saved", async () => {
  renderApp(await createTestMember(server, { displayName: "" }));

  await enterText("Your name", "Zoë Adeyemi");
  await pressButton("Save name");

  expect(
    await screen.findByRole("button", { name: "Account Zoë Adeyemi" }),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText("Your name")).toBeNull();
});

test("signing out ends the session and clears the device", async () => {
  const member = await renderSettings();

  await signOut();

  await expectSignedOut(member);
  expect(server.database.listRows(sessions)).toEqual([]);
});

test("signing out offline clears the device", async () => {
  const member = await renderSettings();
  setAirplaneMode(true);

  await signOut();

  await expectSignedOut(member);
});

test("a 401 clears the device and says why", async () => {
  const member = await renderSettings();
  setAppState("background");
  await server.sendRequest(member, "DELETE /auth/session");

  setAppState("active");

  await expectSignedOut(member);
  await waitForToast("You were signed out. Please sign in again.");
});

test("deleting the account lists the lost tickets first, then clears the device", async () => {
  const member = await renderSettings();
  const event = await createTestEvent(server);
  await createTestTicket(server, { ownerId: member.id, eventId: event.id });

  await pressButton("Delete account");
  expect(await screen.findByText(event.title)).toBeOnTheScreen();
  await pressButton("Delete for good");

  await expectSignedOut(member);
  expect(server.database.listRows(users)).toMatchObject([{ email: null }]);
});

test("after signing out other devices, the card uses the new secret", async () => {
  const member = await renderSettings();

  await pressButton("Sign out other devices");
  await pressButton("Sign them out");
  await waitForToast("Your other devices are signed out");
  await pressButton("Go back");
  await pressButton("Show card");

  const { qrSecret } = server.database.findRow(users, { id: member.id });
  expect(qrSecret).not.toBe(member.qrSecret);
  await waitForValidCode(qrSecret);
});
