import Fastify, { type FastifyInstance, type FastifyReply } from "fastify";

type Interceptor = (reply: FastifyReply) => unknown;

export type ProtocolServer = {
  url: string;
  /** "hang" never answers; "fail" answers like a proxy whose upstream is down. */
  mode: "succeed" | "hang" | "fail";
  /** Every request received, oldest first. `route` is the method and URL: "POST /refunds". */
  requests: { route: string; body: unknown }[];
  /** Runs `interceptor` once, before the next request whose route starts with `routePrefix`. It may send the reply. */
  interceptRequest(routePrefix: string, interceptor: Interceptor): void;
  stop(): Promise<void>;
};

/** Starts an HTTP server on an ephemeral loopback port. */
export async function startProtocolServer(
  registerRoutes: (app: FastifyInstance) => void,
): Promise<ProtocolServer> {
  const app = Fastify({ forceCloseConnections: true });
  const interceptors: { routePrefix: string; interceptor: Interceptor }[] = [];

  app.addHook("preHandler", async (request, reply) => {
    const route = `${request.method} ${request.url}`;
    server.requests.push({ route, body: request.body });
    if (server.mode === "hang") return reply.hijack();
    if (server.mode === "fail")
      return reply.code(502).type("text/html").send("<h1>Bad Gateway</h1>");
    const index = interceptors.findIndex(({ routePrefix }) =>
      route.startsWith(routePrefix),
    );
    if (index >= 0) await interceptors.splice(index, 1)[0]?.interceptor(reply);
  });
  registerRoutes(app);

  const server: ProtocolServer = {
    url: await app.listen({ host: "127.0.0.1", port: 0 }),
    mode: "succeed",
    requests: [],
    interceptRequest(routePrefix, interceptor) {
      interceptors.push({ routePrefix, interceptor });
    },
    stop: () => app.close(),
  };
  return server;
}

export function listRequestBodies(
  server: ProtocolServer,
  routePrefix: string,
): unknown[] {
  return server.requests
    .filter(({ route }) => route.startsWith(routePrefix))
    .map(({ body }) => body);
}
