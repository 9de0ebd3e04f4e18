import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ZoomableImage } from './ZoomableImage';
import { MEDIA_TYPES } from '../../constants/mediaTypes';
import { usePlaintextCopy } from '../../hooks/usePlaintextCopy';
import { useServices } from '../../hooks/useServices';
import { ErrorView } from '../ErrorView';
import { Column } from '../layout';
import { Skeleton, SkeletonBlock } from '../Skeleton';
import { Text } from '../Text';

// From iOS 26, a swipe anywhere goes back, which competes with panning a zoomed file.
export const VIEWER_SCREEN_OPTIONS = { animation: 'fade', fullScreenGestureEnabled: false };

function ViewerError({ error, onRetry }) {
  return (
    <ScrollView>
      <Column padding="$screen">
        <ErrorView error={error} onRetry={onRetry} />
      </Column>
    </ScrollView>
  );
}

function PdfPages({ uri, onLoad, onRetry }) {
  const { t } = useTranslation();
  const { PdfView } = useServices().adapters;
  const [pageCount, setPageCount] = useState(0);
  const [pageNumber, setPageNumber] = useState(1);
  const [error, setError] = useState(null);

  function handleLoad(loadedPageCount) {
    setPageCount(loadedPageCount);
    onLoad?.();
  }

  if (error) return <ViewerError error={error} onRetry={onRetry} />;
  return (
    <Column flex={1} backgroundColor="$surfaceMuted">
      <PdfView uri={uri} onLoad={handleLoad} onPageChange={setPageNumber} onError={setError} />
      {pageCount > 0 && (
        <Column
          position="absolute"
          bottom="$lg"
          alignSelf="center"
          paddingHorizontal="$md"
          paddingVertical="$xs"
          borderRadius="$round"
          backgroundColor="$text"
          pointerEvents="none"
        >
          <Text variant="captionStrong" color="$background">
            {t('media.pageOfCount', { pageNumber, pageCount })}
          </Text>
        </Column>
      )}
    </Column>
  );
}

/** Fills its parent with a zoomable photo or PDF. `onPdfLoad` is called once a PDF is shown. */
export function FileViewer({ file, label, onPdfLoad }) {
  const { uri, error, retry } = usePlaintextCopy(file);
  if (error) return <ViewerError error={error} onRetry={retry} />;
  if (!uri) {
    return (
      <Column flex={1} padding="$screen" overflow="hidden">
        <Skeleton>
          <SkeletonBlock height={460} />
        </Skeleton>
      </Column>
    );
  }
  if (file.mediaType === MEDIA_TYPES.pdf)
    return <PdfPages key={uri} uri={uri} onLoad={onPdfLoad} onRetry={retry} />;
  return <ZoomableImage key={uri} uri={uri} mediaType={file.mediaType} label={label} />;
}
