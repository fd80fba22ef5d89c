import { GATEWAY_TIMEOUT_MS } from "../gateway.ts";
import { createHttpClient, createStatusError } from "../httpClient.ts";
import type { PushSender } from "./pushSender.ts";

export function createRelayPushSender({
  apiUrl,
  apiToken,
  timeoutMs = GATEWAY_TIMEOUT_MS,
}: {
  apiUrl: string;
  apiToken?: string;
  timeoutMs?: number;
}): PushSender {
  const sendRequest = createHttpClient({
    serviceName: "Push relay",
    baseUrl: apiUrl,
    headers: apiToken ? { authorization: `Bearer ${apiToken}` } : {},
  });

  return {
    async send(token, title, body) {
      const response = await sendRequest({
        method: "POST",
        path: "",
        body: { token, title, body },
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (response.statusCode >= 300) throw createStatusError(response);
    },

    async verifyConnection() {
      const response = await sendRequest({
        method: "GET",
        path: "",
        signal: AbortSignal.timeout(timeoutMs),
      });
      // A relay that implements only POST answers 405.
      if (response.statusCode >= 300 && response.statusCode !== 405)
        throw createStatusError(response);
    },
  };
}
