import type { JobDefinition } from "../../jobs/jobDefinition.ts";

export const BOOKING_JOBS: JobDefinition[] = [];
