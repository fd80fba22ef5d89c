import type { Refusal } from "@hotcue/core/model";
import type { z } from "zod";

/** Adds one of core's `validate…` rules to `schema`. Its refusal becomes an error on the refusal's `field`. */
export function refineWithRule<Output, Input>(
  schema: z.ZodType<Output, Input>,
  validateValues: (values: Output) => Refusal | null,
): z.ZodType<Output, Input> {
  return schema.superRefine((values, context) => {
    const refusal = validateValues(values);
    if (refusal)
      context.addIssue({
        code: "custom",
        message: refusal.message,
        path: refusal.field?.split("."),
      });
  });
}
