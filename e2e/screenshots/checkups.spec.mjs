import { expectText, signIn } from '../support/app.mjs';
import { captureScreen } from '../support/captureScreen.mjs';
import { addChildWithDueCheckup, getCheckupRow } from '../support/checkups.mjs';
import {
  openTab,
  pickDateOrTime,
  pressButton,
  pressButtonContaining,
} from '../support/controls.mjs';
import { test } from '../support/fixtures.mjs';
import { openSection, SAMPLE_TIME } from '../support/record.mjs';
import { translate } from '../support/translate.mjs';

test('check-ups', async ({ page, createPolicyholder }) => {
  await page.clock.setSystemTime(SAMPLE_TIME);
  await signIn(page, await createPolicyholder());
  await addChildWithDueCheckup(page);
  await getCheckupRow(page, 'U9').scrollIntoViewIfNeeded();
  await captureScreen(page, 'checkups-person');
  await openSection(page, 'vaccination');
  await captureScreen(page, 'checkups-card');
  await pressButton(page, 'common.back');
  await pressButton(page, 'common.back');
  await openTab(page, 'Home');
  await page.getByText(translate('checkups.notice.hide')).first().scrollIntoViewIfNeeded();
  await captureScreen(page, 'checkups-home');

  await pressButton(page, 'checkups.notice.open');
  await captureScreen(page, 'checkups-list');
  await getCheckupRow(page, 'U9').click();
  await captureScreen(page, 'checkups-actions');
  await pressButtonContaining(page, translate('checkups.dismissHint'));
  await expectText(page, 'checkups.status.dismissed');
  await captureScreen(page, 'checkups-dismissed');
  await getCheckupRow(page, 'U9').click();
  await pressButtonContaining(page, translate('checkups.undoDismissal'));

  await getCheckupRow(page, 'U9').click();
  await pressButtonContaining(page, translate('checkups.addAppointment'));
  await pickDateOrTime(page, translate('common.chooseDate'), '2027-01-12');
  await pickDateOrTime(page, '09:00', '10:30');
  await captureScreen(page, 'checkups-appointment');
  await pressButton(page, 'common.save');

  await getCheckupRow(page, 'U9').click();
  await pressButtonContaining(page, translate('checkups.markDone'));
  await captureScreen(page, 'checkups-editor');
  await pressButton(page, 'common.save');
  await captureScreen(page, 'checkups-end-appointment');
  await pressButton(page, 'record.appointment.end');
  await captureScreen(page, 'checkups-done');
});
