import { fillField } from '../support/app.mjs';
import { captureScreen } from '../support/captureScreen.mjs';
import { openMedicine } from '../support/careLog.mjs';
import { pickDateOrTime, pressButton, pressButtonContaining } from '../support/controls.mjs';
import { expect, test } from '../support/fixtures.mjs';
import {
  chooseFrequency,
  chooseOption,
  fillAmount,
  fillMedicine,
  fillSteps,
  openScheduleEditor,
} from '../support/medicines.mjs';
import { setNotificationPermission } from '../support/notifications.mjs';
import {
  SAMPLE_TIME,
  addMedicine,
  openNewEditor,
  openPerson,
  openSection,
  signInWithSampleRecord,
} from '../support/record.mjs';
import { translate } from '../support/translate.mjs';

/** On a small screen, a long sentence is not above the button but in a sheet that follows it. */
async function submitSchedule(page) {
  const getButton = (key) => page.getByRole('button', { name: translate(key), exact: true });
  const confirmButton = getButton('medicines.summary.confirm');
  const savedToast = page.getByText(translate('medicines.editor.saved'));
  await expect(savedToast).toBeHidden();
  await getButton('common.save').click();
  await expect(page.getByRole('dialog').or(savedToast)).toBeVisible();
  if (await confirmButton.isVisible()) await confirmButton.click();
}

async function saveSchedule(page) {
  await submitSchedule(page);
  await expect(page.getByText(translate('medicines.editor.saved'))).toBeVisible();
}

const chooseWeekday = (page, index) =>
  page
    .getByRole('radiogroup', { name: translate('medicines.editor.weekday') })
    .getByRole('radio')
    .nth(index)
    .click();

test.beforeEach(async ({ page, createPolicyholder }) => {
  await page.clock.setSystemTime(SAMPLE_TIME);
  await signInWithSampleRecord(page, await createPolicyholder());
  await setNotificationPermission(page, 'granted');
});

test('the schedule editor with each frequency', async ({ page }) => {
  await pressButton(page, 'reminders.all');
  await openScheduleEditor(page);
  await pressButton(page, 'common.save');
  await captureScreen(page, 'medicines-editor-new-invalid');
  await fillMedicine(page, 'Methotrexate', '10 mg', 'tablet');
  await fillAmount(page, '08:00', '1 tablet');
  await chooseFrequency(page, 'weekly');
  await chooseWeekday(page, 4);
  await captureScreen(page, 'medicines-editor-weekly');
  await chooseFrequency(page, 'interval');
  await fillField(page, 'medicines.editor.interval.day', '3');
  await captureScreen(page, 'medicines-editor-interval');
  await chooseFrequency(page, 'asNeeded');
  await fillField(page, 'medicines.editor.amount', '5 ml');
  await fillField(page, 'medicines.editor.minInterval', '6');
  await fillField(page, 'medicines.editor.maxCount', '3');
  await page.locator(':focus').evaluate((input) => input.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'medicines-editor-as-needed');
});

test('a course from its first dosage to its stop', async ({ page }) => {
  await openPerson(page, 'Mila');
  await addMedicine(page, 'Amoxicillin');
  await captureScreen(page, 'medicines-detail-without-dosage');
  await pressButtonContaining(page, translate('medicines.add'));
  await chooseOption(page, '3');
  await fillAmount(page, '08:00', '5 ml');
  await chooseOption(page, translate('medicines.editor.duration.days', { count: 7 }));
  await captureScreen(page, 'medicines-editor-course');
  await chooseOption(page, '20:00');
  await captureScreen(page, 'medicines-editor-first-dose');
  await chooseOption(page, '08:00');
  await saveSchedule(page);
  await captureScreen(page, 'medicines-detail-course');

  await pressButtonContaining(page, '14:00');
  await fillAmount(page, '20:00', '2.5 ml');
  await captureScreen(page, 'medicines-editor-change');
  await saveSchedule(page);
  await pressButton(page, 'medicines.addAnother');
  await submitSchedule(page);
  await captureScreen(page, 'medicines-editor-second-dosage');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: translate('common.close') })
    .click();
  await pressButton(page, 'common.close');

  await pressButton(page, 'medicines.stop.action');
  await captureScreen(page, 'medicines-confirm-stop');
  await pressButton(page, 'medicines.stop.confirm');
  await captureScreen(page, 'medicines-detail-stopped');
  await pressButton(page, 'medicines.resume');
  await captureScreen(page, 'medicines-editor-resume');
});

test('a plan with a taper and a weekly medicine', async ({ page }) => {
  await openPerson(page, 'Jonas');
  await openNewEditor(page, 'plan');
  await captureScreen(page, 'medicines-plan-new');
  await pressButton(page, 'common.save');
  await captureScreen(page, 'medicines-plan-empty');
  await pressButton(page, 'record.sections.medicine.add');
  await fillMedicine(page, 'Prednisolone', '', 'tablet');
  await chooseFrequency(page, 'steps');
  await fillSteps(page, [
    ['40 mg', 3],
    ['20 mg', 3],
    ['10 mg', 4],
  ]);
  await captureScreen(page, 'medicines-editor-steps');
  await saveSchedule(page);
  await pressButton(page, 'record.sections.medicine.add');
  await fillMedicine(page, 'Methotrexate', '15 mg', 'injection');
  await chooseFrequency(page, 'weekly');
  await chooseWeekday(page, 4);
  await fillAmount(page, '08:00', '1 pen');
  await saveSchedule(page);
  await captureScreen(page, 'medicines-plan-taper-and-weekly');

  await pressButton(page, 'common.back');
  await openSection(page, 'medicine');
  await captureScreen(page, 'medicines-list');
  await pressButtonContaining(page, 'Prednisolone');
  await captureScreen(page, 'medicines-detail-taper');
});

test('a change from a later day', async ({ page }) => {
  await openMedicine(page, 'Hanna', 'Levothyroxine');
  await pressButtonContaining(page, '08:00');
  await fillAmount(page, '08:00', '1½ tablets');
  await pickDateOrTime(
    page,
    translate('medicines.editor.duration.from', { day: '' }),
    '2027-01-18',
  );
  await submitSchedule(page);
  await captureScreen(page, 'medicines-editor-later-change');
});

test('another amount at weekends', async ({ page }) => {
  await openMedicine(page, 'Hanna', 'Levothyroxine');
  await pressButton(page, 'medicines.addAnother');
  await chooseFrequency(page, 'weekdays');
  const weekdays = page.getByRole('group', { name: translate('medicines.editor.weekdays') });
  for (const index of [5, 6]) await weekdays.getByRole('checkbox').nth(index).click();
  await fillAmount(page, '08:00', '½ tablet');
  await submitSchedule(page);
  await captureScreen(page, 'medicines-editor-weekend-question');
  await pressButtonContaining(page, translate('medicines.questions.exception.title'));

  await pressButton(page, 'medicines.stop.action');
  await pressButton(page, 'medicines.stop.confirm');
  await pressButton(page, 'medicines.resume');
  await captureScreen(page, 'medicines-confirm-resumption');
});

test('two dosages after an ended plan is extended', async ({ page }) => {
  await openMedicine(page, 'Jonas', 'Pantoprazole');
  await pressButtonContaining(page, translate('medicines.add'));
  await fillAmount(page, '08:00', '2 tablets');
  await saveSchedule(page);
  await pressButton(page, 'common.back');
  await pressButton(page, 'common.back');
  await openSection(page, 'plan');
  await pressButtonContaining(page, 'Pantoprazole');
  await pressButton(page, 'common.edit');
  await pressButton(page, 'common.clearField', {
    label: translate('record.optionalFields.validTo'),
  });
  await captureScreen(page, 'medicines-plan-dates');
  await pressButton(page, 'common.save');
  await captureScreen(page, 'medicines-plan-contradiction');
  await pressButton(page, 'record.conflict.compare');
  await page.getByRole('radio', { name: '2 tablets' }).click();
  await captureScreen(page, 'medicines-contradiction-question');
});
