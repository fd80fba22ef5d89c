import path from "node:path";
import { exportApp, REPOSITORY_DIRECTORY } from "../../support/commands.ts";
import { createTemplateDatabase } from "../../support/testDatabase.ts";

export const EXPORT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, "test/dist");

/** Exports the production browser build, unless `REUSE_EXPORT` is set, and migrates the template database. */
export default async function prepareTestRun() {
  if (!process.env.REUSE_EXPORT) await exportApp("web", EXPORT_DIRECTORY);
  return createTemplateDatabase();
}
