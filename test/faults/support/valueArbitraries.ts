import fc from "fast-check";

export type Samples = {
  /** Real ids by noun: `studio` serves "studioId" and "/studios/:id". */
  recordIds: Record<string, string[]>;
  /** Real QR code texts and pass codes. */
  codes: string[];
  idempotencyKey: string;
};

const ORDINARY_TEXTS = [
  "Night Owl",
  "zo",
  "Ünï 🎧",
  "=1+1",
  "<b>&amp;",
  "100%_\\",
  "'; --",
  '{"a",}',
  "ﷺ\u202e",
  "\uffff",
];

const TEXTS_BY_FORMAT = {
  date: ["2027-03-10", "2027-03-11", "2027-03-14", "2000-01-01", "2099-12-31"],
  "date-time": [
    "2027-03-11T15:00:00Z",
    "2027-03-11T19:00:00-05:00",
    "2027-03-14T07:00:00Z",
    "2000-01-01T00:00:00+23:59",
    "2099-12-31T23:59:59.999999999-23:59",
  ],
};

/** Candidates for a string with a `pattern`. */
const PATTERN_TEXTS = [
  "friend@example.org",
  "o'neil+1@example.org",
  "00:00",
  "02:30",
  "23:59",
  "123456",
];

export const malformedTextArbitrary = fc.oneof(
  { weight: 2, arbitrary: fc.constantFrom("\0", "a\0b", "\ud800", "a\udfffb") },
  {
    weight: 3,
    arbitrary: fc.constantFrom(
      ...["", " ", "a\r\nb", "__proto__", "constructor", "x".repeat(5000)],
      ...["-1", "1.5", "1e999", "NaN", "2147483648", "99999999999999999999"],
      ...["0000-00-00", "0000-01-01", "2027-02-30", "9999-12-31", "24:00"],
      ...[
        "+275760-09-13T00:00:00Z",
        "2027-03-10T23:59:60Z",
        "2027-03-10T12:00:00+99:99",
      ],
    ),
  },
  fc.string({ unit: "binary" }),
);

const malformedValueArbitrary = fc.oneof(
  { weight: 3, arbitrary: malformedTextArbitrary },
  {
    weight: 2,
    arbitrary: fc.constantFrom(
      null,
      true,
      [],
      {},
      -1,
      0,
      0.5,
      2 ** 31,
      2 ** 53,
      -1e308,
      1e308,
    ),
  },
  fc.jsonValue({ maxDepth: 2 }),
);

/** Generates `text` with a part of it replaced. */
function corruptText(text: string) {
  return fc
    .tuple(fc.nat(text.length), fc.nat(2), malformedTextArbitrary)
    .map(
      ([index, deleteCount, insertion]) =>
        text.slice(0, index) + insertion + text.slice(index + deleteCount),
    );
}

function createIdArbitrary(name: string, { recordIds }: Samples) {
  const allIds = Object.values(recordIds).flat();
  const noun = Object.keys(recordIds).find((key) => name.includes(key));
  return fc.oneof(
    { weight: 10, arbitrary: fc.constantFrom(...(recordIds[noun] ?? allIds)) },
    fc.constantFrom(...allIds),
    fc.uuid(),
  );
}

function createTextArbitrary(schema, name: string, samples: Samples) {
  if (schema.format === "uuid") return createIdArbitrary(name, samples);
  if (schema.format in TEXTS_BY_FORMAT)
    return fc.constantFrom(...TEXTS_BY_FORMAT[schema.format]);
  if (schema.pattern) {
    const pattern = new RegExp(schema.pattern);
    const texts = PATTERN_TEXTS.filter((text) => pattern.test(text));
    return texts.length > 0
      ? fc.constantFrom(...texts)
      : fc.stringMatching(pattern);
  }
  if (name.endsWith("code")) return fc.constantFrom(...samples.codes);
  if (name.endsWith("Url"))
    return createIdArbitrary("image", samples).map((id) => `/images/${id}`);
  if (name === "dryRun") return fc.boolean().map(String);
  return fc.constantFrom(
    ...ORDINARY_TEXTS,
    "ﷺ".repeat(schema.maxLength ?? 100),
  );
}

/** Generates values that match the JSON Schema `schema` of the field `name`. */
export function createValidArbitrary(schema, name: string, samples: Samples) {
  if ("const" in schema) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  const variants =
    schema.anyOf ??
    (Array.isArray(schema.type) &&
      schema.type.map((type) => ({ ...schema, type })));
  if (variants)
    return fc.oneof(
      ...variants.map((variant) =>
        createValidArbitrary(variant, name, samples),
      ),
    );
  switch (schema.type) {
    case "null":
      return fc.constant(null);
    case "boolean":
      return fc.boolean();
    case "string":
      return createTextArbitrary(schema, name, samples);
    case "integer":
    case "number":
      return fc.constantFrom(schema.minimum ?? 0, schema.maximum ?? 1);
    case "array":
      return fc.array(createValidArbitrary(schema.items, name, samples), {
        maxLength: 2,
      });
    case "object": {
      const properties = Object.entries(schema.properties ?? {}).concat(
        schema.propertyNames?.enum?.map((key) => [
          key,
          schema.additionalProperties,
        ]) ?? [],
      );
      return fc.record(
        Object.fromEntries(
          properties.map(([key, property]) => [
            key,
            createValidArbitrary(property, key === "id" ? name : key, samples),
          ]),
        ),
        { requiredKeys: schema.required ?? [] },
      );
    }
    default:
      throw new Error(
        `No arbitrary for the schema of ${name}: ${JSON.stringify(schema)}`,
      );
  }
}

/** Generates copies of `value` in which one node, at any depth, is malformed or missing. */
export function corruptValue(value) {
  if (typeof value === "string")
    return fc.oneof(corruptText(value), malformedValueArbitrary);
  const keys = Object.keys(value ?? {});
  if (keys.length === 0) return malformedValueArbitrary;
  const withCorruptChild = fc
    .constantFrom(...keys)
    .chain((key) =>
      fc
        .option(corruptValue(value[key]), { nil: undefined, freq: 10 })
        .map((child) =>
          Object.assign(structuredClone(value), { [key]: child }),
        ),
    );
  return fc.oneof(
    { weight: 8, arbitrary: withCorruptChild },
    malformedValueArbitrary,
  );
}
