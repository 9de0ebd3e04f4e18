import { act, fireEvent, screen } from '@testing-library/react-native';

import { TEST_CREDENTIALS } from './signInTestAccount';

export async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name }));
}

/** Ticks the checkbox of an erasure's confirmation, and presses the button `name`. */
export async function confirmErasure(user, name) {
  await user.press(await screen.findByRole('checkbox', { name: /lost for good/ }));
  await pressButton(user, name);
}

export const findHeading = (name) => screen.findByRole('heading', { name });

export async function fillFields(user, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await user.paste(await screen.findByLabelText(label), value);
  }
}

/** Types `pin` into the cells below the heading `headingName`. */
export async function enterPin(headingName, pin) {
  await findHeading(headingName);
  screen.getAllByLabelText('PIN').forEach((cell, index) => fireEvent.changeText(cell, pin[index]));
  await act(async () => {});
}

export async function submitCredentials(user) {
  const { userId, password } = TEST_CREDENTIALS;
  await fillFields(user, { 'User ID': userId, Password: password });
  await pressButton(user, 'Sign in');
}

export async function submitActivation(user) {
  await fillFields(user, {
    'User ID': 'test user',
    'Activation code': 'acde fhjk mnpr',
    'New password': 'linden leaf 27',
  });
  await pressButton(user, 'Activate');
}
