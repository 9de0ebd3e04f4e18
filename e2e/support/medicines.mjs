import { fillField } from './app.mjs';
import { pressButton, pressButtonContaining } from './controls.mjs';
import { translate } from './translate.mjs';

/** From the Reminders screen. */
export async function openScheduleEditor(page) {
  await pressButton(page, 'reminders.add');
  await pressButtonContaining(page, translate('reminders.new.medication.subtitle'));
}

export const chooseOption = (page, name) => page.getByRole('radio', { name, exact: true }).click();

export const chooseFrequency = (page, frequency) =>
  chooseOption(page, translate(`medicines.frequencies.${frequency}`));

const fillInput = (page, key, values, text) =>
  page.getByLabel(translate(`medicines.editor.${key}`, values), { exact: true }).fill(text);

export const fillAmount = (page, time, amount) => fillInput(page, 'amountAt', { time }, amount);

export async function fillMedicine(page, name, strength = '', form = '') {
  await fillField(page, 'record.fields.name', name);
  await fillField(page, 'record.optionalFields.strength', strength);
  await fillField(page, 'record.optionalFields.form', form);
}

/** `steps` are `[amount, dayCount]`, for one time a day. The editor starts with two. */
export async function fillSteps(page, steps) {
  for (const [index, [amount, dayCount]] of steps.entries()) {
    const step = index + 1;
    if (step > 2) await pressButton(page, 'medicines.editor.steps.add');
    await fillInput(page, 'steps.amountAt', { step, time: '08:00' }, amount);
    await fillInput(page, 'steps.length.day', { step }, String(dayCount));
  }
}
