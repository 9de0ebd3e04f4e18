import { AppState } from 'react-native';

import { appState } from './appState';

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('reports the state %s as isForeground=%s', (state, isForeground) => {
  const listener = jest.fn();
  appState.subscribe(listener);

  AppState.addEventListener.mock.lastCall[1](state);

  expect(listener).toHaveBeenCalledWith(isForeground);
});
