import { shareAsync } from 'expo-sharing';

export const sharing = {
  /** Opens the share sheet. It also resolves when the user cancels. */
  shareFile: ({ uri, mediaType }) => shareAsync(uri, { mimeType: mediaType }),
};
