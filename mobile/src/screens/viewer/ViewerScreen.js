import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/layout';
import { FileViewer } from '../../components/media/FileViewer';
import { ShareButton } from '../../components/media/ShareButton';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';

/** Shows `files` one at a time. `shareName` names a shared file and is never the user's text. */
export function ViewerScreen({ route }) {
  const { t } = useTranslation();
  const { files, initialIndex = 0, title, shareName } = route.params;
  const [index, setIndex] = useState(initialIndex);
  const file = files[index];
  const positionLabel = t('media.fileOfCount', { fileNumber: index + 1, fileCount: files.length });

  const pager = (
    <Row justifyContent="space-between">
      <IconButton
        variant="muted"
        icon={ChevronLeft}
        label={t('media.previous')}
        isDisabled={index === 0}
        onPress={() => setIndex(index - 1)}
      />
      <Text variant="captionStrong">{positionLabel}</Text>
      <IconButton
        variant="muted"
        icon={ChevronRight}
        label={t('media.next')}
        isDisabled={index === files.length - 1}
        onPress={() => setIndex(index + 1)}
      />
    </Row>
  );

  return (
    <ScreenFrame
      header={
        <ScreenHeader
          navigationType="close"
          title={file.name ?? title}
          actions={<ShareButton file={file} baseName={`${shareName}-${index + 1}`} />}
        />
      }
      footer={files.length > 1 && pager}
    >
      <FileViewer file={file} label={`${title}, ${positionLabel}`} />
    </ScreenFrame>
  );
}
