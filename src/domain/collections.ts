export function groupBy<T, Key>(items: T[], getKey: (item: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function splitIntoChunks<T>(items: T[], chunkSize: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

export function toggleItem<T>(items: T[], item: T): T[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** Keeps the result sorted, so that toggling a value twice gives an equal array. */
export function toggleNumber(values: number[], value: number): number[] {
  return toggleItem(values, value).sort((first, second) => first - second);
}

/** Objects must have their keys in the same order. */
export function isJsonEqual(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** Keeps each result in `cache`. Rows are immutable, so a `WeakMap` suits values derived from one. */
export function memoize<Key, Value>(
  computeValue: (key: Key) => Value,
  cache: { get(key: Key): Value | undefined; set(key: Key, value: Value): void } = new Map(),
): (key: Key) => Value {
  return (key) => {
    const cached = cache.get(key);
    if (cached !== undefined) return cached;
    const value = computeValue(key);
    cache.set(key, value);
    return value;
  };
}
