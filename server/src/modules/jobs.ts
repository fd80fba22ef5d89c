import type { JobDefinition } from "../jobs/jobDefinition.ts";
import { AUTH_JOBS } from "./auth/jobs.ts";

export const JOB_DEFINITIONS: JobDefinition[] = [...AUTH_JOBS];
