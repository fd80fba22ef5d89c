import fc from "fast-check";
import type { RouteOptions } from "fastify";
import sharp from "sharp";
import { z } from "zod";
import { createWorkbook } from "../../support/workbook.ts";
import {
  corruptValue,
  createValidArbitrary,
  malformedTextArbitrary,
  type Samples,
} from "./valueArbitraries.ts";

const MEMBER_ROWS = [
  ["Email", "Name", "Expires"],
  ["li@example.org", "Li Wei", "2028-02-01"],
];

function formatCsv(rows: unknown[][]) {
  return Buffer.from(rows.map((row) => row.map(formatText)).join("\n"));
}

const VALID_FILES = [
  formatCsv(MEMBER_ROWS),
  await createWorkbook({ Members: MEMBER_ROWS }),
  await sharp({
    create: { width: 8, height: 8, channels: 3, background: "orange" },
  })
    .png()
    .toBuffer(),
];

const malformedFileArbitrary = fc.oneof(
  fc.uint8Array().map((bytes) => Buffer.from(bytes)),
  corruptValue(MEMBER_ROWS[1]).map((row) =>
    formatCsv([MEMBER_ROWS[0], [row].flat()]),
  ),
  fc
    .constantFrom(...VALID_FILES)
    .chain((file) =>
      fc
        .tuple(fc.nat(file.length - 1), fc.boolean())
        .map(([index, isTruncated]) =>
          isTruncated
            ? file.subarray(0, index)
            : Buffer.from(file).fill(255, index, index + 1),
        ),
    ),
);

const malformedHeadersArbitrary = fc.oneof(
  fc.record({
    "content-type": fc.constantFrom(
      "",
      ";",
      "text/plain",
      "application/json",
      "application/json; charset=utf-16",
      "multipart/form-data",
      "multipart/form-data; boundary=other",
    ),
  }),
  fc.dictionary(
    fc.constantFrom(
      "authorization",
      "idempotency-key",
      "x-forwarded-for",
      "x-fake-signature",
      "range",
      "if-none-match",
    ),
    malformedTextArbitrary,
    { minKeys: 1, maxKeys: 1 },
  ),
);

const malformedPayloadArbitrary = fc.constantFrom(
  "{",
  "\0",
  '{"quantity":1e999}',
  '{"__proto__":{"role":"admin"}}',
  "[".repeat(20_000) + "]".repeat(20_000),
  JSON.stringify({ code: "x".repeat(100_001) }),
  '--boundary\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\ntruncated',
  Buffer.from([0xff, 0xfe]),
);

const brokenEncodingArbitrary = fc.constantFrom(
  "%",
  "%zz",
  "%E0%A4%A",
  "%ED%A0%80",
  "%C0%80",
  "%00",
);

function formatText(value: unknown) {
  return typeof value === "string" ? value : (JSON.stringify(value) ?? "");
}

function encodeComponent(value: unknown) {
  return encodeURIComponent(formatText(value).toWellFormed());
}

function formatUpload(file: Buffer) {
  return Buffer.concat([
    Buffer.from(
      '--boundary\r\ncontent-disposition: form-data; name="file"; filename="upload"\r\n\r\n',
    ),
    file,
    Buffer.from("\r\n--boundary--\r\n"),
  ]);
}

function formatRequest(route: RouteOptions, parts) {
  const {
    params,
    querystring,
    body,
    file,
    pathSuffix = "",
    querySuffix = "",
  } = parts;
  const path = route.url.replace(
    /:(\w+)/g,
    (_, name) => encodeComponent(params?.[name]) + pathSuffix,
  );
  // An array becomes a repeated parameter.
  const query = Object.entries(querystring ?? {}).flatMap(([name, value]) =>
    [value]
      .flat()
      .map(
        (item) =>
          `${encodeComponent(name)}=${encodeComponent(item)}${querySuffix}`,
      ),
  );
  return {
    route: `${route.method} ${path}?${query.join("&")}`,
    payload:
      parts.payload ?? (file ? formatUpload(file) : JSON.stringify(body)),
    headers: {
      "content-type": file
        ? "multipart/form-data; boundary=boundary"
        : "application/json",
      ...parts.headers,
    },
  };
}

function createPartsArbitrary(
  { url, schema = {} }: RouteOptions,
  samples: Samples,
) {
  const parts = {};
  const paramNames = url.match(/(?<=:)\w+/g);
  const partSchemas = {
    params: paramNames && z.record(z.enum(paramNames), z.string()),
    ...schema,
  };
  for (const partName of ["params", "querystring", "body"]) {
    if (!partSchemas[partName]) continue;
    const jsonSchema = z.toJSONSchema(partSchemas[partName], { io: "input" });
    parts[partName] = createValidArbitrary(
      jsonSchema,
      url.split(":")[0],
      samples,
    );
  }
  if (schema.headers)
    parts.headers = fc.record(
      {
        "idempotency-key": fc.oneof(
          fc.uuid(),
          fc.constant(samples.idempotencyKey),
        ),
      },
      { requiredKeys: [] },
    );
  if (schema.consumes) parts.file = fc.constantFrom(...VALID_FILES);
  return fc.record(parts);
}

function corruptParts(route: RouteOptions, parts) {
  const corruptions = [
    [1, "headers", malformedHeadersArbitrary],
    route.method !== "GET" && [1, "payload", malformedPayloadArbitrary],
    parts.params && [2, "params", corruptValue(parts.params)],
    parts.params && [1, "pathSuffix", brokenEncodingArbitrary],
    parts.querystring && [6, "querystring", corruptValue(parts.querystring)],
    parts.querystring && [1, "querySuffix", brokenEncodingArbitrary],
    parts.body && [10, "body", corruptValue(parts.body)],
    parts.file && [10, "file", malformedFileArbitrary],
  ];
  return fc.oneof(
    ...corruptions.filter(Boolean).map(([weight, partName, arbitrary]) => ({
      weight,
      arbitrary: arbitrary.map((part) => ({ ...parts, [partName]: part })),
    })),
  );
}

/** Generates requests that match the schemas of `route`, mostly with real ids. */
export function createValidRequestArbitrary(
  route: RouteOptions,
  samples: Samples,
) {
  return createPartsArbitrary(route, samples).map((parts) =>
    formatRequest(route, parts),
  );
}

/** Generates requests for `route` that are valid except in one part. */
export function createMalformedRequestArbitrary(
  route: RouteOptions,
  samples: Samples,
) {
  return createPartsArbitrary(route, samples)
    .chain((parts) => corruptParts(route, parts))
    .map((parts) => formatRequest(route, parts));
}
