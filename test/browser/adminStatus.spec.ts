import { expect } from "@playwright/test";
import { sendReceiptJob } from "@hotcue/server/modules/orders/mailJobs";
import {
  createTestAdmin,
  createTestEvent,
  createTestMember,
  createTestTicket,
} from "../support/factories.ts";
import { createFailedJob } from "../support/failedJobs.ts";
import { expectAccessible } from "./support/accessibility.ts";
import { getButton, getVisibleText } from "./support/actions.ts";
import { test } from "./support/browserTest.ts";
import { DESKTOP_VIEWPORT } from "./support/viewports.ts";

test("the status page names a failing service and missing settings, and checks again", async ({
  server,
  openApp,
}) => {
  server.paymentGateway.isReachable = false;
  server.context.lockGateway = null;
  const page = await openApp(await createTestAdmin(server), {
    path: "/admin/status",
    viewport: DESKTOP_VIEWPORT,
  });
  const payments = page.getByRole("group", { name: "Card payments" });

  await expect(payments).toContainText("Not working");
  await expect(page.getByRole("group", { name: "E-mail" })).toContainText(
    "Answering",
  );
  await expect(page.getByRole("group", { name: "Smart locks" })).toContainText(
    /Not set up.*LOCK_API_URL, LOCK_API_TOKEN/,
  );
  await expectAccessible(page);

  server.paymentGateway.isReachable = true;
  await getButton(page, "Check again").click();
  await expect(payments).toContainText("Answering");
});

test("an admin follows the dashboard's warning, dismisses one failed job and retries another", async ({
  server,
  openApp,
}) => {
  const buyer = await createTestMember(server);
  const { orderId } = await createTestTicket(server, {
    eventId: (await createTestEvent(server)).id,
    ownerId: buyer.id,
  });
  for (const message of ["Connection refused", "Mailbox unknown"])
    await createFailedJob(
      server.context,
      sendReceiptJob,
      { orderId },
      { message },
    );
  const page = await openApp(await createTestAdmin(server), {
    path: "/admin/dashboard",
  });

  await getButton(page, /^2 background jobs failed/).click();
  await expect(page.getByRole("row")).toHaveText([
    /Mailbox unknown/,
    /Connection refused/,
  ]);
  await expectAccessible(page);
  await getButton(page, "Dismiss Receipt e-mail").first().click();
  await getButton(page, "Dismiss").click();
  await expect(page.getByRole("row")).toHaveText([/Connection refused/]);
  await getButton(page, "Retry Receipt e-mail").click();

  await expect(getVisibleText(page, "No failed jobs.")).toBeVisible();
  await expect
    .poll(() =>
      server.inbox.listMessages(buyer.email).map(({ subject }) => subject),
    )
    .toContain("Your tickets for Open Decks Night");
});
