/** Returns `items` by ascending key, computing each key once. Ties keep their order. */
export function sortByKey<T>(items: readonly T[], getKey: (item: T) => number): T[] {
  return items
    .map((item, position) => ({ item, position, key: getKey(item) }))
    .sort((a, b) => a.key - b.key || a.position - b.position)
    .map(({ item }) => item);
}
