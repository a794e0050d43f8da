const MAX_ENTRY_COUNT = 500;

/** Caches the results of `computeValue`. A full cache is emptied, which bounds its memory. */
export function memoizeFunction<Key, Value>(
  computeValue: (key: Key) => Value,
): (key: Key) => Value {
  const valuesByKey = new Map<Key, Value>();
  return (key) => {
    const value = valuesByKey.get(key) ?? computeValue(key);
    if (valuesByKey.size === MAX_ENTRY_COUNT) {
      valuesByKey.clear();
    }
    valuesByKey.set(key, value);
    return value;
  };
}
