import { screen } from '@testing-library/react-native';

import { CostsScreen } from './screens/costs/CostsScreen';
import { FaqScreen } from './screens/help/FaqScreen';
import { HomeScreen } from './screens/home/HomeScreen';
import { ContractScreen } from './screens/profile/ContractScreen';
import { SubmissionDetailScreen } from './screens/submissions/SubmissionDetailScreen';
import { SubmissionsScreen } from './screens/submissions/SubmissionsScreen';
import { SubmitReviewScreen } from './screens/submissions/SubmitReviewScreen';
import { buildTariff } from '../test/factories/account';
import { buildRates, buildReimbursementFromItems } from '../test/factories/shares';
import { addDraftFile } from '../test/factories/submissions';
import { launchInsuredFamily } from '../test/insuredFamily';
import { renderScreen } from '../test/renderScreen';
import { resources } from './i18n/resources';

const TARIFF_WORD_PATTERN =
  /Beihilfe|deductible|premium refund|Send or keep|Selbstbe(teiligung|halt)|Beitragsrück/i;
const PLAIN_TARIFF = buildTariff({ name: 'Komfort', ...buildRates() });

describe.each([
  ['no tariff', null],
  ['a tariff without Beihilfe or yearly terms', PLAIN_TARIFF],
])('a family with %s', (_name, tariff) => {
  it.each([
    ['Home', HomeScreen, /Submit a document/],
    ['the list', SubmissionsScreen, /Dr. Sommer/],
    ['an invoice', SubmissionDetailScreen, /Who pays what/],
    ['the review', SubmitReviewScreen, /Send to insurer/],
    ['the costs', CostsScreen, /By month/],
    ['the contract', ContractScreen, /KV 1000 2000/],
    ['the FAQ', FaqScreen, /^Costs$/],
  ])('reads none of their words on %s', async (_screenName, Component, loadedText) => {
    const { services, addSent, addKept } = await launchInsuredFamily({ account: { tariff } });
    const id = await addSent(
      { provider: 'Dr. Sommer' },
      { reimbursement: buildReimbursementFromItems([9000, 4500]) },
    );
    await addKept({ personId: 'self', amountCents: 74_000 });
    await addDraftFile(services);

    await renderScreen(Component, { services, params: { id } });

    await screen.findAllByText(loadedText);
    expect(screen.queryAllByText(TARIFF_WORD_PATTERN)).toEqual([]);
    expect(screen.queryAllByLabelText(TARIFF_WORD_PATTERN)).toEqual([]);
  });
});

it.each(['en', 'de'])(
  'in %s, only the FAQ topics that a tariff unlocks use the words',
  (language) => {
    const { beihilfe, sendOrKeep, ...otherTopics } =
      resources[language].translation.help.faq.topics;

    expect(JSON.stringify(otherTopics)).not.toMatch(TARIFF_WORD_PATTERN);
  },
);

it('lists those topics for a family whose tariffs have the terms', async () => {
  await renderScreen(FaqScreen, await launchInsuredFamily());

  expect(screen.getAllByText(/^(Beihilfe|Send or keep)$/)).toHaveLength(2);
});
