import * as germanAreas from './de';
import * as englishAreas from './en';

/** Each area's file is a key prefix; the `errors` of all areas are merged under `errors`. */
function buildResource(areas) {
  const errors = Object.assign({}, ...Object.values(areas).map((area) => area.errors));
  // The record's editor and deletion look up the texts of every kind under `record`.
  const { record, checkups } = areas;
  const sections = { ...record.sections, checkup: checkups.section };
  const counts = { ...record.counts, ...checkups.counts };
  return { translation: { ...areas, record: { ...record, sections, counts }, errors } };
}

export const resources = { en: buildResource(englishAreas), de: buildResource(germanAreas) };
