import { expect, type Page } from "@playwright/test";
import { createTestAdmin } from "../support/factories.ts";
import { expectAccessible } from "./support/accessibility.ts";
import { getButton } from "./support/actions.ts";
import { test } from "./support/browserTest.ts";
import {
  createLongTextScenario,
  LONG_NAME,
} from "./support/longTextScenario.ts";
import {
  DESKTOP_VIEWPORT,
  PHONE_VIEWPORT,
  SMALL_PHONE_VIEWPORT,
} from "./support/viewports.ts";

/** Returns the text of each element that extends past the nearest ancestor that clips it without scrolling. */
function listHorizontalOverflows(page: Page) {
  return page
    .locator("[dir=auto], button, input, select")
    .evaluateAll((elements) =>
      elements
        .filter((element) => {
          let ancestor = element.parentElement;
          while (
            ancestor !== document.body &&
            getComputedStyle(ancestor).overflowX === "visible"
          )
            ancestor = ancestor.parentElement;
          const { left, right, width } = element.getBoundingClientRect();
          const bounds = ancestor.getBoundingClientRect();
          return (
            width > 0 &&
            getComputedStyle(ancestor).overflowX !== "auto" &&
            (left < bounds.left - 1 || right > bounds.right + 1)
          );
        })
        .filter((element) => !element.closest("[aria-hidden=true], nav"))
        .map((element) => element.ariaLabel ?? element.textContent),
    );
}

async function expectFinishedLayout(page: Page) {
  await expect(
    page.getByLabel("Loading").filter({ visible: true }),
  ).toHaveCount(0);
  await expectAccessible(page);
  expect(await listHorizontalOverflows(page)).toEqual([]);
}

for (const viewport of [
  SMALL_PHONE_VIEWPORT,
  PHONE_VIEWPORT,
  DESKTOP_VIEWPORT,
]) {
  test(`staff and admin screens with long names are accessible and fit ${viewport.width} px`, async ({
    server,
    openApp,
  }) => {
    test.slow();
    const { admin, event } = await createLongTextScenario(server);
    const page = await openApp(admin, { viewport });

    for (const [path, buttonName] of [
      ["scanner", "Look up by name"],
      ["admin/dashboard", "Studio use by day"],
      ["admin/members", "Import"],
      [`admin/members/${admin.id}`, "Edit member"],
      ["admin/bookings", "Close a studio"],
      ["admin/events", "Add event"],
      [`admin/events/${event.id}`, "Cancel event"],
      [`admin/events/${event.id}?tab=orders`],
      ["admin/schedule", "Add slot"],
      ["admin/tiers", `Edit ${LONG_NAME}`],
      ["admin/doors", `Edit ${LONG_NAME}`],
      ["admin/studios", `Remove ${LONG_NAME}`],
      ["admin/logs", "Filters"],
      ["admin/status"],
    ]) {
      await test.step(path, async () => {
        await page.goto(`/app/${path}`);
        await page.getByRole("main").getByRole("heading").first().waitFor();
        await expectFinishedLayout(page);
        if (!buttonName) return;
        await getButton(page, buttonName).click();
        await expectFinishedLayout(page);
      });
    }
  });
}

test("an admin's menu fits a laptop screen and expands to the member pages", async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createTestAdmin(server), {
    viewport: DESKTOP_VIEWPORT,
  });
  const menu = page.getByRole("navigation");
  await expect(getButton(menu, "System status")).toBeInViewport({ ratio: 1 });

  await getButton(menu, "Member pages").click();
  await getButton(menu, "Doors").click();

  await expect(page).toHaveURL("/app/doors");
});
