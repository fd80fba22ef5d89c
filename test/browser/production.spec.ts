import { expect } from "@playwright/test";
import {
  startProductionServer,
  type ProductionServer,
} from "../production/productionServer.ts";
import { stageBuild } from "../production/stageBuild.ts";
import { runCommand } from "../support/commands.ts";
import { createDoorScenario } from "../support/doorScenario.ts";
import { createTestEvent } from "../support/factories.ts";
import { createEmptyDatabase } from "../support/testDatabase.ts";
import { getButton, getVisibleText, signIn } from "./support/actions.ts";
import { test as browserTest } from "./support/browserTest.ts";
import { clickIdleButton } from "./support/checkout.ts";
import { EXPORT_DIRECTORY } from "./support/globalSetup.ts";
import { captureQrCode } from "./support/qrCode.ts";
import {
  addEvent,
  assignTier,
  buyTicketsByCard,
  getRow,
  openEvent,
  openEventTab,
} from "./support/venueActions.ts";
import { DESKTOP_VIEWPORT } from "./support/viewports.ts";

const OWNER_EMAIL = "owner@example.org";
const MEMBER_EMAIL = "maya@example.org";
const EVENT_TITLE = "Opening Night";

const test = browserTest.extend<{
  hasIntegrations: boolean;
  server: ProductionServer;
}>({
  hasIntegrations: [true, { option: true }],
  server: async ({ hasIntegrations }, provideFixture) => {
    const build = await stageBuild(EXPORT_DIRECTORY);
    const server = await startProductionServer(
      build,
      await createEmptyDatabase(),
      { hasIntegrations },
    );
    await provideFixture(server);
    await server.stopServer();
    await build.removeFiles();
  },
});

test("on an empty database, the first admin sets up the venue, sells and refunds a ticket, and a member unlocks a door", async ({
  server,
  openApp,
}) => {
  test.slow();
  await runCommand(["npm", "run", "create-admin", "--", OWNER_EMAIL], {
    env: { DATABASE_URL: server.databaseUrl },
  });
  const adminPage = await openApp(null, { viewport: DESKTOP_VIEWPORT });
  await signIn(adminPage, server.inbox, OWNER_EMAIL);

  await getButton(adminPage, /Add your doors/).click();
  await getButton(adminPage, "Add door").click();
  await adminPage
    .getByRole("dialog")
    .getByRole("textbox", { name: "Name" })
    .fill("Front door");
  await adminPage
    .getByRole("combobox", { name: "Lock" })
    .selectOption({ label: "Front door lock" });
  await getButton(adminPage, "Save").click();
  await expect(getButton(adminPage, "Edit Front door")).toBeVisible();
  await adminPage.goBack();
  await getButton(adminPage, /Create a tier.*Next/).click();
  await getButton(adminPage, "Add tier").click();
  await adminPage
    .getByRole("dialog")
    .getByRole("textbox", { name: "Name" })
    .fill("Resident");
  await adminPage.getByRole("checkbox", { name: "Front door" }).click();
  await getButton(adminPage, "Save").click();
  await expect(getButton(adminPage, "Edit Resident")).toBeVisible();
  await addEvent(
    adminPage,
    EVENT_TITLE,
    `${new Date().getFullYear() + 1}-06-12`,
  );

  const memberPage = await openApp(null);
  await signIn(memberPage, server.inbox, MEMBER_EMAIL);
  await assignTier(adminPage, MEMBER_EMAIL, "Resident");
  await buyTicketsByCard(memberPage, EVENT_TITLE);
  expect((await captureQrCode(memberPage)).text).toMatch(/^ticket:/);

  await openEventTab(adminPage, EVENT_TITLE, "Orders");
  await getButton(adminPage, /^Refund the order/).click();
  await getButton(adminPage, "Refund $15.00").click();
  await expect(getRow(adminPage, MEMBER_EMAIL)).toContainText("Refunded");
  await expect
    .poll(() => [...server.paymentServer.state.payments.values()])
    .toMatchObject([
      { amount: 1500, status: "succeeded", refunds: [{ amount: 1500 }] },
    ]);
  await expect
    .poll(() =>
      server.inbox.listMessages(MEMBER_EMAIL).map(({ subject }) => subject),
    )
    .toContain(`Refund for ${EVENT_TITLE}`);

  await memberPage.goto("/app/doors");
  await getButton(memberPage, "Unlock Front door").click();
  await expect(getVisibleText(memberPage, "Front door unlocked")).toBeVisible();
  expect(server.lockServer.commands).toEqual(["lock/unlock lock.front_door"]);

  for (const route of ["GET /dev", "GET /dev/mail", "PUT /dev/clock"])
    expect((await server.sendRequest(null, route)).statusCode, route).toBe(404);
  expect(
    server.logLines.filter((line) => JSON.parse(line).level >= 40),
  ).toEqual([]);
  expect(server.logLines.join()).not.toContain("@example.org");
});

test("malformed requests for the browser build's files are refused", async ({
  server,
}) => {
  const requests = [
    ["%00.js"],
    ["%zz.js"],
    ["..%2F..%2Fserver%2Fpackage.json"],
    [`${"x".repeat(5000)}.js`],
    ["index.html/child.js"],
    ["index.html", { range: "bytes=999999999-" }],
    ["index.html", { "if-match": '"other"' }],
  ];
  for (const [filePath, headers] of requests) {
    const { statusCode, body } = await server.sendRequest(
      null,
      `GET /app/${filePath}`,
      undefined,
      { headers },
    );
    expect.soft(String(statusCode), filePath).toMatch(/^4/);
    expect.soft(Object.keys(body), filePath).toEqual(["code", "message"]);
  }
});

test.describe("without payment and lock settings", () => {
  test.use({ hasIntegrations: false });

  test("the server starts, warns, and refuses purchases and unlocking", async ({
    server,
    openApp,
  }) => {
    expect(
      server.logLines
        .map((line) => JSON.parse(line))
        .filter(({ level }) => level >= 40),
    ).toMatchObject([
      { msg: "PAYMENT_API_URL is not set: paid orders are refused" },
      { msg: "LOCK_API_URL is not set: unlock requests are refused" },
    ]);
    const { member } = await createDoorScenario(server);
    await createTestEvent(server, { title: EVENT_TITLE });
    const page = await openApp(member, { path: "/doors" });

    await getButton(page, "Unlock Front door").click();
    await expect(
      getVisibleText(
        page,
        "Unlocking from the app isn't set up yet. Please ask staff.",
      ),
    ).toBeVisible();

    await openEvent(page, EVENT_TITLE);
    await clickIdleButton(page, /^Pay/);
    await expect(
      getVisibleText(
        page,
        "Card payments aren't set up yet. Please ask staff.",
      ),
    ).toBeVisible();
  });
});
