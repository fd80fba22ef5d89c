import type { Locator, Page } from "@playwright/test";
import type { SmtpInbox } from "@hotcue/dev/server/smtpInbox";
import { parseSignInCode } from "../../support/signInCode.ts";

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole("button", { name, exact: true });
}

/** Locates exactly `text`, except on the screens that stay mounted behind the current one. */
export function getVisibleText(scope: Page | Locator, text: string | RegExp) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

/** Submits the sign-in form on `page` and returns the code that was mailed. */
export async function requestSignInCode(
  page: Page,
  inbox: SmtpInbox,
  email: string,
) {
  await page.getByLabel("E-mail address").fill(email);
  await getButton(page, "Send code").click();
  await page.getByLabel("6-digit code").waitFor();
  return parseSignInCode(inbox.listMessages(email)[0]);
}

export async function signIn(page: Page, inbox: SmtpInbox, email: string) {
  await page
    .getByLabel("6-digit code")
    .fill(await requestSignInCode(page, inbox, email));
  await page.getByLabel("6-digit code").waitFor({ state: "detached" });
}
