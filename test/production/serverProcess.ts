import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer, type AddressInfo } from "node:net";
import { createInterface } from "node:readline";

// PORT=0 is not an option, because PUBLIC_URL must name the port before the server starts.
async function findFreePort() {
  const listener = createServer().listen(0, "127.0.0.1");
  await once(listener, "listening");
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), "close");
  return port;
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Runs `entryPath` with `settings` as its whole environment, and resolves once it is ready. */
export async function startServerProcess(
  entryPath: string,
  settings: Record<string, string>,
) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, [entryPath], {
    env: { ...settings, PORT: String(port), PUBLIC_URL: url },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exit = once(child, "close").then(([exitCode]) => exitCode);
  const logLines: string[] = [];

  await new Promise<void>((resolve, reject) => {
    createInterface(child.stdout).on("line", (line) => {
      logLines.push(line);
      if (JSON.parse(line).msg === "ready") resolve();
    });
    void exit.then((exitCode) =>
      reject(
        new Error(
          `${entryPath} exited with code ${exitCode} before it was ready`,
        ),
      ),
    );
  });

  return {
    url,
    logLines,
    /** Sends `signal` and returns the exit code. */
    sendSignal(signal: NodeJS.Signals) {
      child.kill(signal);
      return exit;
    },
  };
}
