import { scanLogs } from "@hotcue/server/db/schema/scanLogs";
import { expect } from "@playwright/test";
import {
  createTestGuestPass,
  createTestStaff,
  createTestTicket,
} from "../support/factories.ts";
import { createScanScenario, sendScan } from "../support/scanning.ts";
import { expectAccessible } from "./support/accessibility.ts";
import { getButton, getVisibleText } from "./support/actions.ts";
import { test } from "./support/browserTest.ts";
import { expectScanResult } from "./support/scanner.ts";
import { DESKTOP_VIEWPORT } from "./support/viewports.ts";

test("with the camera denied, staff check a ticket holder in by name", async ({
  server,
  openApp,
}) => {
  const { staff, member, event } = await createScanScenario(server, {
    member: { displayName: "Zoë Müller" },
  });
  await createTestTicket(server, { eventId: event.id, ownerId: member.id });
  const page = await openApp(staff, { path: "/scanner", permissions: [] });
  await expect(getVisibleText(page, "Camera access is off")).toBeVisible();

  await getButton(page, "Check in by name").click();
  await page.getByLabel("Name, e-mail or host").fill("zoe");
  await expect(page.getByText("2 of 2 tickets left")).toBeVisible();
  await expectAccessible(page);
  await getButton(page, "Check in Zoë Müller, ticket").click();

  await expectScanResult(page, "green", "Zoë Müller", "Open Decks Night");
  await expect(page.getByText("1 of 2 tickets left")).toBeVisible();
  expect(await server.database.select().from(scanLogs)).toMatchObject([
    { result: "ok", method: "manual" },
  ]);
});

test("the live count follows the other scanners", async ({
  server,
  openApp,
}) => {
  const { staff, pass, ticket } = await createScanScenario(server);
  const page = await openApp(staff, { path: "/scanner" });
  await expect(getVisibleText(page, "0 of 1 in · 0 of 1 guest")).toBeVisible();

  for (const subject of [pass, ticket])
    await sendScan(server, await createTestStaff(server), subject);

  await expect(getVisibleText(page, "1 of 1 in · 1 of 1 guest")).toBeVisible();
});

test("the door list is printed with users' text as text", async ({
  server,
  openApp,
}) => {
  const guestName = "<img src=x> & <b>Bold</b>";
  const { staff, member } = await createScanScenario(server, {
    pass: { guestName },
  });
  await createTestGuestPass(server, {
    hostId: member.id,
    guestName: "Late Guest",
    visitDate: "2027-03-11",
  });
  const page = await openApp(staff, {
    path: "/scanner",
    viewport: DESKTOP_VIEWPORT,
  });
  await page.addInitScript(() => {
    window.print = () => (window.top.printedText = document.body.textContent);
  });

  await getButton(page, "Print door list").click();

  const printedText = await (
    await page.waitForFunction(() => window.printedText)
  ).jsonValue();
  expect(printedText).toContain(guestName);
  expect(printedText).toMatch(
    /Open Decks Night.*Maya Okafor.*1 of 1 ticket left.*Thursday 11 March, from midnight.*Late Guest.*Active members.*Resident/s,
  );
});
