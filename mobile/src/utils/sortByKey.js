function compareKeys(left, right) {
  if (left.key === right.key) return 0;
  return left.key < right.key ? -1 : 1;
}

/** Returns a copy of `items` in ascending order. `getKey` runs once for each item. */
export function sortByKey(items, getKey) {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort(compareKeys)
    .map(({ item }) => item);
}
