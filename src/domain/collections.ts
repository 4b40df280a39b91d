/** `Map.groupBy`, which neither Node 20 nor Hermes has. */
export function groupBy<Value, Key>(
  values: Iterable<Value>,
  keyOf: (value: Value) => Key,
): Map<Key, Value[]> {
  const groups = new Map<Key, Value[]>();
  for (const value of values) {
    const key = keyOf(value);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
}

export function inChunks<Value>(values: readonly Value[], size: number): Value[][] {
  return Array.from({ length: Math.ceil(values.length / size) }, (_, chunk) =>
    values.slice(chunk * size, (chunk + 1) * size),
  );
}

/** A copy of `map` that also holds `values`; the same map when there are none. */
export function withValues<Value>(
  map: ReadonlyMap<string, Value>,
  values: readonly Value[],
  keyOf: (value: Value) => string,
): ReadonlyMap<string, Value> {
  if (!values.length) return map;
  const merged = new Map(map);
  for (const value of values) merged.set(keyOf(value), value);
  return merged;
}

export const itemIdOf = ({ itemId }: { itemId: string }): string => itemId;
