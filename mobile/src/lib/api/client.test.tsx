import { QueryClientProvider } from "@tanstack/react-query";
import { renderHook } from "@testing-library/react-native";
import axios from "axios";
import { callEndpoint } from "@/src/lib/api/client";
import { downloadFile } from "@/src/lib/api/download";
import { ConnectionError, RefusalError } from "@/src/lib/api/errors";
import { queryClient } from "@/src/lib/api/queryClient";
import { useEndpointMutation } from "@/src/lib/api/useEndpointMutation";
import { setDependencies } from "@/src/lib/startup/dependencies";
import { useConnectivityStore } from "@/src/stores/connectivity";
import { useSessionStore } from "@/src/stores/session";

const ENDPOINT = {
  method: "POST",
  path: "/records",
  role: "member",
  summary: "",
  isIdempotent: true,
} as const;
const REFUSAL = {
  code: "refused",
  message: "That is not possible.",
  field: "name",
};

// Replaces the transport, so no request leaves the process.
const adapter = jest.fn();
axios.defaults.adapter = adapter;
setDependencies({ apiUrl: "https://api.example" });

function listSentHeaders(headerName: string) {
  return adapter.mock.calls.map(([config]) => config.headers.get(headerName));
}

beforeEach(() => {
  adapter.mockResolvedValue({ status: 200, data: {} });
  useSessionStore.setState({ token: "current" });
  useConnectivityStore.setState({ isOffline: false });
});

test.each([
  { status: 409, data: REFUSAL, expectedError: RefusalError, isOffline: false },
  { status: 503, data: REFUSAL, expectedError: RefusalError, isOffline: false },
  {
    status: 500,
    data: "<html>",
    expectedError: RefusalError,
    isOffline: false,
  },
  {
    status: 502,
    data: "<html>",
    expectedError: ConnectionError,
    isOffline: true,
  },
])(
  "status $status sets isOffline to $isOffline",
  async ({ status, data, expectedError, isOffline }) => {
    adapter.mockResolvedValue({ status, data });
    await expect(callEndpoint(ENDPOINT, {})).rejects.toThrow(expectedError);
    expect(useConnectivityStore.getState()).toEqual({ isOffline });
    expect(useSessionStore.getState().token).toBe("current");
  },
);

test.each([200, 401])(
  "status %i for a previous session is discarded and keeps the current one",
  async (status) => {
    adapter.mockResolvedValue({ status, data: REFUSAL });
    const previousSessionRequest = callEndpoint(ENDPOINT, {});
    useSessionStore.setState({ token: "next" });
    await expect(previousSessionRequest).rejects.toMatchObject({
      code: "session_ended",
    });
    expect(useSessionStore.getState().token).toBe("next");
  },
);

test("sends the token to the API and to no other host", async () => {
  for (const url of [
    "/images/1",
    "https://api.example/images/1",
    "https://api.example.invalid/images/1",
  ])
    await downloadFile(url);
  expect(listSentHeaders("Authorization")).toEqual([
    "Bearer current",
    "Bearer current",
    undefined,
  ]);
});

test("a refused download carries the server's message", async () => {
  const data = new TextEncoder().encode(JSON.stringify(REFUSAL));
  adapter.mockResolvedValue({
    status: 404,
    data,
    headers: { "content-type": "application/json; charset=utf-8" },
  });
  await expect(downloadFile("/images/1")).rejects.toMatchObject(REFUSAL);
});

test("refuses an oversized upload without sending it", async () => {
  const file = { uri: "file:///a.png", name: "a.png", size: 10_000_001 };
  await expect(
    callEndpoint({ ...ENDPOINT, upload: { maxBytes: 10_000_000 } }, { file }),
  ).rejects.toThrow("10 MB");
  expect(adapter).not.toHaveBeenCalled();
});

test("a mutation reuses its idempotency key only for the same input after no reply", async () => {
  const { result } = renderHook(() => useEndpointMutation(ENDPOINT), {
    wrapper: ({ children }) => (
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    ),
  });
  adapter
    .mockRejectedValueOnce(new Error("timeout"))
    .mockRejectedValueOnce(new Error("timeout"));
  for (const quantity of [1, 2, 1, 1])
    await result.current
      .mutateAsync({ body: { quantity } })
      .catch(() => undefined);

  const [firstKey, otherInputKey, retryKey, keyAfterSuccess] =
    listSentHeaders("Idempotency-Key");
  expect(adapter).toHaveBeenCalledTimes(4);
  expect(retryKey).toBe(firstKey);
  expect(new Set([firstKey, otherInputKey, keyAfterSuccess]).size).toBe(3);
});
