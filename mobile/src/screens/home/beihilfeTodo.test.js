import { screen } from '@testing-library/react-native';

import { HomeScreen } from './HomeScreen';
import { pressButton } from '../../../test/accessActions';
import { FAMILY_NOW, launchInsuredFamily } from '../../../test/insuredFamily';
import { renderScreen } from '../../../test/renderScreen';

async function renderHome(invoiceDate) {
  const { services, addSent } = await launchInsuredFamily();
  await addSent({ provider: 'Optik Lenz', personId: 'self', amountCents: 24_000, invoiceDate });
  return renderScreen(HomeScreen, { services });
}

beforeEach(() => jest.useFakeTimers({ now: FAMILY_NOW, advanceTimers: true }));
afterEach(() => jest.useRealTimers());

it('leads to a Beihilfe claim 30 days before its deadline', async () => {
  const { user, getCurrentRoute } = await renderHome('2026-02-11');

  await pressButton(user, /File Optik Lenz with Beihilfe/);

  expect(getCurrentRoute().name).toBe('Beihilfe');
});

it('is absent 31 days before the deadline', async () => {
  await renderHome('2026-02-12');

  expect(screen.queryByText(/Beihilfe/)).toBeNull();
});
