import { classifyForm } from './medicineForms';
import { resources } from '../../i18n/resources';

const suggestions = Object.values(resources).flatMap(({ translation }) =>
  Object.entries(translation.record.suggestions.form),
);

it.each(suggestions)('classifies the suggested %s "%s"', (expectedForm, text) => {
  expect(classifyForm(text)).toBe(expectedForm);
});

it.each([
  ['Filmtabletten', 'tablet'],
  ['NASENSPRAY', 'spray'],
  ['eye drops', 'drops'],
  ['Injektionslösung', 'injection'],
  ['Zaepfchen', 'suppository'],
  ['oral suspension', 'syrup'],
  ['granules', undefined],
  [null, undefined],
])('classifies the typed %j as %s', (text, expectedForm) => {
  expect(classifyForm(text)).toBe(expectedForm);
});
