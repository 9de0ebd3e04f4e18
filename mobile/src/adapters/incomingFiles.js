import { Directory, File, Paths } from 'expo-file-system';
import { addEventListener } from 'expo-linking';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing';
import { Platform } from 'react-native';

/** @typedef {{ uri: string, name: string, mediaType: string | null }} IncomingFile */

// iOS copies a file that is opened with the app to Documents/Inbox, where it stays until deleted.
async function consumeInbox(handleFiles) {
  const inbox = new Directory(Paths.document, 'Inbox');
  const files = inbox.exists ? inbox.list().filter((entry) => entry instanceof File) : [];
  if (files.length === 0) return;
  await handleFiles(files.map(({ uri, name, type }) => ({ uri, name, mediaType: type })));
  files.forEach((file) => file.delete());
}

// Android holds only the latest share, in memory.
async function consumeShareIntent(handleFiles) {
  const serializePayloads = () => JSON.stringify(getSharedPayloads());
  // Resolving a shared link would request it.
  const hasFiles = getSharedPayloads().some(({ shareType }) => /^(file|image)$/.test(shareType));
  if (!hasFiles) return;
  const consumedPayloads = serializePayloads();
  const payloads = await getResolvedSharedPayloadsAsync();
  await handleFiles(
    payloads.map(({ contentUri, originalName, contentMimeType }) => ({
      uri: contentUri,
      name: originalName,
      mediaType: contentMimeType,
    })),
  );
  // A share that arrived meanwhile must stay for the next call.
  if (serializePayloads() === consumedPayloads) clearSharedPayloads();
}

/** The files that other apps share with this one. */
export const incomingFiles = {
  /** Calls `listener` when a share may have arrived while the app is running. */
  subscribe(listener) {
    const subscription = addEventListener('url', () => listener());
    return () => subscription.remove();
  },

  /**
   * Passes any waiting files to `handleFiles`, and deletes these plaintext copies once it resolves.
   *
   * @type {(handleFiles: (files: IncomingFile[]) => Promise<void>) => Promise<void>}
   */
  consumeFiles: Platform.OS === 'ios' ? consumeInbox : consumeShareIntent,
};
