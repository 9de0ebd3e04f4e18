import { screen, waitFor } from '@testing-library/react-native';

import { RegisterScreen } from './RegisterScreen';
import { fillFields, pressButton } from '../../../test/accessActions';
import { launchServices } from '../../../test/launchServices';
import { pickDateOrTime } from '../../../test/pickDateOrTime';
import { renderScreen } from '../../../test/renderScreen';
import { translateToEnglish } from '../../../test/translateToEnglish';

const LETTER = { letterQueuedAt: '2027-01-12T08:00:00Z', isNewLetter: true };

async function submitRegistration({ response = [200, LETTER], postcode = '01097' } = {}) {
  const services = await launchServices();
  const { server } = services.adapters;
  server.onPost('/register').reply(...response);
  const { user, getCurrentRoute } = await renderScreen(RegisterScreen, { services });
  await fillFields(user, {
    'Policy number': 'kv-1000 2000',
    Surname: 'GROESSER ',
    Postcode: postcode,
  });
  await pickDateOrTime(user, /Date of birth/, '1984-06-14');
  await pressButton(user, 'Request access data');
  return { requests: server.history.post, getCurrentRoute };
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-12T00:30'), advanceTimers: true }));
afterEach(() => jest.useRealTimers());

it('opens the letter screen with the response', async () => {
  const { getCurrentRoute } = await submitRegistration();

  await waitFor(() => expect(getCurrentRoute()).toEqual({ name: 'Letter', params: LETTER }));
});

it('sends the picked date of birth at 00:30 local time', async () => {
  const { requests } = await submitRegistration();

  await waitFor(() => expect(requests).toHaveLength(1));
  expect(JSON.parse(requests[0].data).birthDate).toBe('1984-06-14');
});

it.each([
  ['01097', '01097'],
  ['6020', '6020'],
  ['6291 ab', '6291 AB'],
  ['D-01097', '01097'],
  ['٠١٠٩٧', '01097'],
])('sends the postcode %s as %s', async (postcode, expectedPostcode) => {
  const { requests } = await submitRegistration({ postcode });

  await waitFor(() => expect(requests).toHaveLength(1));
  expect(JSON.parse(requests[0].data).postcode).toBe(expectedPostcode);
});

it('rejects a town as the postcode without a request', async () => {
  const { requests } = await submitRegistration({ postcode: 'Dresden' });

  expect(await screen.findByText(/Enter just the postcode/)).toBeVisible();
  expect(requests).toHaveLength(0);
});

it.each([
  [[422, { code: 'abroad_only' }], 'This app is not available for travel-only contracts.'],
  [[422, { code: 'contract_not_found' }], /couldn’t find a contract/],
  [[429, { code: 'too_many_attempts' }, { 'retry-after': '600' }], /again in 10 minutes/],
  [[503], /isn’t available right now/],
])('explains the response %j', async (response, expectedMessage) => {
  await submitRegistration({ response });

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

it('keeps the input after an error response', async () => {
  await submitRegistration({ response: [503] });

  await screen.findByText(/isn’t available right now/);
  expect(screen.getByLabelText('Policy number')).toHaveDisplayValue('kv-1000 2000');
});

it('shows an error at each field of an empty form', async () => {
  const { user } = await renderScreen(RegisterScreen, { services: await launchServices() });

  await pressButton(user, 'Request access data');

  expect(await screen.findAllByText(translateToEnglish('common.validation.required'))).toHaveLength(
    3,
  );
  expect(screen.getByText(/Enter just the postcode/)).toBeVisible();
});

it('shows the format of the policy number', async () => {
  await renderScreen(RegisterScreen, { services: await launchServices() });

  expect(screen.getByText(/such as KV 1234 5678/)).toBeVisible();
});

it.each(['account_locked', 'contract_ended'])('offers support after %s', async (code) => {
  await submitRegistration({ response: [403, { code }] });

  expect(await screen.findByRole('button', { name: 'Contact support' })).toBeVisible();
});
