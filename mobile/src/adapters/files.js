import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

// The cache subdirectories in which the camera, the pickers and the printer leave plaintext.
const LIBRARY_CACHE_DIRECTORY_NAMES = [
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'Print',
];

function createDirectory(directory) {
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

function deleteIfPresent(entry) {
  if (entry.exists) entry.delete();
}

// The iOS document picker copies each picked file to tmp/<bundle identifier>-Inbox.
function clearPickerInbox() {
  const systemTemporaryDirectory = new Directory(Paths.document.parentDirectory, 'tmp');
  if (!systemTemporaryDirectory.exists) return;
  systemTemporaryDirectory
    .list()
    .filter((entry) => entry instanceof Directory && entry.name.endsWith('-Inbox'))
    .flatMap((inbox) => inbox.list())
    .forEach(deleteIfPresent);
}

/** Stored files are encrypted and addressed by id. Temporary files are addressed by URI. */
export function createFiles() {
  const storedDirectory = new Directory(Paths.document, 'files');
  const temporaryDirectory = new Directory(Paths.cache, 'plaintext');

  // A directory per file keeps `name` intact for the share sheet.
  function createTemporaryFile(name, bytes) {
    const file = new File(createDirectory(new Directory(temporaryDirectory, randomUUID())), name);
    file.write(bytes);
    return file;
  }

  function deleteTemporaryFile(file) {
    const hasOwnDirectory = file.uri.startsWith(temporaryDirectory.uri);
    deleteIfPresent(hasOwnDirectory ? file.parentDirectory : file);
  }

  return {
    async writeStoredFile(id, bytes) {
      // write() is not atomic, so the file gets its name only once it is complete.
      const partialFile = new File(createDirectory(storedDirectory), `${id}.partial`);
      partialFile.write(bytes);
      await partialFile.move(new File(storedDirectory, id));
    },
    readStoredFile: async (id) => new File(storedDirectory, id).bytes(),
    deleteStoredFile: async (id) => deleteIfPresent(new File(storedDirectory, id)),
    listStoredFileIds: async () =>
      createDirectory(storedDirectory)
        .list()
        .map((file) => file.name),

    writeTemporaryFile: async ({ name, bytes }) => createTemporaryFile(name, bytes).uri,
    async appendToTemporaryFile(uri, bytes) {
      // A handle throws on a full disk on both platforms, and completes a partial write.
      const handle = new File(uri).open(FileMode.Append);
      try {
        handle.writeBytes(bytes);
      } finally {
        handle.close();
      }
    },
    readTemporaryFile: async (uri) => new File(uri).bytes(),
    getTemporaryFileSize: async (uri) => new File(uri).size,
    deleteTemporaryFile: async (uri) => deleteTemporaryFile(new File(uri)),
    async clearTemporaryFiles() {
      deleteIfPresent(temporaryDirectory);
      for (const name of LIBRARY_CACHE_DIRECTORY_NAMES)
        deleteIfPresent(new Directory(Paths.cache, name));
      if (Platform.OS === 'ios') clearPickerInbox();
    },

    // Without a copy, Android returns the user's original. iOS always returns a copy, and a second
    // one would leave the first undeleted.
    documentPickerOptions: { copyToCacheDirectory: Platform.OS === 'android' },

    async createFormDataPart({ uri, name, mediaType }) {
      // On iOS, a request with a missing file never settles.
      if (!new File(uri).exists) throw new Error(`The upload file name=${name} does not exist`);
      return { uri, name, type: mediaType };
    },
  };
}
