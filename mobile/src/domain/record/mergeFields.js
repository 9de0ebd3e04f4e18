import isEqual from 'fast-deep-equal';

import { getSortTime, joinFields, readFields } from './fields';
import { readVersion } from './kinds';
import { sortByKey } from '../../utils/sortByKey';

/**
 * @typedef {import('./fields').Field} Field
 * @typedef {{ fields: Map<string, Field>, versionIds: string[] }} Option One answer to a dispute.
 * @typedef {{ names: string[], options: Option[] }} FieldDispute Its first option is the shown one.
 */

export const uniteIds = (fieldList) =>
  [...new Set(fieldList.flatMap(({ revision }) => revision.ids))].sort();

function isReplacedBy({ revision: { ids } }, { revision: { ids: otherIds } }) {
  return otherIds.length > ids.length && ids.every((id) => otherIds.includes(id));
}

/** Returns one option for each distinct content of the fields `names` among `sources`. */
function listOptions(names, sources) {
  const listParts = ({ getField }) => names.map((name) => getField(name).part);
  const isSameContent = (left, right) => isEqual(listParts(left), listParts(right));
  return sources
    .filter((source) => sources.find((other) => isSameContent(source, other)) === source)
    .map((source) => {
      const equalSources = sources.filter((other) => isSameContent(source, other));
      const combineField = (name) => {
        const { part, revision } = source.getField(name);
        const ids = uniteIds(equalSources.map(({ getField }) => getField(name)));
        return [name, { part, revision: { ...revision, ids } }];
      };
      return {
        fields: new Map(names.map(combineField)),
        versionIds: equalSources.map(({ id }) => id),
      };
    });
}

/** Returns the unrelated values of a field, the one saved last first. */
function listFieldOptions(name, sources) {
  const currentSources = sources.filter(
    (source) => !sources.some((other) => isReplacedBy(source.getField(name), other.getField(name))),
  );
  const presentSources = currentSources.filter(({ getField }) => getField(name).part);
  // An element that one phone added or changed outlasts another's removal or lack of it.
  const candidates = presentSources.length > 0 ? presentSources : currentSources;
  function getSortKey({ getField }) {
    const { part, revision } = getField(name);
    return `${getSortTime(revision)}/${JSON.stringify(part)}`;
  }
  return listOptions([name], sortByKey(candidates, getSortKey).reverse());
}

function mergeEachField(names, sources, { fieldCombiners }) {
  const fields = new Map();
  const disputes = [];
  for (const name of names) {
    const options = listFieldOptions(name, sources);
    const { part, revision } = options[0].fields.get(name);
    const listValues = () => options.map((option) => option.fields.get(name).part[name]);
    const combinedValue = options.length > 1 ? fieldCombiners[name]?.(listValues()) : undefined;
    if (options.length > 1 && combinedValue === undefined) {
      disputes.push({ names: [name], options });
      fields.set(name, { part, revision });
    } else {
      fields.set(name, {
        part: options.length > 1 ? { ...part, [name]: combinedValue } : part,
        revision: { ...revision, ids: uniteIds(sources.map(({ getField }) => getField(name))) },
      });
    }
  }
  return { fields, disputes };
}

/** Returns the names of the merged fields that a version, which is valid by itself, cannot adopt. */
function listIncompatibleNames(source, mergedFields, isValid) {
  const fields = new Map([...mergedFields.keys()].map((name) => [name, source.getField(name)]));
  const incompatibleNames = [];
  for (const [name, field] of mergedFields) {
    if (isValid(new Map(fields).set(name, field))) fields.set(name, field);
    else incompatibleNames.push(name);
  }
  return incompatibleNames;
}

/** Turns the fields whose combination fails the schema into one dispute among the versions. */
function disputeCombination({ fields, disputes }, sources, isValid) {
  const applyOption = (option) => new Map([...fields, ...option.fields]);
  const incompatibleNames = [
    ...new Set(sources.flatMap((source) => listIncompatibleNames(source, fields, isValid))),
  ];
  const areOptionsValid = listOptions(incompatibleNames, sources).map(applyOption).every(isValid);
  const names = areOptionsValid ? incompatibleNames : [...fields.keys()];
  const options = listOptions(names, sources);
  const otherDisputes = disputes.filter((dispute) => !names.includes(dispute.names[0]));
  return {
    fields: applyOption(options[0]),
    disputes: options.length > 1 ? [...otherDisputes, { names, options }] : otherDisputes,
  };
}

/**
 * Merges the concurrent versions of one entry field by field. `fields` always passes the schema.
 *
 * @param {import('./versions').Version[]} versions Supported ones, the newest first.
 * @returns {{ fields: Map<string, Field>, disputes: FieldDispute[] }}
 */
export function mergeFields(versions) {
  const { rules } = readVersion(versions[0]);
  const sources = versions.map((version) => ({ id: version.id, ...readFields(version) }));
  const isValid = (fields) => rules.schema.safeParse(joinFields(fields, rules)).success;
  const merged = mergeEachField(new Set(sources.flatMap(({ names }) => names)), sources, rules);
  return isValid(merged.fields) ? merged : disputeCombination(merged, sources, isValid);
}
