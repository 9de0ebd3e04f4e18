import { AppError } from '../utils/AppError';

const UPDATE_REQUIRED_CODE = 'update_required';

/** Whether `error` reports a response that only a newer version of the app can read. */
export const isUpdateRequired = (error) => error?.code === UPDATE_REQUIRED_CODE;

// A missing field has the same issue code, but no string as its input.
const isUnknownEnumIssue = ({ code, input }) =>
  code === 'invalid_value' && typeof input === 'string';

/** Returns the innermost list item that contains the field at `path`, or undefined. */
function findListItem(data, path) {
  const itemPath = path.slice(0, path.map((key) => typeof key).lastIndexOf('number') + 1);
  return itemPath.length > 0 ? itemPath.reduce((value, key) => value[key], data) : undefined;
}

function omitListItems(value, items) {
  if (Array.isArray(value)) {
    return value.filter((item) => !items.has(item)).map((item) => omitListItems(item, items));
  }
  if (value === null || typeof value !== 'object') return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, field]) => [key, omitListItems(field, items)]),
  );
}

/**
 * Parses a response body, which can hold enum values that a newer server added.
 * - A list item with such a value is omitted, and counted in the result's `unsupportedItemCount`.
 * - Such a value outside a list throws an AppError for which `isUpdateRequired` holds.
 * - Any other mismatch throws a ZodError.
 */
export function parseResponse(schema, data) {
  const result = schema.safeParse(data, { reportInput: true });
  if (result.success) return result.data;

  const unsupportedItems = new Set();
  for (const { path } of result.error.issues.filter(isUnknownEnumIssue)) {
    const item = findListItem(data, path);
    if (item === undefined) {
      throw new AppError(UPDATE_REQUIRED_CODE, `Unknown enum value at path=${path.join('.')}`);
    }
    unsupportedItems.add(item);
  }
  return {
    ...schema.parse(omitListItems(data, unsupportedItems)),
    unsupportedItemCount: unsupportedItems.size,
  };
}
