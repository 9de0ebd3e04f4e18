import { screen } from '@testing-library/react-native';

import { ActivateScreen } from './ActivateScreen';
import { fillFields, pressButton, submitActivation } from '../../../test/accessActions';
import { launchServices } from '../../../test/launchServices';
import { renderScreen } from '../../../test/renderScreen';
import { translateToEnglish } from '../../../test/translateToEnglish';

async function renderActivation() {
  const services = await launchServices();
  return {
    server: services.adapters.server,
    ...(await renderScreen(ActivateScreen, { services })),
  };
}

it('updates the password checklist during input', async () => {
  const { user } = await renderActivation();

  await fillFields(user, { 'New password': 'lindenblatt' });

  expect(screen.getByLabelText('10+ characters: done')).toBeVisible();
  expect(screen.getByLabelText('A digit: still needed')).toBeVisible();
});

it.each([
  ['User ID', ' ', 'common.validation.required', {}],
  ['User ID', 'TEST', 'auth.validation.userId', {}],
  ['User ID', 'A'.repeat(41), 'common.validation.tooLong', { maximum: 40 }],
  ['Activation code', 'ACDE', 'auth.validation.activationCode', {}],
  ['New password', 'linden 1', 'auth.validation.password', {}],
  ['New password', 'lindenblatt', 'auth.validation.password', {}],
  ['New password', 'a1'.repeat(65), 'common.validation.tooLong', { maximum: 128 }],
])('rejects the %s %j with %s', async (label, value, textKey, textValues) => {
  const { user } = await renderActivation();

  await fillFields(user, { [label]: value });

  expect(await screen.findByRole('alert')).toHaveTextContent(
    translateToEnglish(textKey, textValues),
  );
});

it('leads from an expired code to a new letter', async () => {
  const { server, user, getCurrentRoute } = await renderActivation();
  server.onPost('/activate').reply(401, { code: 'activation_code_expired' });
  await submitActivation(user);

  await pressButton(user, 'Request a new letter');

  expect(getCurrentRoute()).toEqual({ name: 'Register', params: { isRecovery: true } });
});
