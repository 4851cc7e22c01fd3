export function countMatches<Item>(items: readonly Item[], predicate: (item: Item) => boolean): number {
  return items.filter(predicate).length;
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Returns [0, 1, ..., length - 1]. */
export function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

export function replaceItem<Item>(items: readonly Item[], index: number, replacement: Item): Item[] {
  return items.map((item, itemIndex) => (itemIndex === index ? replacement : item));
}

export function indexById<Item extends { id: string }>(items: readonly Item[]): Record<string, Item> {
  return Object.fromEntries(items.map((item) => [item.id, item]));
}

export function mapValues<Value, Mapped>(
  record: Record<string, Value>,
  transform: (value: Value, key: string) => Mapped,
): Record<string, Mapped> {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, transform(value, key)]));
}

/** Looks up a `key` from a URL, where "constructor" and the like must not resolve to inherited properties. */
export function findOwnValue<Value>(record: Record<string, Value>, key: string): Value | undefined {
  return Object.hasOwn(record, key) ? record[key] : undefined;
}
