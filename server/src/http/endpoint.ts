import type {
  Endpoint,
  EndpointResponse,
  ParsedEndpointInput,
} from "@hotcue/core/api/endpoint";
import { refusalSchema } from "@hotcue/core/api/fields";
import type {
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  FastifySchema,
} from "fastify";
import { z } from "zod";
import type { SessionUser } from "../modules/auth/sessionRepository.ts";
import { readUploadedFile, type UploadedFile } from "./upload.ts";

type HandlerInput<E extends Endpoint> = ParsedEndpointInput<E> & {
  user: E["role"] extends "public" ? null : SessionUser;
  file: E extends { upload: object } ? UploadedFile : undefined;
  idempotencyKey: string | null;
  request: FastifyRequest;
  reply: FastifyReply;
};

type HandlerResult<E extends Endpoint> = E extends { responseType: string }
  ? unknown
  : EndpointResponse<E>;

const idempotencyHeadersSchema = z.looseObject({
  "idempotency-key": z
    .guid("Idempotency-Key must be a UUID")
    .toLowerCase()
    .optional(),
});

function buildSuccessResponse({
  response,
  responseType,
}: Endpoint): Record<number, unknown> {
  if (responseType)
    return { 200: { content: { [responseType]: { schema: z.string() } } } };
  return response ? { 200: response } : { 204: z.undefined() };
}

function buildRouteSchema(endpoint: Endpoint): FastifySchema {
  return {
    summary: endpoint.summary,
    description: `Required role: ${endpoint.role}`,
    security: endpoint.role === "public" ? [] : [{ bearerAuth: [] }],
    ...(endpoint.params && { params: endpoint.params }),
    ...(endpoint.query && { querystring: endpoint.query }),
    ...(endpoint.body && { body: endpoint.body }),
    ...(endpoint.upload && { consumes: ["multipart/form-data"] }),
    ...(endpoint.isIdempotent && { headers: idempotencyHeadersSchema }),
    response: { ...buildSuccessResponse(endpoint), "4xx": refusalSchema },
  };
}

/** Serves one of core's endpoints. The response schema drops every field that it does not declare. */
export function registerEndpoint<E extends Endpoint>(
  app: FastifyInstance,
  endpoint: E,
  handleRequest: (input: HandlerInput<E>) => Promise<HandlerResult<E>>,
): void {
  const statusCode = endpoint.response || endpoint.responseType ? 200 : 204;
  app.route({
    method: endpoint.method,
    url: endpoint.path,
    config: { role: endpoint.role },
    schema: buildRouteSchema(endpoint),
    handler: async (request, reply) => {
      const { params, query, body, user } = request;
      const file =
        endpoint.upload &&
        (await readUploadedFile(request, endpoint.upload.maxBytes));
      const idempotencyKey =
        (endpoint.isIdempotent && request.headers["idempotency-key"]) ?? null;
      reply.code(statusCode);
      // Fastify has validated each part against the endpoint's schemas.
      return handleRequest({
        params,
        query,
        body,
        user,
        file,
        idempotencyKey,
        request,
        reply,
      } as unknown as HandlerInput<E>);
    },
  });
}
