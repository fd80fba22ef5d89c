import { existsSync } from "node:fs";
import path from "node:path";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

export function findChromiumPath() {
  const directories = (process.env.PATH ?? "").split(path.delimiter);
  const chromiumPath =
    process.env.CHROMIUM_PATH ||
    EXECUTABLE_NAMES.flatMap((name) =>
      directories.map((directory) => path.join(directory, name)),
    ).find(existsSync);
  if (!chromiumPath) {
    throw new Error(
      `PATH has none of ${EXECUTABLE_NAMES.join(", ")}: install Chromium or set CHROMIUM_PATH to its executable`,
    );
  }
  return chromiumPath;
}
