import { setStringAsync } from "expo-clipboard";
import { downloadFile } from "@/src/lib/api/download";
import type { SharedFile, SharedLink } from "@/src/lib/device/shareTypes";
import { showToast } from "@/src/lib/ui/toast";

/** Returns false when the browser has no share sheet for `data` or refuses to open it. */
async function openShareSheet(data: ShareData): Promise<boolean> {
  try {
    await navigator.share(data);
    return true;
  } catch (error) {
    // AbortError means that the user closed the sheet.
    return error instanceof DOMException && error.name === "AbortError";
  }
}

export async function shareLink({ message, url }: SharedLink): Promise<void> {
  if (await openShareSheet({ text: message, url })) return;
  if (await setStringAsync(url))
    showToast("Link copied. Paste it into a message.");
  else
    showToast("The link couldn't be copied. Try sharing it again.", "danger");
}

export async function shareFile({
  url,
  fileName,
  mimeType,
}: SharedFile): Promise<void> {
  const file = new File([await downloadFile(url)], fileName, {
    type: mimeType,
  });
  if (
    mimeType.startsWith("image/") &&
    (await openShareSheet({ files: [file] }))
  )
    return;
  const link = document.createElement("a");
  link.href = URL.createObjectURL(file);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
