import { screen } from '@testing-library/react-native';

import { fillFields, findHeading, pressButton } from '../../../test/accessActions';
import { launchServices } from '../../../test/launchServices';
import { pickDateOrTime } from '../../../test/pickDateOrTime';
import { renderApp } from '../../../test/renderApp';

const LETTER = { letterQueuedAt: '2027-01-12T08:00:00Z', isNewLetter: true };
const LETTER_HEADING = 'Your access data will arrive by post';

async function submitRegistration({ response = [200, LETTER], postcode = '01097' } = {}) {
  const services = await launchServices();
  const { server } = services.adapters;
  server.onPost('/register').reply(...response);
  const user = await renderApp(services);
  await pressButton(user, 'Register');
  await fillFields(user, {
    'Policy number': 'kv-1000 2000',
    Surname: 'GROESSER ',
    Postcode: postcode,
  });
  await pickDateOrTime(user, /Date of birth/, '1984-06-14');
  await pressButton(user, 'Request access data');
  return server.history.post;
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-12T00:30'), advanceTimers: true }));
afterEach(() => jest.useRealTimers());

it('sends the picked day and the leading zero of the postcode, also at 00:30', async () => {
  const requests = await submitRegistration();

  await findHeading(LETTER_HEADING);
  expect(JSON.parse(requests[0].data)).toMatchObject({
    birthDate: '1984-06-14',
    postcode: '01097',
  });
});

it.each([
  ['6020', '6020'],
  ['6291 ab', '6291 AB'],
  ['D-01097', '01097'],
  ['٠١٠٩٧', '01097'],
])('sends the postcode %s as %s', async (postcode, expectedPostcode) => {
  const requests = await submitRegistration({ postcode });

  await findHeading(LETTER_HEADING);
  expect(JSON.parse(requests[0].data).postcode).toBe(expectedPostcode);
});

it('refuses a town as the postcode without a request', async () => {
  const requests = await submitRegistration({ postcode: 'Dresden' });

  expect(await screen.findByText(/Enter just the postcode/)).toBeVisible();
  expect(requests).toHaveLength(0);
});

it.each([
  [[422, { code: 'abroad_only' }], 'This app is not available for travel-only contracts.'],
  [[422, { code: 'contract_not_found' }], /couldn’t find a contract/],
  [[429, { code: 'too_many_attempts' }, { 'retry-after': '600' }], /again in 10 minutes/],
  [[503], /isn’t available right now/],
])('explains the response %j and keeps the input', async (response, expectedMessage) => {
  await submitRegistration({ response });

  expect(await screen.findByText(expectedMessage)).toBeVisible();
  expect(screen.getByLabelText('Policy number')).toHaveDisplayValue('kv-1000 2000');
});

it('says when no further letter was sent', async () => {
  await submitRegistration({ response: [200, { ...LETTER, isNewLetter: false }] });

  expect(await screen.findByText(/we haven’t sent another/)).toBeVisible();
});
