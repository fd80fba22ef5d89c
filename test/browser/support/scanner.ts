import { expect, type Page } from "@playwright/test";

const OVERLAY_COLORS = {
  green: "rgb(2, 122, 58)",
  amber: "rgb(245, 179, 1)",
  red: "rgb(192, 57, 43)",
};

export function getScanOverlay(page: Page) {
  return page.getByRole("alert", { name: "Scan result" });
}

export async function expectScanResult(
  page: Page,
  color: keyof typeof OVERLAY_COLORS,
  ...expectedTexts: (string | RegExp)[]
) {
  const overlay = expectedTexts.reduce(
    (locator, hasText) => locator.filter({ hasText }),
    getScanOverlay(page),
  );
  await expect(overlay).toHaveCSS("background-color", OVERLAY_COLORS[color]);
}
