/** One choice of a select, chip group, checkbox group or segmented control. */
export type Option<Value = string> = { value: Value; label: string };

/** Converts one of core's label tables to options. */
export function listLabelOptions<Value extends string>(
  labels: Record<Value, string>,
): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({
    value,
    label: labels[value],
  }));
}

export function listRecordOptions(
  records: readonly { id: string; name: string }[],
): Option[] {
  return records.map(({ id, name }) => ({ value: id, label: name }));
}
