import { readVersion } from './kinds';

/**
 * The history of one field: the ids of all edits that led to its value, and the last one's label.
 * A value replaces another if its `ids` include all of the other's.
 *
 * @typedef {{ ids: string[], savedAt: string, deviceName: string | null, sortedAt?: string }} Revision
 *
 * `part` is the field's share of the value, such as `{ name }` or `{ attachments: [photo] }`. It is
 * undefined for a removed element of a list.
 *
 * @typedef {{ part: object | undefined, revision: Revision }} Field
 */

/** Returns the parts of `value` by field name. A group is one field, and so is each list element. */
export function splitValue(value, { fieldGroups, listFields }) {
  const parts = new Map();
  for (const [key, content] of Object.entries(value)) {
    if (listFields.includes(key)) {
      content.forEach((element) => parts.set(`${key}/${element.id}`, { [key]: [element] }));
    } else {
      const name =
        Object.keys(fieldGroups).find((group) => fieldGroups[group].includes(key)) ?? key;
      parts.set(name, { ...parts.get(name), [key]: content });
    }
  }
  return parts;
}

/** @param {Map<string, Field>} fields */
export function joinFields(fields, { listFields }) {
  const value = Object.fromEntries(listFields.map((key) => [key, []]));
  for (const { part = {} } of fields.values()) {
    for (const [key, content] of Object.entries(part)) {
      value[key] = listFields.includes(key) ? [...value[key], ...content] : content;
    }
  }
  return value;
}

/** Orders versions and revisions. `sortedAt` stands in for the time of a clock that was behind. */
export const getSortTime = ({ sortedAt, savedAt }) => sortedAt ?? savedAt;

/** The revision of the fields that have not changed since the entry's first version. */
export const getOrigin = ({ id, origin, savedAt, deviceName }) =>
  origin ?? { ids: [id], savedAt, deviceName };

/** Returns the version's field `names`, and `getField(name)` for those and any other name. */
export function readFields(version) {
  const { rules, value } = readVersion(version);
  const { changes = {} } = version;
  const parts = splitValue(value, rules);
  return {
    names: [...parts.keys(), ...Object.keys(changes)],
    getField: (name) => ({ part: parts.get(name), revision: changes[name] ?? getOrigin(version) }),
  };
}
