import isEqual from 'fast-deep-equal';

/** Keeps the first of each group of deeply equal `values`. */
export const listDistinct = (values) =>
  values.filter((value, index) => values.findIndex((other) => isEqual(value, other)) === index);
