import { readConfig } from './config';

jest.mock('expo-constants', () => ({
  expoConfig: { name: 'Tilia', version: '1.2.3', extra: { apiUrl: 'https://api.tilia.test' } },
}));

it("returns the build's version and settings", () => {
  expect(readConfig()).toEqual({ version: '1.2.3', apiUrl: 'https://api.tilia.test' });
});
