import FileClock from 'lucide-react-native/icons/file-clock';
import FileX from 'lucide-react-native/icons/file-x';

import { useRecordStore } from '../../hooks/record/useRecord';
import { Icon } from '../Icon';
import { Center } from '../layout';
import { FileThumbnail, PAGE_ASPECT_RATIO } from '../media/FileThumbnail';

/** The preview of an entry's attachment, or an icon while this phone has no intact copy of it. */
export function AttachmentThumbnail({ attachment, width, height = width * PAGE_ASPECT_RATIO }) {
  const hasThumbnail = useRecordStore(
    ({ missingFileIds }) =>
      Boolean(attachment.thumbnail) && !missingFileIds.has(attachment.thumbnail.id),
  );
  const isMissing = useRecordStore((state) => state.missingFileIds.has(attachment.id));
  const isDamaged = useRecordStore((state) => state.damagedFileIds.has(attachment.id));
  if (hasThumbnail || !isMissing) {
    const file = hasThumbnail ? attachment : { ...attachment, thumbnail: null };
    return <FileThumbnail file={file} width={width} height={height} />;
  }
  return (
    <Center
      width={width}
      height={height}
      borderRadius="$page"
      backgroundColor={isDamaged ? '$warningMuted' : '$infoMuted'}
    >
      <Icon icon={isDamaged ? FileX : FileClock} color={isDamaged ? '$warning' : '$info'} />
    </Center>
  );
}
