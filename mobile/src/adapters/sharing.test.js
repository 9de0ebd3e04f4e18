import { shareAsync } from 'expo-sharing';

import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('passes the media type, by which Android chooses the receiving apps', async () => {
  await sharing.shareFile({ uri: 'file:///statement.pdf', mediaType: 'application/pdf' });

  expect(shareAsync).toHaveBeenCalledWith('file:///statement.pdf', { mimeType: 'application/pdf' });
});
