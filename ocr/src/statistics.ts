export function sumBy<T>(items: readonly T[], getValue: (item: T) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Returns the first item with the highest value, or undefined if `items` is empty. */
export function findMaxBy<T>(items: readonly T[], getValue: (item: T) => number): T | undefined {
  const values = items.map(getValue);
  return items[values.indexOf(Math.max(...values))];
}

/** Returns the value at `fraction` (0 to 1) of the sorted `values`, or 0 if there are none. */
export function getQuantile(values: ArrayLike<number>, fraction: number): number {
  const sortedValues = new Float64Array(values).sort();
  return sortedValues[Math.min(values.length - 1, Math.floor(fraction * values.length))] ?? 0;
}

/** Returns 0 if `samples` is empty. */
export function getWeightedMedian(samples: readonly { value: number; weight: number }[]): number {
  let remainingWeight = sumBy(samples, ({ weight }) => weight) / 2;
  for (const { value, weight } of [...samples].sort((a, b) => a.value - b.value)) {
    remainingWeight -= weight;
    if (remainingWeight <= 0) return value;
  }
  return 0;
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(max, value));
}
