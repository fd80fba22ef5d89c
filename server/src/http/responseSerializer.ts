import type { FastifySerializerCompiler } from "fastify";
import { z } from "zod";
import { memoizeByKey } from "../memoize.ts";

// Compiled on first use, which keeps start-up short.
const getCompiledSchema = memoizeByKey((schema: z.ZodType) =>
  z.compile(schema),
);

/** Validates a response and drops its undeclared fields. The type provider's serializer calls `encode`, which zod does not compile. */
export const compileResponseSerializer: FastifySerializerCompiler<z.ZodType> =
  ({ schema }) =>
  (response) =>
    JSON.stringify(getCompiledSchema(schema).parse(response));
