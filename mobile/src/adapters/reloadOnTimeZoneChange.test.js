import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

import { reloadOnTimeZoneChange } from './reloadOnTimeZoneChange';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

afterEach(() => jest.clearAllMocks());

it.each([
  ['reloads on returning in another time zone', 'America/New_York', true, 1],
  ['does not reload on returning in the same time zone', 'Europe/Berlin', true, 0],
  ['does not reload in the background', 'America/New_York', false, 0],
])('%s', (_name, timeZone, isForeground, expectedReloadCount) => {
  const appState = { subscribe: jest.fn() };
  getCalendars.mockReturnValue([{ timeZone: 'Europe/Berlin' }]);
  reloadOnTimeZoneChange(appState);
  const [[emitAppState]] = appState.subscribe.mock.calls;
  getCalendars.mockReturnValue([{ timeZone }]);

  emitAppState(isForeground);

  expect(reloadAppAsync).toHaveBeenCalledTimes(expectedReloadCount);
});
