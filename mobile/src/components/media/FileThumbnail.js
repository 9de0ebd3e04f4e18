import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import { Image, StyleSheet } from 'react-native';

import { MEDIA_TYPES } from '../../constants/mediaTypes';
import { usePlaintextCopy } from '../../hooks/usePlaintextCopy';
import { Icon } from '../Icon';
import { Center, Overlay } from '../layout';

export const PAGE_ASPECT_RATIO = 1.4;

function PhotoPreview({ file }) {
  const { uri } = usePlaintextCopy({ ...file, ...file.thumbnail });
  if (!uri) return null;
  return (
    <Overlay
      backgroundColor={file.mediaType === MEDIA_TYPES.jpeg ? '$surfaceMuted' : '$paperWhite'}
    >
      <Image
        source={{ uri }}
        resizeMode="contain"
        resizeMethod="resize"
        style={StyleSheet.absoluteFill}
      />
    </Overlay>
  );
}

/**
 * A decorative preview. It shows an icon for a photo that is loading or unavailable, and for a PDF,
 * whose preview would need a plaintext copy and a native viewer per tile.
 */
export function FileThumbnail({ file, width, height = width * PAGE_ASPECT_RATIO }) {
  const isPdf = file.mediaType === MEDIA_TYPES.pdf;
  return (
    <Center
      aria-hidden
      pointerEvents="none"
      width={width}
      height={height}
      overflow="hidden"
      borderRadius="$page"
      borderWidth={1}
      borderColor="$border"
      backgroundColor="$surfaceMuted"
    >
      <Icon icon={isPdf ? FileText : ImageIcon} color="$textMuted" />
      {!isPdf && <PhotoPreview file={file} />}
    </Center>
  );
}
