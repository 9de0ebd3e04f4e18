import { expectText, getHeadline, pressRow, signIn } from '../support/app.mjs';
import { captureScreen } from '../support/captureScreen.mjs';
import { openCareLog, openMedicine } from '../support/careLog.mjs';
import { openTab, pressButton, pressButtonContaining } from '../support/controls.mjs';
import { openBeihilfe, openCosts, openSendOrKeep } from '../support/costs.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { openStatement } from '../support/mailbox.mjs';
import {
  openPerson,
  openSection,
  SAMPLE_TIME,
  signInWithSampleRecord,
} from '../support/record.mjs';
import { findReducedStatement, showInvoices } from '../support/statements.mjs';
import { photographPages } from '../support/submissions.mjs';
import { openSync } from '../support/sync.mjs';
import { translate } from '../support/translate.mjs';
import {
  CALL_ENDED,
  continueToConsent,
  createVisit,
  DOCTOR_ABSENT,
  openBooking,
  selectLastSlot,
} from '../support/visits.mjs';

const MAX_PAGE_COUNT = 3;

// Runs in the page. Returns whether the screen's content moved.
function scrollOnePageDown() {
  const scrollView = document
    .elementsFromPoint(innerWidth / 2, innerHeight / 3)
    .find((element) => getComputedStyle(element).overflowY === 'auto');
  if (!scrollView) return false;
  const { scrollTop, clientHeight } = scrollView;
  scrollView.scrollBy(0, clientHeight);
  return scrollView.scrollTop - scrollTop > clientHeight / 4;
}

/** Little of a screen fits at this size, so this also captures the pages below. */
async function capturePages(page, name) {
  await captureScreen(page, `large-text-${name}-1`);
  for (let pageNumber = 2; pageNumber <= MAX_PAGE_COUNT; pageNumber += 1) {
    if (!(await page.evaluate(scrollOnePageDown))) return;
    await captureScreen(page, `large-text-${name}-${pageNumber}`);
  }
}

async function goBack(page, screenCount = 1) {
  for (let count = 0; count < screenCount; count += 1) await pressButton(page, 'common.back');
}

test.use({ fontScale: 2 });

test('tabs and the record', async ({ page, createSeededPolicyholder }) => {
  await page.clock.setSystemTime(SAMPLE_TIME);
  await signInWithSampleRecord(page, await createSeededPolicyholder());
  for (const tabName of ['Home', 'Submissions', 'Mailbox', 'Record', 'Profile']) {
    await openTab(page, tabName);
    await capturePages(page, tabName.toLowerCase());
  }

  await openPerson(page, 'Mila');
  await capturePages(page, 'person');
  await openSection(page, 'vaccination');
  await capturePages(page, 'vaccinations');
  await pressButton(page, 'record.sections.vaccination.add');
  await capturePages(page, 'entry-editor');
  await pressButton(page, 'common.close');
  await goBack(page, 2);

  await openMedicine(page, 'Hanna', 'Levothyroxine');
  await capturePages(page, 'medicine');
  await pressButtonContaining(page, '08:00');
  await capturePages(page, 'schedule-editor');
  await pressButton(page, 'common.close');
  await goBack(page, 3);

  await openCareLog(page, 'Emil');
  await capturePages(page, 'care-log');
  await goBack(page, 2);

  await openTab(page, 'Home');
  await pressButton(page, 'reminders.all');
  await capturePages(page, 'reminders');

  await page.reload();
  await expect(getHeadline(page, 'auth.unlock')).toBeVisible();
  await capturePages(page, 'unlock');
});

test('invoices and costs', async ({ page, createSeededPolicyholder }) => {
  await page.clock.setSystemTime(SAMPLE_TIME);
  const policyholder = await createSeededPolicyholder();
  const statement = await findReducedStatement(policyholder);
  await signInWithSampleRecord(page, policyholder);
  await openTab(page, 'Mailbox');
  await openStatement(page, statement.title);
  await showInvoices(page, statement.items.length);
  await capturePages(page, 'statement');
  await pressButtonContaining(page, 'Dr. Lehmann');
  await capturePages(page, 'submission');
  await goBack(page, 2);

  await openCosts(page);
  await expect(getHeadline(page, 'costs.overview')).toBeVisible();
  await capturePages(page, 'costs');
  await goBack(page);

  await openBeihilfe(page);
  await capturePages(page, 'beihilfe');
  await goBack(page, 2);

  await openSendOrKeep(page, 'Dr. Weiß');
  await capturePages(page, 'send-or-keep');
  await goBack(page, 2);

  await openTab(page, 'Home');
  await pressButton(page, 'submissions.card.takePhoto');
  await capturePages(page, 'submit-type');
  await pressButton(page, 'common.continue');
  await photographPages(page, 1);
  await captureScreen(page, 'large-text-submit-capture');
  await pressButton(page, 'submissions.capture.review', { pageCount: 1 });
  await capturePages(page, 'submit-review');
});

test('a doctor visit', async ({ page, partner, createPolicyholder }) => {
  await partner.updateScenario(DOCTOR_ABSENT);
  await signIn(page, await createPolicyholder());
  await openBooking(page);
  await capturePages(page, 'booking');
  await selectLastSlot(page);
  await captureScreen(page, 'large-text-booking-slots');

  await page.getByRole('radio', { name: translate('visits.mode.now') }).click();
  await continueToConsent(page);
  await captureScreen(page, 'large-text-consent');
  await pressButton(page, 'visits.consent.agree.now');
  await expectText(page, 'visits.waiting.keepOpen');
  await capturePages(page, 'waiting-room');

  await partner.updateScenario(CALL_ENDED);
  await expectText(page, 'visits.prescription.deliver');
  await capturePages(page, 'visit-summary');
  await pressButtonContaining(page, 'Ibuprofen');
  await expectText(page, 'visits.redemption.open.title');
  await capturePages(page, 'prescription');
});

test('the summary of a visit', async ({ page, partner, createPolicyholder }) => {
  const policyholder = await createPolicyholder();
  await partner.updateScenario({ ...CALL_ENDED, outcome: 'prescription' });
  await createVisit(policyholder, 'completed');
  await signIn(page, policyholder);
  await pressRow(page, 'visits.outcome.completed.title');
  await expectText(page, 'visits.prescription.deliver');
  await capturePages(page, 'visit-summary');
});

test('access, help and settings', async ({ page, createPolicyholder }) => {
  await page.goto('/');
  await expectText(page, 'auth.welcome.activate');
  await capturePages(page, 'welcome');
  for (const [key, name] of [
    ['auth.welcome.register', 'register'],
    ['auth.welcome.activate', 'activate'],
    ['auth.welcome.signIn', 'sign-in'],
    ['help.faq.link', 'faq'],
  ]) {
    await pressButton(page, key);
    await capturePages(page, name);
    await goBack(page);
  }

  await signIn(page, await createPolicyholder());
  await openSync(page);
  await capturePages(page, 'sync');
  await pressButton(page, 'sync.introduction.createKey');
  await capturePages(page, 'sync-key');
});
