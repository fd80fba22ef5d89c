import { TEST_CARDS } from "@hotcue/dev/fakes/testCards";
import type { Page } from "@playwright/test";
import { getButton } from "./actions.ts";

/** A busy button ignores clicks, and Playwright does not wait for `aria-busy`. */
export function clickIdleButton(page: Page, name: string | RegExp) {
  return getButton(page, name).and(page.locator("[aria-busy=false]")).click();
}

/** Presses Pay on an event's screen and waits for the fake processor's page. */
export async function openCheckoutPage(page: Page) {
  await clickIdleButton(page, /^Pay/);
  await page.getByLabel("Card number").waitFor();
}

export async function submitCard(
  page: Page,
  cardNumber = TEST_CARDS.succeeding,
) {
  await page.getByLabel("Card number").fill(cardNumber);
  await getButton(page, /^Pay/).click();
}
