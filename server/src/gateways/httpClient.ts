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

const systemErrorSchema = z.object({ cause: z.object({ code: z.string() }) });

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
  return async ({ method, path, body, signal }) => {
    const requestLabel = `${serviceName} ${method} ${path}`.trim();
    const url = path === "" ? baseUrl : baseUrl.replace(/\/$/, "") + path;
    try {
      const response = await fetch(url, {
        method,
        headers: { ...headers, "content-type": "application/json" },
        body: body && JSON.stringify(body),
        redirect: "manual",
        signal,
      });
      return {
        requestLabel,
        statusCode: response.status,
        body: parseJson(await response.text()),
      };
    } catch (error) {
      // `error` is not attached as the cause: fetch quotes invalid header values and URL credentials.
      const reason = signal.aborted
        ? "timeout"
        : (systemErrorSchema.safeParse(error).data?.cause.code ??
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
