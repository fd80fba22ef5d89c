import { hashKey } from "@tanstack/react-query";
import type { FieldValues } from "react-hook-form";

/** Maps a field to another that must be sent whenever the first has changed. */
export type FieldDependencies<Values> = Partial<
  Record<keyof Values, keyof Values>
>;

/** Omits the fields that equal `initialValues`, so that saving does not revert a concurrent edit of them. */
export function pickChanges<Values extends FieldValues>(
  initialValues: FieldValues,
  values: Values,
  dependencies: FieldDependencies<Values> = {},
): Partial<Values> {
  const fields = Object.keys(values)
    .filter(
      (field) => hashKey([values[field]]) !== hashKey([initialValues[field]]),
    )
    .flatMap((field) => [field, dependencies[field]]);
  return Object.fromEntries(
    Object.entries(values).filter(([field]) => fields.includes(field)),
  ) as Partial<Values>;
}
