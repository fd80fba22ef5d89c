import type {
  FastifyError,
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
} from "fastify";
import { hasZodFastifySchemaValidationErrors } from "fastify-type-provider-zod";
import { RefusalError } from "./refusal.ts";

export const MAX_BODY_BYTES = 100_000;

const FRAMEWORK_MESSAGES: Record<number, string> = {
  413: `The request is over the ${MAX_BODY_BYTES / 1000} kB limit.`,
  415: "The request has an unsupported content type.",
};

function convertError(error: FastifyError): RefusalError | null {
  if (error instanceof RefusalError) return error;
  const [issue] = hasZodFastifySchemaValidationErrors(error)
    ? error.validation
    : [];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll("/", ".") || undefined;
    return new RefusalError(400, {
      code: "invalid_request",
      message: issue.message ?? error.message,
      field,
    });
  }
  if (error.statusCode && error.statusCode < 500) {
    return new RefusalError(error.statusCode, {
      code: "invalid_request",
      message: FRAMEWORK_MESSAGES[error.statusCode] ?? error.message,
    });
  }
  return null;
}

/** Gives every failure the body `{ code, message }`. */
export function sendErrorResponse(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const refusalError = convertError(error);
  reply.type("application/json");
  if (refusalError)
    return reply
      .code(refusalError.statusCode)
      .headers(refusalError.headers)
      .send(refusalError.refusal);
  request.log.error({ err: error }, "request failed");
  return reply.code(500).send({
    code: "internal_error",
    message: "Something went wrong on our side. Please try again.",
  });
}

export function registerErrorHandlers(app: FastifyInstance): void {
  app.setErrorHandler(sendErrorResponse);
  app.setNotFoundHandler((_request, reply) =>
    reply.code(404).send({
      code: "not_found",
      message: "There is nothing at this address.",
    }),
  );
}
