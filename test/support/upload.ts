/** Creates the multipart payload of an `upload` endpoint. */
export function createUploadForm(data: string | Uint8Array, fileName: string) {
  const form = new FormData();
  form.append("file", new Blob([Buffer.from(data)]), fileName);
  return form;
}
