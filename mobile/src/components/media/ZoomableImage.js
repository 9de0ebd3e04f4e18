import { ImageZoom } from '@likashefqet/react-native-image-zoom';

import { MEDIA_TYPES } from '../../constants/mediaTypes';
import { Column } from '../layout';

const MAX_SCALE = 8;

export function ZoomableImage({ uri, mediaType, label }) {
  // A PNG can have dark text on a transparent background.
  const backgroundColor = mediaType === MEDIA_TYPES.png ? '$paperWhite' : '$surfaceMuted';
  return (
    <Column flex={1} overflow="hidden" backgroundColor={backgroundColor}>
      {/* 'scale' keeps the full resolution on Android, which otherwise downsamples to the view. */}
      <ImageZoom
        accessible
        aria-label={label}
        uri={uri}
        resizeMethod="scale"
        maxScale={MAX_SCALE}
        isDoubleTapEnabled
      />
    </Column>
  );
}
