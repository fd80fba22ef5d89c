import { startDevServer } from "@hotcue/dev/server/startDevServer";
import { createTestDatabase } from "../../support/testDatabase.ts";
import { TEST_ENVIRONMENT } from "../../support/testEnvironment.ts";
import { DEFAULT_TEST_TIME, toInstant } from "../../support/venueTime.ts";
import { createRequestSender } from "../../support/httpClient.ts";
import { EXPORT_DIRECTORY } from "./globalSetup.ts";

export type BrowserServer = Awaited<ReturnType<typeof startBrowserServer>>;

/** Starts the dev entry on a new database, serving the browser build. Its members match those of the test server. */
export async function startBrowserServer({ isSeeded }: { isSeeded: boolean }) {
  const testDatabase = await createTestDatabase();
  const { url, context, fakes, inbox, stop } = await startDevServer({
    environment: {
      ...TEST_ENVIRONMENT,
      DATABASE_URL: testDatabase.url,
      LOG_LEVEL: "error",
      PORT: "0",
      PUBLIC_URL: "",
      SMTP_URL: "",
    },
    isSeeded,
    webDirectory: EXPORT_DIRECTORY,
  });

  /** The clock runs on from `wallClockText`. Pages that are already open keep their own time. */
  function setTime(wallClockText: string) {
    fakes.clock.setTime(new Date(toInstant(wallClockText)));
  }
  // The seed's dates are relative to the system time.
  if (!isSeeded) setTime(DEFAULT_TEST_TIME);

  return {
    ...fakes,
    url,
    context,
    database: context.database,
    inbox,
    setTime,
    sendRequest: createRequestSender(url),
    stopServer: () => stop().finally(testDatabase.drop),
  };
}
