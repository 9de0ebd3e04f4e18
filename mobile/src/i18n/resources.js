import * as germanAreas from './de';
import * as englishAreas from './en';

/** Each area's file is a key prefix; the `errors` of all areas are merged under `errors`. */
function buildResource(areas) {
  const errors = Object.assign({}, ...Object.values(areas).map((area) => area.errors));
  return { translation: { ...areas, errors } };
}

export const resources = { en: buildResource(englishAreas), de: buildResource(germanAreas) };
