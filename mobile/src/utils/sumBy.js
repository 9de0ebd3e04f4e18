/** An item for which `getNumber` returns null or undefined adds nothing. */
export const sumBy = (items, getNumber) =>
  items.reduce((sum, item) => sum + (getNumber(item) ?? 0), 0);
