/** Caches a value derived from a row. Rows are immutable, so an edited row is a new key. */
export function memoizeByRow<Row extends object, Value>(
  deriveValue: (row: Row) => Value,
): (row: Row) => Value {
  const cache = new WeakMap<Row, Value>();
  return (row) => {
    const cached = cache.get(row);
    if (cached !== undefined) return cached;
    const value = deriveValue(row);
    cache.set(row, value);
    return value;
  };
}
