import type { JobDefinition } from "../../jobs/jobDefinition.ts";

export const NOTIFICATION_JOBS: JobDefinition[] = [];
