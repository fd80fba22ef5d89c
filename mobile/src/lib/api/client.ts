import {
  buildPath,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
} from "@hotcue/core/api/endpoint";
import { refusalSchema } from "@hotcue/core/api/fields";
import { MINUTE_MS, SECOND_MS } from "@hotcue/core/time/units";
import axios, {
  isCancel,
  type AxiosRequestConfig,
  type AxiosResponse,
} from "axios";
import {
  ConnectionError,
  RefusalError,
  UNEXPECTED_ERROR_MESSAGE,
} from "@/src/lib/api/errors";
import { createUploadBody, type PickedFile } from "@/src/lib/api/upload";
import { getDependencies } from "@/src/lib/startup/dependencies";
import { endSession } from "@/src/lib/auth/session";
import { showToast } from "@/src/lib/ui/toast";
import { useConnectivityStore } from "@/src/stores/connectivity";
import { useSessionStore } from "@/src/stores/session";

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
export const FILE_TRANSFER_TIMEOUT_MS = 2 * MINUTE_MS;

/** What a reverse proxy answers while the API is down. */
const GATEWAY_STATUS_CODES = [502, 503, 504];

const SIGNED_OUT_MESSAGE = "You were signed out. Please sign in again.";

/** The `params`, `query`, `body` and `file` that endpoint `E` declares. */
export type RequestInput<E extends Endpoint> = EndpointInput<E> &
  (E extends { upload: object } ? { file: PickedFile } : unknown);

export type RequestParts = {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  file?: PickedFile;
};

type RequestOptions = {
  timeoutMs?: number;
  idempotencyKey?: string;
  signal?: AbortSignal;
};

/** Resolves a path against the API's address. An absolute URL is returned unchanged. */
export function resolveApiUrl(
  url: string,
  query?: RequestParts["query"],
): string {
  return axios.getUri({
    baseURL: getDependencies().apiUrl,
    url,
    params: query,
  });
}

export function buildEndpointUrl<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
): string {
  const { params, query } = input as RequestParts;
  return resolveApiUrl(buildPath(endpoint.path, params), query);
}

function reportConnectionFailure(): never {
  useConnectivityStore.setState({ isOffline: true });
  throw new ConnectionError();
}

/** Sends one request to the absolute `url` and updates the connectivity and session state from its outcome. */
export async function sendRequest<Data>(
  url: string,
  config: AxiosRequestConfig,
): Promise<Data> {
  // No other host receives the token.
  const token = url.startsWith(resolveApiUrl("/"))
    ? useSessionStore.getState().token
    : null;
  let response: AxiosResponse<Data>;
  try {
    response = await axios.request<Data>({
      timeout: REQUEST_TIMEOUT_MS,
      ...config,
      url,
      headers: {
        ...(token !== null && { Authorization: `Bearer ${token}` }),
        ...config.headers,
      },
      validateStatus: null,
    });
  } catch (error) {
    if (isCancel(error)) throw error;
    reportConnectionFailure();
  }

  const { status, data } = response;
  const refusal =
    status >= 400 ? refusalSchema.safeParse(data).data : undefined;
  if (!refusal && GATEWAY_STATUS_CODES.includes(status))
    reportConnectionFailure();
  useConnectivityStore.setState({ isOffline: false });

  // A response for a previous session must neither reach the next account's cache nor end its session.
  if (token !== null && token !== useSessionStore.getState().token)
    throw new RefusalError(401, {
      code: "session_ended",
      message: SIGNED_OUT_MESSAGE,
    });
  if (status < 400) return data;

  if (status === 401 && token !== null) {
    showToast(SIGNED_OUT_MESSAGE, "danger");
    await endSession();
  }
  throw new RefusalError(
    status,
    refusal ?? {
      code: "unexpected_response",
      message: UNEXPECTED_ERROR_MESSAGE,
    },
  );
}

/** Calls `endpoint` once. Rejects with a `RefusalError` or a `ConnectionError`. */
export async function callEndpoint<E extends Endpoint>(
  endpoint: E,
  input: RequestInput<E>,
  {
    timeoutMs = REQUEST_TIMEOUT_MS,
    idempotencyKey,
    signal,
  }: RequestOptions = {},
): Promise<EndpointResponse<E>> {
  const { body, file } = input as RequestParts;
  const payload =
    endpoint.upload && file
      ? {
          data: createUploadBody(file, endpoint.upload.maxBytes),
          contentType: "multipart/form-data",
          timeout: FILE_TRANSFER_TIMEOUT_MS,
        }
      : {
          data: body,
          // `false` removes the form content type that axios gives to a POST without a body.
          contentType: body !== undefined && "application/json",
          timeout: timeoutMs,
        };
  return sendRequest(buildEndpointUrl(endpoint, input), {
    method: endpoint.method,
    headers: {
      "Content-Type": payload.contentType,
      "Idempotency-Key": idempotencyKey,
    },
    data: payload.data,
    timeout: payload.timeout,
    signal,
  });
}
