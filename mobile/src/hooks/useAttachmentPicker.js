import { getDocumentAsync } from 'expo-document-picker';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useServices } from './useServices';
import { MEDIA_TYPES } from '../constants/mediaTypes';

/**
 * Imports photos and PDFs as attachments and awaits `onAttachment` for each. A file that cannot be
 * imported, or for which `onAttachment` throws, appears in `failures`; the others are kept.
 *
 * `purpose` is a fixed name of the calling feature. `photoProfile` is one of `PHOTO_PROFILES`.
 */
export function useAttachmentPicker({ purpose, photoProfile, photoLimit = 20, onAttachment }) {
  const { adapters, attachmentImporter, flags } = useServices();
  const [failures, setFailures] = useState([]);
  const [isBusy, setIsBusy] = useState(false);
  // Overlapping captures or pickers throw, and a second tap can arrive before the next render.
  const isRunning = useRef(false);
  const libraryFlagName = `photoLibraryOpen.${purpose}`;

  const importPhoto = ({ uri, mimeType }) =>
    attachmentImporter.importPhoto({ uri, mediaType: mimeType }, photoProfile);

  /** Resolves to true if the user chose files and all of them were attached. */
  async function attachAssets(pickAssets, importAsset) {
    if (isRunning.current) return false;
    isRunning.current = true;
    setIsBusy(true);
    setFailures([]);
    const newFailures = [];
    const pickerResult = await pickAssets().catch((error) => {
      newFailures.push({ error });
    });
    const assets = pickerResult?.assets ?? [];
    for (const asset of assets) {
      try {
        await onAttachment(await importAsset(asset));
      } catch (error) {
        newFailures.push({ name: asset.name ?? asset.fileName, error });
      }
    }
    isRunning.current = false;
    setIsBusy(false);
    setFailures(newFailures);
    return assets.length > 0 && newFailures.length === 0;
  }

  async function openPhotoLibrary() {
    await flags.setFlag(libraryFlagName, true);
    try {
      return await launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: photoLimit,
      });
    } finally {
      await flags.setFlag(libraryFlagName, false);
    }
  }

  const openDocumentPicker = () =>
    getDocumentAsync({
      ...adapters.files.documentPickerOptions,
      type: MEDIA_TYPES.pdf,
      multiple: true,
    });

  // Android can destroy the app while the photo library is open and deliver the choice afterwards.
  const recoverPendingPhotos = useEffectEvent(async () => {
    if (!flags.store.getState()[libraryFlagName]) return;
    await flags.setFlag(libraryFlagName, false);
    await attachAssets(getPendingResultAsync, importPhoto);
  });
  useEffect(() => {
    recoverPendingPhotos();
  }, []);

  return {
    isBusy,
    failures,
    pickPhotos: () => attachAssets(openPhotoLibrary, importPhoto),
    pickPdfs: () => attachAssets(openDocumentPicker, attachmentImporter.importPdf),
    takePhoto: (camera) =>
      attachAssets(
        async () => ({ assets: [await camera.takePictureAsync({ quality: 0.9 })] }),
        importPhoto,
      ),
  };
}
