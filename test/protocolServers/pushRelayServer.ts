import { z } from "zod";
import { startProtocolServer } from "./protocolServer.ts";

const messageSchema = z.strictObject({
  token: z.string(),
  title: z.string(),
  body: z.string(),
});

export async function startPushRelayServer() {
  const apiToken = "push-relay-test-token";
  const messages: z.output<typeof messageSchema>[] = [];

  const server = await startProtocolServer((app) => {
    app.all("/push", (request, reply) => {
      if (request.headers.authorization !== `Bearer ${apiToken}`)
        return reply.code(401).send();
      if (request.method !== "POST") return reply.code(405).send();
      messages.push(messageSchema.parse(request.body));
      return reply.code(202).send();
    });
  });

  return Object.assign(server, {
    settings: { apiUrl: `${server.url}/push`, apiToken },
    messages,
  });
}
