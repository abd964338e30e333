export function insertItem<T>(items: T[], index: number, item: T): T[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

export function removeItem<T>(items: T[], index: number): T[] {
  return items.filter((_, itemIndex) => itemIndex !== index);
}

export function updateItem<T>(items: T[], index: number, update: (item: T) => T): T[] {
  return items.map((item, itemIndex) => (itemIndex === index ? update(item) : item));
}

export function moveItem<T>(items: T[], fromIndex: number, toIndex: number): T[] {
  const item = items[fromIndex];
  return item === undefined ? items : insertItem(removeItem(items, fromIndex), Math.max(toIndex, 0), item);
}

/** Removes `item` if `items` has it, and appends it otherwise. */
export function toggleItem<T>(items: T[], item: T): T[] {
  return items.includes(item) ? items.filter(candidate => candidate !== item) : [...items, item];
}

/** Like `toggleItem`, but the result is in the order of `options`. */
export function toggleOption<T>(options: readonly T[], items: T[], item: T): T[] {
  const toggledItems = toggleItem(items, item);
  return options.filter(option => toggledItems.includes(option));
}
