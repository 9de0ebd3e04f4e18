import { isRootedExperimentalAsync } from 'expo-device';

import { deviceIntegrity } from './deviceIntegrity';

jest.mock('expo-device', () => ({ isRootedExperimentalAsync: jest.fn() }));

it.each([true, false])('reports the result %s of the root check', async (isRooted) => {
  isRootedExperimentalAsync.mockResolvedValue(isRooted);

  expect(await deviceIntegrity.isRooted()).toBe(isRooted);
});
