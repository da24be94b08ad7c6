export function removeDuplicates<Item>(items: Iterable<Item>): Item[] {
  return [...new Set(items)];
}

/** The first of the items with the lowest value. */
export function findMinimum<Item>(
  items: Iterable<Item>,
  getValue: (item: Item) => number,
): Item | undefined {
  let minimumItem: Item | undefined;
  let minimumValue = Infinity;
  for (const item of items) {
    const value = getValue(item);
    if (value < minimumValue) {
      minimumItem = item;
      minimumValue = value;
    }
  }
  return minimumItem;
}
