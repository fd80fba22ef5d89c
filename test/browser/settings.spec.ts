import { expect } from "@playwright/test";
import { verifyCodeText } from "../support/rotatingCode.ts";
import { createTestMember } from "../support/factories.ts";
import { expectAccessible } from "./support/accessibility.ts";
import { getButton, getVisibleText, signIn } from "./support/actions.ts";
import { test } from "./support/browserTest.ts";
import { captureQrCode } from "./support/qrCode.ts";

test("signing out other devices invalidates the card on a lost phone", async ({
  server,
  openApp,
}) => {
  const member = await createTestMember(server);
  const lostPage = await openApp(null);
  await signIn(lostPage, server.inbox, member.email);
  await getButton(lostPage, "Show card").click();
  const lostCode = await captureQrCode(lostPage);
  const page = await openApp(member, { path: "/settings" });

  await getButton(page, "Sign out other devices").click();
  await getButton(page, "Sign them out").click();
  await expect(
    getVisibleText(page, "Your other devices are signed out"),
  ).toBeVisible();

  const { qrSecret } = (await server.sendRequest(member, "GET /me")).body.user;
  expect(await verifyCodeText(server, lostCode.text, qrSecret)).toBe(
    "invalid_signature",
  );
  await getButton(page, "Go back").click();
  await getButton(page, "Show card").click();
  expect(
    await verifyCodeText(server, (await captureQrCode(page)).text, qrSecret),
  ).toBe("valid");
  await lostPage.reload();
  await expect(getButton(lostPage, "Send code")).toBeVisible();
});

test("signing out removes the member's data from the browser", async ({
  server,
  openApp,
}) => {
  const member = await createTestMember(server);
  const page = await openApp(member, { path: "/settings" });
  await expect(getButton(page, "Sign out")).toBeVisible();
  await expectAccessible(page);

  await getButton(page, "Sign out").click();
  await getButton(page.getByRole("dialog"), "Sign out").click();

  await expect(getButton(page, "Send code")).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(
      new RegExp([member.token, member.qrSecret, member.email].join("|")),
    );
  expect(await server.sendRequest(member, "GET /me")).toMatchObject({
    statusCode: 401,
  });
});
