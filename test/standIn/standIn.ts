import type { Endpoint } from "@hotcue/core/api/endpoint";
import type { MailMessage } from "@hotcue/server/gateways/mail/mailer";
import { once } from "node:events";
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from "node:http";
import { text } from "node:stream/consumers";
import { createFakeClock } from "@hotcue/dev/fakes/fakeClock";
import { createFakeLockGateway } from "@hotcue/dev/fakes/fakeLockGateway";
import { createFakePaymentGateway } from "@hotcue/dev/fakes/fakePaymentGateway";
import { createRequestSender } from "../support/httpClient.ts";
import { toInstant } from "../support/venueTime.ts";
import {
  dispatchRequest,
  findRoute,
  type StandInRequest,
  type StandInResponse,
} from "./dispatch.ts";
import { MemoryDatabase } from "./memoryDatabase.ts";

/** Decides the outcome of one request. `runHandler` gives the normal response; returning null drops the connection. */
type Interceptor = (
  runHandler: () => Promise<StandInResponse>,
) => StandInResponse | null | Promise<StandInResponse | null>;

export type StandInState = ReturnType<typeof createState>;
export type StandIn = Awaited<ReturnType<typeof startStandIn>>;

function createState(url: string) {
  return {
    url,
    database: new MemoryDatabase(),
    clock: createFakeClock(),
    lockGateway: createFakeLockGateway(),
    paymentGateway: createFakePaymentGateway({ publicUrl: url }),
    mailer: { messages: [] as Pick<MailMessage, "to" | "subject">[] },
  };
}

async function readRequest(message: IncomingMessage): Promise<StandInRequest> {
  const { pathname, searchParams } = new URL(message.url, "http://localhost");
  // A request that the client aborted has no readable body.
  const bodyText = await text(message).catch(() => "");
  return {
    method: message.method,
    path: pathname,
    query: Object.fromEntries(searchParams),
    headers: message.headers,
    body: bodyText ? JSON.parse(bodyText) : undefined,
  };
}

function writeResponse(
  serverResponse: ServerResponse,
  { statusCode, body, contentType }: StandInResponse,
) {
  serverResponse.writeHead(statusCode, {
    "content-type": contentType ?? "application/json",
    connection: "close",
  });
  serverResponse.end(contentType ? body : JSON.stringify(body));
}

/** Starts the in-memory stand-in of the API on a loopback port. Its members match those of the test server. */
export async function startStandIn() {
  const httpServer = createServer().listen(0, "127.0.0.1");
  await once(httpServer, "listening");
  const state = createState(`http://127.0.0.1:${httpServer.address().port}`);
  const requests: StandInRequest[] = [];
  const interceptors = new Map<Endpoint | undefined, Interceptor>();

  const standIn = {
    ...state,
    /** While false, every connection is dropped. */
    isReachable: true,
    setTime(wallClockText: string) {
      state.clock.freezeTime(new Date(toInstant(wallClockText)));
    },
    listRequests(endpoint: Endpoint) {
      return requests.filter(
        (request) => findRoute(request)?.endpoint === endpoint,
      );
    },
    interceptNextRequest(endpoint: Endpoint, interceptor: Interceptor) {
      interceptors.set(endpoint, interceptor);
    },
    sendRequest: createRequestSender(state.url),
    async stopServer() {
      httpServer.close().closeAllConnections();
      await once(httpServer, "close");
    },
  };

  httpServer.on("request", async (message, serverResponse) => {
    if (!standIn.isReachable) return serverResponse.destroy();
    const request = await readRequest(message);
    requests.push(request);
    const endpoint = findRoute(request)?.endpoint;
    const intercept =
      interceptors.get(endpoint) ?? ((runHandler) => runHandler());
    interceptors.delete(endpoint);
    const response = await intercept(() => dispatchRequest(state, request));
    if (response) writeResponse(serverResponse, response);
    else serverResponse.destroy();
  });

  return standIn;
}
