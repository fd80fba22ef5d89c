import { RefusalError } from "@/src/lib/api/errors";

const MEGABYTE = 1_000_000;

/** The shape of an expo-document-picker asset. */
export type PickedFile = {
  uri: string;
  name: string;
  mimeType?: string;
  size?: number;
  /** Set by the pickers in the browser only. */
  file?: File;
};

export function createUploadBody(
  {
    uri,
    name,
    mimeType = "application/octet-stream",
    size = 0,
    file,
  }: PickedFile,
  maxBytes: number,
): FormData {
  if (size > maxBytes) {
    throw new RefusalError(413, {
      code: "file_too_large",
      message: `That file is too large. The limit is ${Math.round(maxBytes / MEGABYTE)} MB.`,
    });
  }
  const formData = new FormData();
  // React Native's FormData streams a part from its `uri`; the DOM types do not describe that.
  formData.append(
    "file",
    file ?? ({ uri, name, type: mimeType } as unknown as Blob),
  );
  return formData;
}
