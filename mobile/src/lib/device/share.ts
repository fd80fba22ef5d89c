import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { downloadFile } from "@/src/lib/api/download";
import type { SharedFile, SharedLink } from "@/src/lib/device/shareTypes";

export async function shareLink({ message, url }: SharedLink): Promise<void> {
  // Android ignores the `url` option, so the link is part of the message.
  await Share.share({ message: `${message} ${url}` });
}

export async function shareFile({
  url,
  fileName,
  mimeType,
}: SharedFile): Promise<void> {
  const content = await downloadFile(url);
  const file = new File(Paths.cache, fileName.replace(/[^\w.-]+/g, "-"));
  file.write(new Uint8Array(content));
  await shareAsync(file.uri, { mimeType });
}
