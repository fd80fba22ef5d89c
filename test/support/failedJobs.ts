import type { AppContext } from "@hotcue/server/context";
import type { JobDefinition } from "@hotcue/server/jobs/jobDefinition";

/** Creates a job that has failed with no retry left, and returns its id. The delay keeps running workers from fetching it first. */
export async function createFailedJob<Data extends object>(
  { jobQueue: { boss } }: AppContext,
  { name }: JobDefinition<Data>,
  data: Data,
  output: object = { message: "Connection refused" },
) {
  const jobId = await boss.send(name, data, {
    retryLimit: 0,
    startAfter: 3600,
  });
  await boss.fail(name, jobId, output);
  return jobId;
}
