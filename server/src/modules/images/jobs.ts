import { DAY_MS } from "@hotcue/core/time/units";
import { shiftInstant } from "@hotcue/core/time/venueTime";
import type { JobDefinition } from "../../jobs/jobDefinition.ts";
import { deleteUnusedImages } from "./repository.ts";

export const IMAGE_JOBS: JobDefinition[] = [
  {
    name: "delete-unused-images",
    label: "Remove unused images",
    cron: "43 9 * * *",
    // A newer image may belong to a form that is still open.
    run: ({ database, clock }) =>
      deleteUnusedImages(
        database,
        shiftInstant(clock.getCurrentTime(), -7 * DAY_MS),
      ),
  },
];
