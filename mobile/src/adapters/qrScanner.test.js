import { scanFromURLAsync } from 'expo-camera';

import { qrScanner } from './qrScanner';

jest.mock('expo-camera', () => ({ scanFromURLAsync: jest.fn() }));

it.each([
  ['the raw text on Android', { raw: 'BCD\n002', data: 'BCD 002' }, ['BCD\n002']],
  ['the data on iOS', { data: 'BCD\n002' }, ['BCD\n002']],
  ['nothing for a binary code', {}, []],
])('returns %s', async (_name, result, expectedTexts) => {
  scanFromURLAsync.mockResolvedValue([result]);

  expect(await qrScanner.scanImage('file:///page.jpg')).toEqual(expectedTexts);
});
