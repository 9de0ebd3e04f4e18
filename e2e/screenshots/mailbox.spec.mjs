import { expectText, pressRow, restartApp, signIn } from '../support/app.mjs';
import { openTab, pressButton } from '../support/controls.mjs';
import { expect, test } from '../support/fixtures.mjs';
import {
  getMailboxSwitch,
  getStatementRow,
  openConfirmationPage,
  openStatement,
} from '../support/mailbox.mjs';
import { setNotificationPermission } from '../support/notifications.mjs';
import { SAMPLE_DATE, SAMPLE_TIME } from '../support/record.mjs';
import { translate } from '../support/translate.mjs';

const SEEDED_TITLE_PATTERN = /Benefit statement|Leistungsabrechnung/;
const LONG_TITLE = 'Kostenzusage für die kieferorthopädische Behandlung von Mila';

test('statements', async ({
  page,
  context,
  backoffice,
  createSeededPolicyholder,
  captureScreen,
}) => {
  await page.clock.setSystemTime(SAMPLE_TIME);
  const policyholder = await createSeededPolicyholder();
  const { policyNumber } = policyholder;
  await backoffice.postStatement({
    policyNumber,
    title: 'Tax certificate',
    issuedAt: '2024-02-12',
  });
  await signIn(page, policyholder);
  await openTab(page, 'Mailbox');
  const newestRow = getStatementRow(page, SEEDED_TITLE_PATTERN).first();
  await expect(newestRow).toBeVisible();
  await captureScreen(page, 'mailbox-list');

  await newestRow.click();
  await expect(page.locator('canvas').first()).toBeVisible();
  await captureScreen(page, 'mailbox-statement');
  await pressButton(page, 'common.back');

  await backoffice.postStatement({ policyNumber, title: LONG_TITLE, issuedAt: SAMPLE_DATE });
  await expect(getStatementRow(page, LONG_TITLE)).toBeVisible();
  await captureScreen(page, 'mailbox-list-toast');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await openStatement(page, LONG_TITLE);
  await captureScreen(page, 'mailbox-statement-without-amounts');
  await pressButton(page, 'common.back');

  await pressButton(page, 'mailbox.search.title');
  await expect(page.getByRole('heading', { name: /^\d{4}$/ }).first()).toBeVisible();
  await captureScreen(page, 'mailbox-search');
  await page.getByRole('searchbox').fill('Dentist');
  await expectText(page, 'mailbox.search.emptyTitle');
  await captureScreen(page, 'mailbox-search-empty');
  await pressButton(page, 'common.back');

  await context.setOffline(true);
  await expectText(page, 'common.offline.title');
  await captureScreen(page, 'mailbox-list-offline');
  await getStatementRow(page, SEEDED_TITLE_PATTERN).last().click();
  await expectText(page, 'common.noConnection');
  await captureScreen(page, 'mailbox-statement-offline');
});

test('loading and failure', async ({ page, endpoints, createPolicyholder, captureScreen }) => {
  const urlPattern = `${endpoints.apiUrl}/{mailbox,statements/summary}`;
  await page.route(urlPattern, () => {});
  await signIn(page, await createPolicyholder());
  await openTab(page, 'Mailbox');
  await captureScreen(page, 'mailbox-list-loading');

  await page.route(urlPattern, (route) => route.fulfill({ status: 503 }));
  await restartApp(page);
  await openTab(page, 'Mailbox');
  await expectText(page, 'common.loadFailed');
  await captureScreen(page, 'mailbox-list-error');
  await openTab(page, 'Profile');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'mailbox-settings-error');
});

test('activation', async ({ page, context, mail, createPolicyholder, captureScreen }) => {
  const policyholder = await createPolicyholder();
  await signIn(page, policyholder);
  await page.getByText(translate('mailbox.suggestion.decline')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'mailbox-home-suggestion');
  await openTab(page, 'Mailbox');
  await expectText(page, 'mailbox.off.title');
  await captureScreen(page, 'mailbox-off');

  await pressButton(page, 'mailbox.activate');
  await page.getByRole('textbox').fill('hanna@example');
  await pressButton(page, 'mailbox.emailForm.activate.submit');
  await captureScreen(page, 'mailbox-activation-invalid');
  await page.getByRole('textbox').fill(policyholder.email);
  await pressButton(page, 'mailbox.emailForm.activate.submit');
  await expectText(page, 'mailbox.pending.title');
  await captureScreen(page, 'mailbox-activation-pending');
  await pressButton(page, 'common.done');
  await captureScreen(page, 'mailbox-list-empty');
  await pressButton(page, 'mailbox.addressNotice.pending.action');

  const browserPage = await openConfirmationPage(context, mail, policyholder.email);
  await captureScreen(browserPage, 'mailbox-page-confirm');
  await browserPage.getByRole('button').click();
  await expect(browserPage.getByRole('button')).toHaveCount(0);
  await captureScreen(browserPage, 'mailbox-page-confirmed');
  await browserPage.setContent((await mail.waitForMessage(policyholder.email)).html);
  await captureScreen(browserPage, 'mailbox-email-confirmation');
  await browserPage.close();
  await expectText(page, 'mailbox.confirmed.title');
  await captureScreen(page, 'mailbox-activation-confirmed');
});

test('settings', async ({ page, createSeededPolicyholder, captureScreen }) => {
  await signIn(page, await createSeededPolicyholder());
  await setNotificationPermission(page, 'granted');
  await openTab(page, 'Profile');
  await pressRow(page, 'mailbox.notifications.title');
  await expectText(page, 'mailbox.notifications.allowed');
  await captureScreen(page, 'mailbox-notifications');
  await pressButton(page, 'common.back');

  await pressRow(page, 'mailbox.emailAddress');
  await page.getByRole('textbox').fill('hanna.mueller-lindt@familie-lindt.example.org');
  await captureScreen(page, 'mailbox-address-change');
  await pressButton(page, 'mailbox.emailForm.submit');
  await expectText(page, 'mailbox.pending.title');
  await captureScreen(page, 'mailbox-address-pending');
  await pressButton(page, 'common.done');
  await captureScreen(page, 'mailbox-settings-pending');

  await getMailboxSwitch(page).click();
  await captureScreen(page, 'mailbox-settings-switch-off');
  await pressButton(page, 'mailbox.deactivation.confirm');
  await expectText(page, 'mailbox.deactivation.done');
  await openTab(page, 'Mailbox');
  await expectText(page, 'mailbox.off.title');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await captureScreen(page, 'mailbox-off-with-statements');

  await setNotificationPermission(page, 'denied');
  await openTab(page, 'Profile');
  await pressRow(page, 'mailbox.notifications.title');
  await expectText(page, 'common.openSettings');
  await captureScreen(page, 'mailbox-notifications-off');
});
