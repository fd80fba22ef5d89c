/** Returns a function that calls `createValue` once for each `key`, and retains the value as long as the key lives. */
export function memoizeByKey<Key extends object, Value>(
  createValue: (key: Key) => Value,
): (key: Key) => Value {
  const values = new WeakMap<Key, Value>();
  return (key) => {
    let value = values.get(key);
    if (value === undefined) {
      value = createValue(key);
      values.set(key, value);
    }
    return value;
  };
}
