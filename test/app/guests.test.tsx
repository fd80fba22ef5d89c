import { guestPassEndpoints } from "@hotcue/core/api/guestPasses";
import { DAY_MS } from "@hotcue/core/time/units";
import { guestPasses } from "@hotcue/server/db/schema/guestPasses";
import { tiers } from "@hotcue/server/db/schema/tiers";
import { screen, waitFor } from "@testing-library/react-native";
import { Linking, Share } from "react-native";
import { createTestGuestPass, createTestMember } from "../support/factories.ts";
import { pickDateTime } from "./mocks/dateTimePicker.tsx";
import {
  advanceTime,
  renderApp,
  server,
  setAirplaneMode,
} from "./support/appTest.tsx";
import { device } from "./support/device.ts";
import {
  enterText,
  pressButton,
  waitForToast,
  waitUntilCached,
} from "./support/queries.ts";

async function renderGuests({ passCount = 0, ...hostOverrides } = {}) {
  const host = await createTestMember(server, hostOverrides);
  for (let index = 0; index < passCount; index += 1)
    await createTestGuestPass(server, { hostId: host.id });
  renderApp(host, { path: "/guests" });
  await screen.findByText(`${2 - passCount} of 2 passes left this month`);
  return host;
}

async function startInvite(guestName: string) {
  await pressButton("Invite");
  await enterText("Guest name", guestName);
}

function getPassUrl() {
  return `${server.url}/pass/${server.database.listRows(guestPasses)[0].code}`;
}

test("an invite creates a pass and opens the share sheet with its link", async () => {
  await renderGuests();
  await screen.findByText("No guest passes yet.");

  await startInvite("Zoë Adler");
  pickDateTime("Visit date", "2027-03-12");
  await enterText("Note (optional)", "Plays at nine");
  await pressButton("Create pass");

  await screen.findByText("1 of 2 passes left this month");
  expect(await screen.findByText("Plays at nine")).toBeOnTheScreen();
  expect(device.sharedMessages).toEqual([
    `Zoë Adler, here's your guest pass for Test Studio on Friday 12 March. ${getPassUrl()}`,
  ]);
});

test("submitting again after a lost response creates no second pass", async () => {
  await renderGuests();
  server.interceptNextRequest(guestPassEndpoints.create, (runHandler) =>
    runHandler().then(() => null),
  );
  await startInvite("Zoë Adler");
  await pressButton("Create pass");
  await screen.findByText("No connection. Check your network and try again.");

  await pressButton("Create pass");

  await waitFor(() => expect(device.sharedMessages).toHaveLength(1));
  expect(server.database.listRows(guestPasses)).toHaveLength(1);
});

test("the form closes when the pass is created and the share sheet fails", async () => {
  await renderGuests();
  jest
    .mocked(Share.share)
    .mockRejectedValueOnce(new Error("No activity handles the intent"));
  await startInvite("Zoë Adler");

  await pressButton("Create pass");

  await waitForToast(
    "The pass is ready, but sharing didn't open. Copy its link instead.",
  );
  await waitFor(() =>
    expect(screen.queryAllByText("Invite a guest").length).toBe(0),
  );
});

test("Invite names the monthly limit, and opens the form once the limit is raised", async () => {
  const host = await renderGuests({ passCount: 2 });

  await pressButton("Invite");
  expect(
    await screen.findByText(/monthly limit of 2 guest passes/),
  ).toBeOnTheScreen();
  await pressButton("OK");
  server.database.findRow(tiers, { id: host.tierId }).guestPassesPerMonth = 3;
  await pressButton("Invite");

  expect(await screen.findByText("Invite a guest")).toBeOnTheScreen();
});

test("an active pass can be shared again, copied, opened and revoked", async () => {
  await renderGuests({ passCount: 1 });

  await pressButton("Share link for Noor Haddad");
  await pressButton("Copy link for Noor Haddad");
  await pressButton("Open pass for Noor Haddad");
  await pressButton("Revoke for Noor Haddad");
  await screen.findByText(/still counts toward your monthly limit/);
  await pressButton("Revoke pass");

  expect(await screen.findByText("Revoked")).toBeOnTheScreen();
  expect(device.sharedMessages).toEqual([
    expect.stringContaining(getPassUrl()),
  ]);
  expect(device.clipboardText).toBe(getPassUrl());
  expect(Linking.openURL).toHaveBeenCalledWith(getPassUrl());
});

test("Invite is disabled with its reason for a suspended member", async () => {
  await renderGuests({ status: "suspended" });

  expect(
    screen.getByRole("button", { name: /Your membership is suspended/ }),
  ).toBeDisabled();
});

test("offline on the next day, the cached pass is expired and Invite is disabled with its reason", async () => {
  await renderGuests({ passCount: 1 });
  await waitUntilCached("Noor Haddad");
  setAirplaneMode(true);
  advanceTime(DAY_MS);

  renderApp(null, { path: "/guests" });

  expect(await screen.findByText("Expired")).toBeOnTheScreen();
  expect(
    await screen.findByRole("button", { name: /Needs a connection/ }),
  ).toBeDisabled();
});
