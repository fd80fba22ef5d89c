import { isDeepStrictEqual } from "node:util";

/** Returns the labels of the fields whose value in `changes` differs from `record`, as "name, doors"; empty for no difference. */
export function describeChanges<Row extends object>(
  record: Row,
  changes: Partial<Row>,
  fieldLabels: Partial<Record<keyof Row, string>>,
): string {
  return (Object.keys(fieldLabels) as (keyof Row)[])
    .filter(
      (field) =>
        changes[field] !== undefined &&
        !isDeepStrictEqual(changes[field], record[field]),
    )
    .map((field) => fieldLabels[field])
    .join(", ");
}
