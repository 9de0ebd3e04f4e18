import { openTab } from './controls.mjs';
import { translate } from './translate.mjs';

/** Switches an open statement to its second view. */
export async function showInvoices(page, count) {
  await page.getByRole('tab', { name: translate('mailbox.views.invoiceCount', { count }) }).click();
}

export async function openContract(page, { policyNumber }) {
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: policyNumber }).click();
}

/** Returns the seeded statement that has a reduction and a second invoice. */
export async function findReducedStatement({ api }) {
  const { items } = await api.get('/statements');
  const details = await Promise.all(items.map(({ id }) => api.get(`/statements/${id}`)));
  return details.find((statement) => statement.items.some(({ reason }) => reason));
}
