import { SECOND_MS } from "@hotcue/core/time/units";
import { expect } from "@playwright/test";
import { createDoorScenario } from "../support/doorScenario.ts";
import { verifyCodeText } from "../support/rotatingCode.ts";
import { createTestMember } from "../support/factories.ts";
import { expectAccessible } from "./support/accessibility.ts";
import { getButton, getVisibleText } from "./support/actions.ts";
import { test } from "./support/browserTest.ts";
import { captureQrCode } from "./support/qrCode.ts";

test("acceptance check 10: offline, the card rotates and Unlock is disabled", async ({
  server,
  openApp,
  advanceTime,
}) => {
  const { member } = await createDoorScenario(server);
  const page = await openApp(member);
  await expect(getButton(page, "Unlock Front door")).toBeEnabled();

  await page.context().setOffline(true);
  await getButton(page, "Show card").click();
  await captureQrCode(page);
  await advanceTime(65 * SECOND_MS);

  await expect
    .poll(async () =>
      verifyCodeText(server, (await captureQrCode(page)).text, member.qrSecret),
    )
    .toBe("valid");
  await getButton(page, "Go back").click();
  await expect(getButton(page, "Unlock Front door")).toBeDisabled();
  await expect(getVisibleText(page, "Offline")).toBeVisible();
  await expectAccessible(page);

  await page.context().setOffline(false);
  await expect(getButton(page, "Unlock Front door")).toBeEnabled();
  await expect(getVisibleText(page, "Offline")).toBeHidden();
  expect(server.lockGateway.openCount).toBe(0);
});

test("a device that is 90 s fast shows a valid code offline after one sync", async ({
  server,
  openApp,
}) => {
  const member = await createTestMember(server);
  const page = await openApp(member, { clockSkewMs: 90 * SECOND_MS });
  await expect(getButton(page, "Show card")).toBeVisible();

  await page.context().setOffline(true);
  await getButton(page, "Show card").click();

  expect(
    await verifyCodeText(
      server,
      (await captureQrCode(page)).text,
      member.qrSecret,
    ),
  ).toBe("valid");
});

test("the Guests tab opens offline, with Invite disabled", async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createTestMember(server));
  await expect(getButton(page, "Show card")).toBeVisible();

  await page.context().setOffline(true);
  await page.getByRole("tab", { name: "Guests" }).click();

  await expect(page.getByRole("heading", { name: "Guests" })).toBeVisible();
  await expect(page.getByRole("button", { name: /Invite/ })).toBeDisabled();
});
