const TEST_FILE = "\\.test\\.tsx?$";

/** @type {import("dependency-cruiser").IConfiguration} */
module.exports = {
  forbidden: [
    {
      name: "production-imports-no-tooling",
      severity: "error",
      from: { path: "^(core|server|mobile)/", pathNot: TEST_FILE },
      to: { path: ["^(dev|test|bench)/", TEST_FILE] },
    },
    {
      name: "core-imports-no-workspace",
      severity: "error",
      from: { path: "^core/" },
      to: { path: "^(server|mobile)/" },
    },
    {
      name: "server-imports-no-mobile",
      severity: "error",
      from: { path: "^server/" },
      to: { path: "^mobile/" },
    },
    {
      name: "mobile-imports-no-server",
      severity: "error",
      from: { path: "^mobile/" },
      to: { path: "^server/" },
    },
    {
      name: "dev-imports-no-test",
      severity: "error",
      from: { path: "^dev/", pathNot: TEST_FILE },
      to: { path: "^(test|bench)/" },
    },
    {
      name: "portable-code-imports-no-node-module",
      severity: "error",
      from: { path: "^(core|mobile)/src/", pathNot: TEST_FILE },
      to: { dependencyTypes: ["core"] },
    },
    {
      name: "no-runtime-cycle",
      severity: "error",
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ["type-only"] } },
    },
    {
      name: "no-unresolved-workspace-import",
      comment: "An unresolved import would escape the rules above.",
      severity: "error",
      from: {},
      to: { couldNotResolve: true, path: "^(\\.|@/|@hotcue/)" },
    },
  ],
  options: {
    doNotFollow: { path: "node_modules" },
    exclude: { path: "^[^/]+/(dist|\\.expo|ios|android|node_modules)/" },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: "tsconfig.json" },
    enhancedResolveOptions: {
      exportsFields: ["exports"],
      conditionNames: ["import", "require", "node", "default"],
    },
    skipAnalysisNotInRules: true,
  },
};
