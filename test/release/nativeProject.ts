import { existsSync } from "node:fs";
import {
  cp,
  mkdtemp,
  readFile,
  rm,
  symlink,
  writeFile,
} from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { REPOSITORY_DIRECTORY, runCommand } from "../support/commands.ts";

const GENERATED_PATH_PATTERN = /mobile[\\/](\.expo|android|dist|ios)$/;
const EMPTY_PLIST = `<?xml version="1.0" encoding="UTF-8"?><plist version="1.0"><dict></dict></plist>`;

export type NativeProject = Awaited<ReturnType<typeof generateNativeProject>>;

/** Runs `expo prebuild` in a temporary copy of mobile/. */
export async function generateNativeProject({
  hasFirebase,
}: {
  hasFirebase: boolean;
}) {
  const temporaryDirectory = await mkdtemp(
    path.join(tmpdir(), "hotcue-prebuild-"),
  );
  const cwd = path.join(temporaryDirectory, "mobile");
  await cp(path.join(REPOSITORY_DIRECTORY, "mobile"), cwd, {
    recursive: true,
    filter: (sourcePath) => !GENERATED_PATH_PATTERN.test(sourcePath),
  });
  await symlink(
    path.join(REPOSITORY_DIRECTORY, "node_modules"),
    path.join(temporaryDirectory, "node_modules"),
  );

  const env = {
    GOOGLE_SERVICES_JSON: hasFirebase ? "./google-services.json" : "",
    GOOGLE_SERVICES_PLIST: hasFirebase ? "./GoogleService-Info.plist" : "",
  };
  if (hasFirebase) {
    await writeFile(path.join(cwd, env.GOOGLE_SERVICES_JSON), "{}");
    await writeFile(path.join(cwd, env.GOOGLE_SERVICES_PLIST), EMPTY_PLIST);
  }

  const runBinary = (name: string, ...binaryArguments: string[]) =>
    runCommand(
      [
        path.join(REPOSITORY_DIRECTORY, "node_modules/.bin", name),
        ...binaryArguments,
      ],
      { cwd, env },
    );
  await runBinary("expo", "prebuild", "--no-install");

  return {
    readFile: (relativePath: string) =>
      readFile(path.join(cwd, relativePath), "utf8"),
    async listLinkedPackages(platform: "android" | "ios"): Promise<string[]> {
      const runAutolinking = async (command: string) =>
        JSON.parse(
          await runBinary(
            "expo-modules-autolinking",
            command,
            "--platform",
            platform,
            "--json",
          ),
        );
      const { modules } = await runAutolinking("resolve");
      const { dependencies } = await runAutolinking("react-native-config");
      return [
        ...modules.map((module) => module.packageName),
        ...Object.keys(dependencies),
      ];
    },
    remove: () => rm(temporaryDirectory, { recursive: true }),
  };
}

/** Merges the permissions of the app's manifest with those of its linked npm packages, as Gradle does. */
export async function listAndroidPermissions(project: NativeProject) {
  const libraryManifestPaths = (await project.listLinkedPackages("android"))
    .map((name) =>
      path.join(
        REPOSITORY_DIRECTORY,
        "node_modules",
        name,
        "android/src/main/AndroidManifest.xml",
      ),
    )
    .filter((manifestPath) => existsSync(manifestPath));
  const manifests = await Promise.all([
    project.readFile("android/app/src/main/AndroidManifest.xml"),
    ...libraryManifestPaths.map((manifestPath) =>
      readFile(manifestPath, "utf8"),
    ),
  ]);
  const declarations = [
    ...manifests
      .join("")
      .matchAll(/<uses-permission[^>]*android:name="([^"]+)"[^>]*>/g),
  ];
  const permissions = new Set(declarations.map(([, name]) => name));
  for (const [element, name] of declarations) {
    if (element.includes('tools:node="remove"')) permissions.delete(name);
  }
  return [...permissions].sort();
}
