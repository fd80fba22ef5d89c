// Writes the .br and .gz siblings that @fastify/static serves with `preCompressed`.
import { readdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";

const EXPORT_DIRECTORY = path.join(import.meta.dirname, "../mobile/dist");
const COMPRESSIBLE_FILE_PATTERN = /\.(css|html|ico|js|json|svg|ttf|wasm|wav)$/;
// Quality 11 takes over ten times as long for files that are under 10% smaller.
const BROTLI_QUALITY = 9;

async function compressFile(filePath: string): Promise<void> {
  const content = await readFile(filePath);
  const [brotliContent, gzipContent] = await Promise.all([
    promisify(brotliCompress)(content, {
      params: { [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY },
    }),
    promisify(gzip)(content, { level: constants.Z_BEST_COMPRESSION }),
  ]);
  await writeFile(`${filePath}.br`, brotliContent);
  await writeFile(`${filePath}.gz`, gzipContent);
}

const relativePaths = await readdir(EXPORT_DIRECTORY, { recursive: true });
await Promise.all(
  relativePaths
    .filter((relativePath) => COMPRESSIBLE_FILE_PATTERN.test(relativePath))
    .map((relativePath) =>
      compressFile(path.join(EXPORT_DIRECTORY, relativePath)),
    ),
);
