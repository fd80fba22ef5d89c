import type { FastifyReply } from "fastify";
import helmet from "helmet";

/** Creates a function that sets helmet's headers, with a policy that denies whatever `directives` does not allow. */
export function createSecurityHeaderSetter(
  directives: Record<string, string[]>,
): (reply: FastifyReply) => void {
  const applyHelmet = helmet({
    xFrameOptions: { action: "deny" },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
        ...directives,
      },
    },
  });
  return (reply) => applyHelmet(reply.request.raw, reply.raw, () => undefined);
}
