import { shiftInstant } from "@hotcue/core/time/venueTime";
import type { JobDefinition } from "../../jobs/jobDefinition.ts";
import { deleteSessionsUnusedSince } from "./sessionRepository.ts";
import { SESSION_LIFETIME_MS } from "./sessionService.ts";
import { deleteExpiredSignInRows } from "./signInRepository.ts";

export const AUTH_JOBS: JobDefinition[] = [
  {
    name: "delete-expired-sign-in-data",
    label: "Remove expired sign-in data",
    cron: "17 * * * *",
    async run({ database, clock }) {
      const now = clock.getCurrentTime();
      await deleteExpiredSignInRows(database, now);
      await deleteSessionsUnusedSince(
        database,
        shiftInstant(now, -SESSION_LIFETIME_MS),
      );
    },
  },
];
