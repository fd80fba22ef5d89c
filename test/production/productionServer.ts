import { connectDatabase } from "@hotcue/server/db/database";
import { systemClock } from "@hotcue/server/gateways/clock";
import { createLogger } from "@hotcue/server/logger";
import { createRequestSender } from "../support/httpClient.ts";
import type { TestDatabase } from "../support/testDatabase.ts";
import { TEST_ENVIRONMENT } from "../support/testEnvironment.ts";
import { startExternalServices } from "./externalServices.ts";
import { startServerProcess, type ServerProcess } from "./serverProcess.ts";
import type { StagedBuild } from "./stageBuild.ts";

export type ProductionServer = Awaited<
  ReturnType<typeof startProductionServer>
>;

/**
 * Runs the production build as a child process, with the real adapters connected to loopback servers.
 * The factories accept the result. `stopServer` drops `testDatabase`.
 */
export async function startProductionServer(
  { entryPath }: StagedBuild,
  testDatabase: TestDatabase,
  { hasIntegrations = true } = {},
) {
  const { services, integrationSettings } = await startExternalServices();
  const databaseUrl = new URL(testDatabase.url);
  // Distinguishes the test's connections from those of the child process.
  databaseUrl.searchParams.set("application_name", "test");
  const database = connectDatabase(databaseUrl.href, createLogger("silent"));
  let serverProcess: ServerProcess;

  async function startProcess() {
    serverProcess = await startServerProcess(entryPath, {
      ...TEST_ENVIRONMENT,
      ...(hasIntegrations && integrationSettings),
      DATABASE_URL: testDatabase.url,
      SMTP_URL: services.inbox.url,
    });
    services.paymentServer.state.webhookUrl = `${serverProcess.url}/webhooks/payments`;
  }

  async function stopServer() {
    await serverProcess?.sendSignal("SIGKILL");
    await Promise.all(Object.values(services).map((service) => service.stop()));
    await database.$client.end();
    await testDatabase.drop();
  }

  const sendRequest: ReturnType<typeof createRequestSender> = (...request) =>
    createRequestSender(serverProcess.url)(...request);

  try {
    await startProcess();
  } catch (error) {
    await stopServer();
    throw error;
  }

  return {
    ...services,
    get url() {
      return serverProcess.url;
    },
    get logLines() {
      return serverProcess.logLines;
    },
    databaseUrl: testDatabase.url,
    database,
    clock: systemClock,
    sendRequest,
    sendSignal: (signal: NodeJS.Signals) => serverProcess.sendSignal(signal),
    startProcess,
    stopServer,
  };
}
