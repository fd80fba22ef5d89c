import { checkInEndpoints, type CheckInInput } from "@hotcue/core/api/checkIn";
import type { Endpoint, EndpointResponse } from "@hotcue/core/api/endpoint";
import { scanEndpoints, type ScanResponse } from "@hotcue/core/api/scan";
import { randomUUID } from "expo-crypto";
import { callEndpoint, type RequestInput } from "@/src/lib/api/client";
import { RefusalError } from "@/src/lib/api/errors";
import { getSubjectKey } from "@/src/lib/scanner/codeTracker";
import { IdempotencyKeyStore } from "@/src/lib/scanner/idempotencyKeys";

export type ScanRequest = {
  subjectKey: string;
  sendRequest: () => Promise<ScanResponse>;
};

// Module state, so that a key outlives the screen.
const keyStore = new IdempotencyKeyStore();

function createRequest<E extends Endpoint>(
  subjectKey: string,
  endpoint: E,
  input: RequestInput<E>,
): { subjectKey: string; sendRequest: () => Promise<EndpointResponse<E>> } {
  async function sendRequest(): Promise<EndpointResponse<E>> {
    const idempotencyKey =
      keyStore.takeKey(subjectKey, Date.now()) ?? randomUUID();
    try {
      return await callEndpoint(endpoint, input, { idempotencyKey });
    } catch (error) {
      const isRefused = error instanceof RefusalError && error.statusCode < 500;
      if (!isRefused)
        keyStore.retainKey(subjectKey, idempotencyKey, Date.now());
      throw error;
    }
  }
  return { subjectKey, sendRequest };
}

export function createCodeRequest(code: string): ScanRequest {
  return createRequest(getSubjectKey(code), scanEndpoints.scan, {
    body: { code },
  });
}

export function createManualRequest({
  kind,
  subjectId,
  ownerId,
}: CheckInInput): ScanRequest {
  return createRequest(`manual:${subjectId}`, checkInEndpoints.checkIn, {
    body: { kind, subjectId, ownerId },
  });
}

export function createOverrideRequest(scanId: string): ScanRequest {
  return createRequest(`override:${scanId}`, scanEndpoints.override, {
    params: { id: scanId },
  });
}
