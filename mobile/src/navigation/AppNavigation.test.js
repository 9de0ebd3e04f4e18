import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';
import { useFocusedInputHandler } from 'react-native-keyboard-controller';

import { enterPin, fillFields, findHeading, pressButton } from '../../test/accessActions';
import { launchServices, launchSignedInServices } from '../../test/launchServices';
import { renderApp } from '../../test/renderApp';
import { TEST_PIN } from '../../test/signInTestAccount';
import { showToast } from '../hooks/toasts';

const SEARCH_LABEL = 'Search the FAQ';

/** Locks the app above the FAQ, whose search field holds "battery". */
async function lockAboveFaq() {
  const services = await launchSignedInServices();
  const user = await renderApp(services);
  await user.press(screen.getByRole('tab', { name: 'Profile' }));
  await pressButton(user, 'Help and FAQ');
  await fillFields(user, { [SEARCH_LABEL]: 'battery' });
  await act(async () => services.lock.lockApp());
}

/** Returns a function that dispatches a back press as Android does, newest handler first. */
function mockBackButton() {
  const handlers = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  return () => act(async () => [...handlers].reverse().some((handler) => handler()));
}

afterEach(() => jest.useRealTimers());

it('hides the content in the app switcher', async () => {
  const services = await launchServices();

  await renderApp(services);

  expect(services.adapters.screenPrivacy.hideAppSwitcherPreview).toHaveBeenCalled();
});

it('hides the screen below the lock visually and from screen readers', async () => {
  await lockAboveFaq();

  expect(screen.queryByLabelText(SEARCH_LABEL)).toBeNull();
  expect(screen.getByLabelText(SEARCH_LABEL, { includeHiddenElements: true })).not.toBeVisible();
});

it('returns to the same screen with its input', async () => {
  await lockAboveFaq();

  await enterPin('Welcome back', TEST_PIN);

  expect(await screen.findByLabelText(SEARCH_LABEL)).toHaveDisplayValue('battery');
});

it('keeps a back press from reaching the screen below the lock', async () => {
  const pressBack = mockBackButton();
  await lockAboveFaq();

  await pressBack();

  await enterPin('Welcome back', TEST_PIN);
  expect(await findHeading('How can we help?')).toBeVisible();
});

it('neither shows nor announces a toast while locked', async () => {
  await lockAboveFaq();

  await act(async () => showToast({ title: 'New statement' }));

  expect(screen.queryByText('New statement', { includeHiddenElements: true })).toBeNull();
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith('New statement');
});

it('counts typing on the on-screen keyboard as activity', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  const services = await launchSignedInServices();
  await renderApp(services);
  const [{ onChangeText }] = useFocusedInputHandler.mock.lastCall;

  await act(() => jest.advanceTimersByTimeAsync(14 * 60_000));
  await act(async () => onChangeText({ text: 'a' }));
  await act(() => jest.advanceTimersByTimeAsync(14 * 60_000));

  expect(services.lock.store.getState().status).toBe('unlocked');
});
