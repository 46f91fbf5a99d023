/** Returns the value that all of `values` share, or null when they differ or there are none. */
export function getCommonValue<Value>(values: readonly Value[]): Value | null {
  return new Set(values).size === 1 ? values[0]! : null;
}

/** Returns the value of a strict majority of `readings`, if at least `minCount` of them have it. */
export function getAgreedReading<Value>(readings: readonly Value[], minCount = 2): Value | null {
  const keys = readings.map(reading => JSON.stringify(reading));
  const index = keys.findIndex(key => {
    const count = keys.filter(otherKey => otherKey === key).length;
    return count >= minCount && count * 2 > readings.length;
  });
  return readings[index] ?? null;
}
