import { mkdir, mkdtemp, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { REPOSITORY_DIRECTORY, runCommand } from "../support/commands.ts";

const LINKED_PATHS = [
  "node_modules",
  "server/build.ts",
  "server/node_modules",
  "server/package.json",
  "server/src",
  "server/templates",
];

export type StagedBuild = Awaited<ReturnType<typeof stageBuild>>;

/**
 * Runs the server's build script in a temporary copy of the repository's layout, so that the result
 * replaces no dist directory and reads no .env file. It serves `webDirectory` as the browser build.
 */
export async function stageBuild(webDirectory?: string) {
  const rootDirectory = await mkdtemp(path.join(tmpdir(), "hotcue-build-"));

  async function createLink(relativePath: string, targetPath: string) {
    const linkPath = path.join(rootDirectory, relativePath);
    await mkdir(path.dirname(linkPath), { recursive: true });
    await symlink(targetPath, linkPath);
  }

  for (const relativePath of LINKED_PATHS)
    await createLink(
      relativePath,
      path.join(REPOSITORY_DIRECTORY, relativePath),
    );
  if (webDirectory) await createLink("mobile/dist", webDirectory);
  await runCommand(["npm", "run", "build"], {
    cwd: path.join(rootDirectory, "server"),
  });

  return {
    entryPath: path.join(rootDirectory, "server/dist/main.js"),
    removeFiles: () => rm(rootDirectory, { recursive: true }),
  };
}
