import { healthEndpoint } from "@hotcue/core/api/health";
import { defineRoute } from "../route.ts";

export const healthRoutes = [
  defineRoute(healthEndpoint, () => ({ status: "ok" })),
];
