import { checkupKind, getCheckupId } from './kinds/checkup';

function combineValues(values) {
  const combinedFields = Object.entries(checkupKind.fieldCombiners).map(([name, combine]) => [
    name,
    combine(values.map((value) => value[name])),
  ]);
  return {
    ...Object.assign({}, ...values),
    ...Object.fromEntries(combinedFields),
    attachments: values.flatMap(({ attachments }) => attachments),
  };
}

/**
 * Returns what `duplicateCheckups` become when their person is merged into `personId`: entries under
 * that person's derived ids, each combined with its counterpart in `keptCheckups`.
 */
export function mergeCheckups(personId, keptCheckups, duplicateCheckups) {
  return duplicateCheckups.map(({ kind, value }) => {
    const kept = keptCheckups.find((checkup) => checkup.value.name === value.name);
    return {
      id: kept?.id ?? getCheckupId(personId, value.name),
      kind,
      versions: kept?.versions ?? [],
      value: { ...combineValues(kept ? [kept.value, value] : [value]), personId },
    };
  });
}
