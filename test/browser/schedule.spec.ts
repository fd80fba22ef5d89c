import { HOUR_MS } from "@hotcue/core/time/units";
import { images } from "@hotcue/server/db/schema/images";
import { scheduleSlots } from "@hotcue/server/db/schema/schedule";
import { expect, type Page } from "@playwright/test";
import sharp from "sharp";
import { createTestAdmin, createTestMember } from "../support/factories.ts";
import {
  createTestSlot,
  createWeekendSlots,
} from "../support/scheduleFactories.ts";
import { expectAccessible } from "./support/accessibility.ts";
import { getButton, getVisibleText } from "./support/actions.ts";
import { test } from "./support/browserTest.ts";
import { listShares } from "./support/share.ts";
import { DESKTOP_VIEWPORT } from "./support/viewports.ts";

const EDITOR_OPTIONS = {
  path: "/admin/schedule",
  viewport: DESKTOP_VIEWPORT,
  timezoneId: "Asia/Tokyo",
};

function createPng() {
  return sharp({
    create: { width: 400, height: 500, channels: 3, background: "teal" },
  })
    .png()
    .toBuffer();
}

async function chooseImage(page: Page, buffer: Buffer, mimeType = "image/png") {
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Choose image").click();
  await (await fileChooser).setFiles({ name: "flyer", mimeType, buffer });
}

test("acceptance check 11: Share lineup attaches the graphic that an admin uploaded", async ({
  server,
  openApp,
}) => {
  const adminPage = await openApp(
    await createTestAdmin(server),
    EDITOR_OPTIONS,
  );
  await getButton(adminPage, "Add slot").click();
  await adminPage.getByLabel("Performer").fill("Nadia Flux");
  await adminPage.getByLabel("Room").fill("Main room");
  await chooseImage(adminPage, await createPng());
  await expect(
    adminPage.getByRole("img", { name: "Lineup graphic preview" }),
  ).toBeVisible();
  await expectAccessible(adminPage);
  await getButton(adminPage, "Save").click();
  await expect(getVisibleText(adminPage, /Has a graphic/)).toBeVisible();
  const page = await openApp(await createTestMember(server), {
    path: "/schedule",
  });
  await expect(
    page.getByRole("img", { name: "Lineup graphic for Wednesday 10 March" }),
  ).toBeVisible();

  await getButton(page, "Share lineup").click();

  const [image] = await server.database.select().from(images);
  await expect
    .poll(() => listShares(page))
    .toEqual([
      {
        files: [
          {
            name: "lineup-2027-03-10.jpg",
            type: "image/jpeg",
            size: image.data.length,
          },
        ],
      },
    ]);
});

test("Week lists seven days and shares a generated graphic", async ({
  server,
  openApp,
}) => {
  await createWeekendSlots(server);
  const page = await openApp(await createTestMember(server), {
    path: "/schedule",
  });

  await page.getByRole("tab", { name: "Week" }).click();
  await getButton(page, "Share lineup for Saturday 13 March").click();

  await expect(page.getByRole("heading", { name: /March$/ })).toHaveCount(7);
  await expect
    .poll(() => listShares(page))
    .toMatchObject([
      { files: [{ name: "lineup-2027-03-13.jpg", type: "image/jpeg" }] },
    ]);
  expect((await listShares(page))[0].files[0].size).toBeGreaterThan(50_000);
  await expectAccessible(page);
});

test("a Saturday set of 23:00–02:00 sorts after 21:00 and is under Today at 00:30, offline too", async ({
  server,
  openApp,
  advanceTime,
}) => {
  server.setTime("2027-03-13 20:30");
  await createWeekendSlots(server);
  const page = await openApp(await createTestMember(server), {
    path: "/schedule",
  });
  const slotTexts = getVisibleText(page, /^(\w+ set|Sunday class|On now)$/).and(
    page.locator(":not([aria-hidden])"),
  );
  await expect(slotTexts).toHaveText(["Opening set", "Closing set"]);
  await expectAccessible(page);

  await page.context().setOffline(true);
  await advanceTime(4 * HOUR_MS);

  await expect(slotTexts).toHaveText(["Closing set", "On now", "Sunday class"]);
});

test("a refused image leaves the form's input, and the form cannot be saved during an upload", async ({
  server,
  openApp,
}) => {
  const slot = await createTestSlot(server);
  const page = await openApp(await createTestAdmin(server), EDITOR_OPTIONS);
  await getButton(page, /^Edit Nadia Flux/).click();
  await page.getByLabel("Room").fill("Roof");
  for (const [buffer, mimeType, expectedMessage] of [
    [Buffer.from("text"), "text/plain", /couldn't be opened/],
    [Buffer.from("text"), "image/png", /isn't a JPEG, PNG or WebP image/],
    [Buffer.alloc(10 * 1024 * 1024 + 1), "image/png", /The limit is 10 MB/],
  ] as const) {
    await chooseImage(page, buffer, mimeType);
    await expect(getVisibleText(page, expectedMessage)).toBeVisible();
  }
  const pendingUploads = [];
  await page.route(
    "**/admin/images",
    (route) => void pendingUploads.push(route),
  );
  await chooseImage(page, await createPng());
  await expect.poll(() => pendingUploads.length).toBe(1);

  await getButton(page, "Save").click();
  await expect(getVisibleText(page, /still uploading/)).toBeVisible();
  expect(await server.database.select().from(scheduleSlots)).toEqual([slot]);
  await pendingUploads[0].continue();
  await getButton(page, "Remove image").waitFor();
  await getButton(page, "Save").click();

  await expect(
    getVisibleText(page, "21:00 – 23:00 · Roof · DJ · Has a graphic"),
  ).toBeVisible();
});

test("in Tokyo, saving an unchanged slot moves nothing", async ({
  server,
  openApp,
}) => {
  const slot = await createTestSlot(server, { start: "23:00", end: "02:00" });
  const page = await openApp(await createTestAdmin(server), EDITOR_OPTIONS);

  await getButton(page, /^Edit Nadia Flux/).click();
  await getButton(page, "Save").click();

  await expect(getVisibleText(page, "Changes saved")).toBeVisible();
  expect(await server.database.select().from(scheduleSlots)).toEqual([slot]);
});

test("copying a week again adds only the slot that was removed", async ({
  server,
  openApp,
}) => {
  await createWeekendSlots(server);
  const page = await openApp(await createTestAdmin(server), EDITOR_OPTIONS);
  await getButton(page, "Copy week forward").click();
  await getButton(page, "Copy slots").click();
  await getButton(page, "Remove Sunday class, Sun 21 Mar 13:00").click();
  await getButton(page, "Remove").click();
  await expect(getVisibleText(page, "Sunday class")).toBeHidden();

  await getButton(page, "Previous week").click();
  await getButton(page, "Copy week forward").click();
  await getButton(page, "Copy slots").click();

  await expect(
    getVisibleText(
      page,
      "Copied 1 slot. Skipped 2 whose time was already filled.",
    ),
  ).toBeVisible();
  expect(await server.database.$count(scheduleSlots)).toBe(6);
  await expectAccessible(page);
});
