import { expect, type Page } from "@playwright/test";
import { getButton, getVisibleText } from "./actions.ts";
import { openCheckoutPage, submitCard } from "./checkout.ts";

// The admin functions use the permanent drawer, so they need DESKTOP_VIEWPORT.

export function getRow(page: Page, text: string) {
  return page.getByRole("row").filter({ hasText: text });
}

export async function assignTier(
  adminPage: Page,
  memberName: string,
  tierName: string,
) {
  await getButton(adminPage, "Members").click();
  await getButton(adminPage, `Edit ${memberName}`).click();
  await adminPage
    .getByRole("combobox", { name: "Tier" })
    .selectOption({ label: tierName });
  await getButton(adminPage, "Save").click();
  await expect(getRow(adminPage, memberName)).toContainText("Active");
}

/** Adds an event of 50 seats at 15.00 that runs from 20:00 to 23:30 on `date`. */
export async function addEvent(adminPage: Page, title: string, date: string) {
  await getButton(adminPage, "Events and sales").click();
  await getButton(adminPage, "Add event").click();
  const fieldTexts = {
    Title: title,
    "Start date": date,
    "Start time": "20:00",
    "End date": date,
    "End time": "23:30",
    Price: "15",
    Capacity: "50",
  };
  for (const [label, text] of Object.entries(fieldTexts))
    await adminPage.getByLabel(label, { exact: true }).fill(text);
  await getButton(adminPage, "Save").click();
  await expect(getButton(adminPage, `Manage ${title}`)).toBeVisible();
}

export async function openEventTab(
  adminPage: Page,
  title: string,
  tabName: string,
) {
  await getButton(adminPage, "Events and sales").click();
  await getButton(adminPage, `Manage ${title}`).click();
  await adminPage.getByRole("tab", { name: tabName }).click();
}

export async function openEvent(page: Page, title: string) {
  await page.goto("/app/events");
  await getButton(page, `Get tickets for ${title}`).click();
}

export async function buyTicketsByCard(
  page: Page,
  title: string,
  quantity = 1,
) {
  await openEvent(page, title);
  for (let count = 1; count < quantity; count += 1)
    await getButton(page, "Increase quantity").click();
  await openCheckoutPage(page);
  await submitCard(page);
  await expect(getVisibleText(page, "You're going!")).toBeVisible();
}
