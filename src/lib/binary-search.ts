/** Returns the index of the first item whose key is at least `key`, or `items.length`. */
export function findLowerBound<Item>(items: readonly Item[], key: number, getKey: (item: Item) => number): number {
  'worklet';
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (getKey(items[middle]) < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns the index of the last item whose key is at most `key`, or 0. Keys must be unique. */
export function findFloorIndex<Item>(items: readonly Item[], key: number, getKey: (item: Item) => number): number {
  'worklet';
  const index = findLowerBound(items, key, getKey);
  return index < items.length && getKey(items[index]) === key ? index : Math.max(0, index - 1);
}
