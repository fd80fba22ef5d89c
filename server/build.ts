import { build } from "esbuild";
import manifest from "./package.json" with { type: "json" };

await build({
  entryPoints: ["src/main.ts"],
  outdir: "dist",
  bundle: true,
  platform: "node",
  format: "esm",
  target: "node20",
  sourcemap: true,
  // core exports TypeScript source, so it is the one dependency that is bundled.
  external: Object.keys(manifest.dependencies).filter(
    (name) => name !== "@hotcue/core",
  ),
});
