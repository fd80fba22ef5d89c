import axios from "axios";

/** Returns a function that sends `route`, such as "POST /scan", to `baseUrl` as `caller`; null is anonymous. */
export function createRequestSender(baseUrl: string) {
  return async (
    caller: { token: string } | null,
    route: string,
    payload?: unknown,
    options: { headers?: Record<string, string> } = {},
  ) => {
    const [method, path] = route.split(" ");
    const { status, headers, data } = await axios.request({
      method,
      url: baseUrl + path,
      data: payload,
      headers: {
        authorization: caller && `Bearer ${caller.token}`,
        "content-type": payload !== undefined && "application/json",
        ...options.headers,
      },
      proxy: false,
      validateStatus: null,
    });
    return { statusCode: status, headers, body: data };
  };
}
