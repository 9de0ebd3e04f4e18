import { normalizeText } from '../normalizeText';

/** "Müller-Lindt" is also typed as "Muller Lindt" or "Mueller-Lindt". */
const listNameParts = (name) =>
  normalizeText(name)
    .replace(/([aou])e/g, '$1')
    .split(/[\s-]+/);

export const hasSameName = (first, second) =>
  listNameParts(first).join('') === listNameParts(second).join('');

export const hasSameGivenName = (first, second) =>
  listNameParts(first)[0] === listNameParts(second)[0];
