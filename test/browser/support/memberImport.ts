import type { Page } from "@playwright/test";
import { getButton } from "./actions.ts";

/** Gives `content` to the file picker of the open import dialog. */
export async function chooseImportFile(page: Page, content: string | Buffer) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    getButton(page, /^Choose (another )?file$/).click(),
  ]);
  await fileChooser.setFiles({
    name: "members.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(content),
  });
}
