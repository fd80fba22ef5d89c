import { SECOND_MS } from "@hotcue/core/time/units";
import { users } from "@hotcue/server/db/schema/users";
import { expect } from "@playwright/test";
import { createWrongCode, parseSignInCode } from "../support/signInCode.ts";
import { createTestMember } from "../support/factories.ts";
import { expectAccessible } from "./support/accessibility.ts";
import {
  getButton,
  getVisibleText,
  requestSignInCode,
  signIn,
} from "./support/actions.ts";
import { test } from "./support/browserTest.ts";

const EMAIL = "new@example.org";

test("acceptance check 1: a new address signs in as pending", async ({
  server,
  openApp,
}) => {
  const page = await openApp(null);
  await expect(getButton(page, "Send code")).toBeVisible();
  await expectAccessible(page);

  const code = await requestSignInCode(page, server.inbox, "New@Example.org ");
  await expectAccessible(page);
  await page.getByLabel("6-digit code").pressSequentially(code);

  await expect(
    getVisibleText(page, "No membership yet — ask staff to activate you."),
  ).toBeVisible();
  await expect(getVisibleText(page, "Pending")).toBeVisible();
  expect(await server.database.select().from(users)).toMatchObject([
    { email: EMAIL, status: "pending" },
  ]);
  await expectAccessible(page);
});

test("a code pasted with surrounding text signs in", async ({
  server,
  openApp,
}) => {
  const page = await openApp(null);
  await requestSignInCode(page, server.inbox, EMAIL);

  await page.evaluate(
    (text) => navigator.clipboard.writeText(text),
    ` ${server.inbox.listMessages(EMAIL)[0].subject}`,
  );
  await page.getByLabel("6-digit code").press("ControlOrMeta+V");

  await expect(getButton(page, "Show card")).toBeVisible();
});

test("a second code can be requested after 30 s", async ({
  server,
  openApp,
  advanceTime,
}) => {
  const page = await openApp(null);
  await requestSignInCode(page, server.inbox, EMAIL);
  await expect(getVisibleText(page, /^Resend in 0:/)).toBeVisible();

  await advanceTime(30 * SECOND_MS);
  await getButton(page, "Resend code").click();
  await expect.poll(() => server.inbox.listMessages(EMAIL)).toHaveLength(2);
  await page
    .getByLabel("6-digit code")
    .fill(parseSignInCode(server.inbox.listMessages(EMAIL)[0]));

  await expect(getButton(page, "Show card")).toBeVisible();
});

test("a 429 shows its message and keeps the entered code", async ({
  server,
  openApp,
}) => {
  const page = await openApp(null);
  const code = await requestSignInCode(page, server.inbox, EMAIL);
  for (let index = 0; index < 5; index += 1) {
    await server.sendRequest(null, "POST /auth/verify", {
      email: EMAIL,
      code: createWrongCode(code),
    });
  }

  await page.getByLabel("6-digit code").fill(code);

  await expect(
    getVisibleText(page, /^Too many wrong codes\. Try again in \d+ min/),
  ).toBeVisible();
  await expect(page.getByLabel("6-digit code")).toHaveValue(code);
});

test("a member stays signed in after a reload", async ({ server, openApp }) => {
  const member = await createTestMember(server);
  const page = await openApp(null);
  await signIn(page, server.inbox, member.email);
  await getButton(page, "Show card").click();
  await expect(page).toHaveURL("/app/card");

  await page.reload();

  await expect(
    page.getByRole("img", { name: "Membership QR code" }),
  ).toBeVisible();
});
