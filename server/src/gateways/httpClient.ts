import { Agent, request as sendRequest } from "undici";
import { z } from "zod";

type HttpRequest = {
  method: "GET" | "POST";
  path: string;
  body?: object;
  signal: AbortSignal;
};

export type HttpResponse = {
  /** Identifies the request in error messages: "Hyperswitch POST /refunds". */
  requestLabel: string;
  statusCode: number;
  /** The parsed JSON body, or undefined when the body is not JSON. */
  body: unknown;
};

export type HttpClient = (request: HttpRequest) => Promise<HttpResponse>;

const systemErrorSchema = z.object({
  code: z.string().refine((code) => !/INVALID_(ARG|URL)/.test(code)),
});

/** Returns undefined when `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Returns a JSON client that follows no redirects, so `headers` reach only `baseUrl`. */
export function createHttpClient({
  serviceName,
  baseUrl,
  headers,
}: {
  serviceName: string;
  baseUrl: string;
  headers: Record<string, string>;
}): HttpClient {
  const dispatcher = new Agent();
  return async ({ method, path, body, signal }) => {
    const requestLabel = `${serviceName} ${method} ${path}`.trim();
    const url = path === "" ? baseUrl : baseUrl.replace(/\/$/, "") + path;
    try {
      const response = await sendRequest(url, {
        method,
        headers: {
          ...headers,
          "content-type": "application/json",
          "user-agent": "Hotcue",
        },
        body: body && JSON.stringify(body),
        signal,
        dispatcher,
      });
      return {
        requestLabel,
        statusCode: response.statusCode,
        body: parseJson(await response.body.text()),
      };
    } catch (error) {
      // `error` is not attached as the cause: it can quote a malformed URL, credentials included.
      const reason = signal.aborted
        ? "timeout"
        : (systemErrorSchema.safeParse(error).data?.code ??
          "invalid URL or credentials");
      throw new Error(`${requestLabel} failed: ${reason}`);
    }
  };
}

export function createStatusError(response: HttpResponse): Error {
  return new Error(
    `${response.requestLabel} returned HTTP ${response.statusCode}`,
  );
}

/** Throws unless `response` has status 200 and a body that matches `schema`. */
export function parseResponseBody<Body>(
  response: HttpResponse,
  schema: z.ZodType<Body>,
): Body {
  if (response.statusCode !== 200) throw createStatusError(response);
  const result = schema.safeParse(response.body);
  if (result.success) return result.data;
  throw new Error(
    `${response.requestLabel} returned an unexpected body: ${z.prettifyError(result.error)}`,
  );
}
