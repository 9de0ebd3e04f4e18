import CloudDownload from 'lucide-react-native/icons/cloud-download';

import { useRecordStore } from '../../hooks/record/useRecord';
import { Icon } from '../Icon';
import { Center } from '../layout';
import { FileThumbnail, PAGE_ASPECT_RATIO } from '../media/FileThumbnail';

/** The preview of an entry's attachment, or an icon until its file is downloaded. */
export function AttachmentThumbnail({ attachment, width, height = width * PAGE_ASPECT_RATIO }) {
  const previewFile = attachment.thumbnail ?? attachment;
  const isMissing = useRecordStore((state) => state.missingFileIds.has(previewFile.id));
  if (!isMissing) return <FileThumbnail file={attachment} width={width} height={height} />;
  return (
    <Center width={width} height={height} borderRadius="$page" backgroundColor="$infoMuted">
      <Icon icon={CloudDownload} color="$info" />
    </Center>
  );
}
