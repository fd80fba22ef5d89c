import { z } from "zod";
import type { EndpointGroup } from "./endpoint.ts";

/** In dependency order: tiers and studios refer to doors, and members to tiers. */
export const SETUP_STEPS = ["doors", "tiers", "studios", "members"] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

export const setupEndpoints = {
  getProgress: {
    method: "GET",
    path: "/admin/setup",
    role: "admin",
    summary: "Report which setup steps are complete",
    response: z.record(z.enum(SETUP_STEPS), z.boolean()),
  },
} as const satisfies EndpointGroup;
