import { fileURLToPath } from "node:url";

// This file and the bundles in dist/ are both one level below the server workspace.
function resolveServerPath(relativePath: string): string {
  return fileURLToPath(new URL(`../${relativePath}`, import.meta.url));
}

export const MIGRATIONS_DIRECTORY = resolveServerPath("src/db/migrations");
export const TEMPLATES_DIRECTORY = resolveServerPath("templates");
export const WEB_BUILD_DIRECTORY = resolveServerPath("../mobile/dist");
export const ENVIRONMENT_FILE = resolveServerPath("../.env");
