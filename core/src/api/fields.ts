import { z } from "zod";

// Request schemas carry messages for users. Response schemas use plain types,
// so that a stored value never fails serialization.

export const idSchema = z.guid("Choose one from the list.").toLowerCase();

export const idParamsSchema = z.object({
  id: z.guid("That link is not valid.").toLowerCase(),
});

export const emailSchema = z
  .string("Enter an e-mail address.")
  .trim()
  .toLowerCase()
  .max(254, {
    error: "An e-mail address can have at most 254 characters.",
    abort: true,
  })
  .regex(z.regexes.email, "Enter a valid e-mail address.");

const YEAR_RANGE_MESSAGE = "Choose a date between 2000 and 2099.";

function isInYearRange(isoText: string): boolean {
  return isoText.startsWith("20");
}

/** "YYYY-MM-DD". */
export const calendarDateSchema = z.iso
  .date({ error: "Choose a valid date.", abort: true })
  .refine(isInYearRange, { error: YEAR_RANGE_MESSAGE, abort: true });

/** "HH:mm". */
export const wallClockTimeSchema = z.iso.time({
  precision: -1,
  error: "Choose a time between 00:00 and 23:59.",
});

/** ISO 8601 with any offset, normalised to UTC with milliseconds so that instants compare as text. */
export const instantSchema = z.iso
  .datetime({
    offset: true,
    error: "Choose a valid date and time.",
    abort: true,
  })
  .refine(isInYearRange, { error: YEAR_RANGE_MESSAGE, abort: true })
  .overwrite((text) => new Date(text).toISOString());

// PostgreSQL stores neither NUL nor an unpaired surrogate.
const SINGLE_LINE_PATTERN = /^[^\p{Cc}\p{Cs}]*$/u;
const MULTILINE_PATTERN = /^(?:[^\p{Cc}\p{Cs}]|[\t\n\r])*$/u;

type TextOptions = {
  maxLength: number;
  isEmptyAllowed?: boolean;
  isMultiline?: boolean;
};

/** Creates the schema of trimmed user text. `label` starts each message: "Name can have at most…". */
export function createTextSchema(
  label: string,
  { maxLength, isEmptyAllowed = false, isMultiline = false }: TextOptions,
): z.ZodString {
  return z
    .string(`${label} is required.`)
    .trim()
    .min(isEmptyAllowed ? 0 : 1, `${label} is required.`)
    .max(maxLength, {
      error: `${label} can have at most ${maxLength} characters.`,
      abort: true,
    })
    .refine(
      (text) =>
        (isMultiline ? MULTILINE_PATTERN : SINGLE_LINE_PATTERN).test(text),
      `${label} has a character that can't be saved.`,
    );
}

export function createIntegerSchema(
  label: string,
  min: number,
  max: number,
): z.ZodInt {
  const message = `${label} must be a whole number from ${min.toLocaleString("en-US")} to ${max.toLocaleString("en-US")}.`;
  return z.int(message).min(min, message).max(max, message);
}

export const displayNameSchema = createTextSchema("Name", { maxLength: 60 });

export const searchTextSchema = createTextSchema("Search", {
  maxLength: 254,
  isEmptyAllowed: true,
});

export const refusalSchema = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
});
