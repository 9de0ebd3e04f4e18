import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { ResumableZoom, fitContainer, useImageResolution } from 'react-native-zoom-toolkit';

import { useThemeColors } from '../../hooks/useThemeColors';

const MAX_SCALE = 8;

export function ZoomableImage({ uri, label }) {
  const colors = useThemeColors();
  const [containerSize, setContainerSize] = useState(null);
  const { resolution } = useImageResolution({ uri });
  return (
    <View style={styles.container} onLayout={(event) => setContainerSize(event.nativeEvent.layout)}>
      {containerSize && resolution && (
        <ResumableZoom maxScale={MAX_SCALE} extendGestures>
          {/* 'scale' keeps the full resolution on Android, which otherwise downsamples to the view. */}
          <Image
            aria-label={label}
            accessible
            source={{ uri }}
            resizeMethod="scale"
            style={[
              fitContainer(resolution.width / resolution.height, containerSize),
              { backgroundColor: colors.paperWhite },
            ]}
          />
        </ResumableZoom>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, overflow: 'hidden' } });
