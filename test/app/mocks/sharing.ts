import { device } from "../support/device.ts";

export async function shareAsync(
  uri: string,
  { mimeType }: { mimeType?: string } = {},
) {
  if (!device.files.has(uri))
    throw new Error(`uri must name a local file, received "${uri}"`);
  device.sharedFiles.push({ uri, mimeType, content: device.files.get(uri) });
}
