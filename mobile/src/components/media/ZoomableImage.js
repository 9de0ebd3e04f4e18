import { Zoomable } from '@likashefqet/react-native-image-zoom';
import { Image, StyleSheet } from 'react-native';

import { MEDIA_TYPES } from '../../constants/mediaTypes';
import { Column } from '../layout';

const MAX_SCALE = 8;

export function ZoomableImage({ uri, mediaType, label }) {
  // A PNG can have dark text on a transparent background.
  const backgroundColor = mediaType === MEDIA_TYPES.png ? '$paperWhite' : '$surfaceMuted';
  return (
    <Column flex={1} overflow="hidden" backgroundColor={backgroundColor}>
      <Zoomable maxScale={MAX_SCALE} isDoubleTapEnabled>
        {/* With any other resizeMethod, Android halves a JPEG until it fits 2,048 pixels. */}
        <Image
          accessible
          aria-label={label}
          source={{ uri }}
          resizeMode="contain"
          resizeMethod="none"
          style={styles.image}
        />
      </Zoomable>
    </Column>
  );
}

const styles = StyleSheet.create({
  // iOS decodes at the layout size, so the image is laid out at MAX_SCALE and scaled down to fit.
  image: {
    position: 'absolute',
    top: `${(1 - MAX_SCALE) * 50}%`,
    left: `${(1 - MAX_SCALE) * 50}%`,
    width: `${MAX_SCALE * 100}%`,
    height: `${MAX_SCALE * 100}%`,
    transform: [{ scale: 1 / MAX_SCALE }],
  },
});
