import { expect } from '@playwright/test';

import { translate } from './translate.mjs';

export const getStatementRow = (page, title) => page.getByRole('button', { name: title });

export const getMailboxSwitch = (page) =>
  page.getByRole('switch', { name: translate('mailbox.settings.digitalMailbox') });

/** Opens the statement from its row and waits for its PDF, which has one page. */
export async function openStatement(page, title) {
  await getStatementRow(page, title).click();
  await expectStatementPdf(page);
}

export async function expectStatementPdf(page) {
  const pageLabel = translate('media.pageOfCount', { pageNumber: 1, pageCount: 1 });
  await expect(page.getByText(pageLabel)).toBeVisible();
}

/** Opens the newest confirmation link to `address` in a browser tab of `context`. */
export async function openConfirmationPage(context, mail, address) {
  const browserPage = await context.newPage();
  await browserPage.goto(await mail.waitForConfirmationUrl(address));
  return browserPage;
}
