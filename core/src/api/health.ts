import { z } from "zod";
import type { Endpoint } from "./endpoint.ts";

export const healthEndpoint = {
  method: "GET",
  path: "/health",
  role: "public",
  summary: "Check that the server and its database answer",
  response: z.object({ status: z.literal("ok") }),
} as const satisfies Endpoint;
