import {
  FILE_TRANSFER_TIMEOUT_MS,
  resolveApiUrl,
  sendRequest,
} from "@/src/lib/api/client";

/** Downloads an API path or an absolute URL. Rejects like `callEndpoint`. */
export function downloadFile(url: string): Promise<ArrayBuffer> {
  return sendRequest(resolveApiUrl(url), {
    responseType: "arraybuffer",
    timeout: FILE_TRANSFER_TIMEOUT_MS,
    // A refusal is JSON whatever the requested response type.
    transformResponse: (content: ArrayBuffer, headers): unknown =>
      String(headers["content-type"]).startsWith("application/json")
        ? JSON.parse(new TextDecoder().decode(content))
        : content,
  });
}
