import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/layout';
import { AttachmentThumbnail } from '../../components/record/AttachmentThumbnail';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecordStore } from '../../hooks/useRecord';

/** Thumbnails that open the viewer under `title`. `onRemove` gives each a remove button. */
export function AttachmentGrid({ attachments, title, tileWidth = 104, onRemove }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatByteCount } = useFormatters();
  const missingFileIds = useRecordStore((state) => state.missingFileIds);

  function openViewer(attachment) {
    const files = attachments.filter(({ id }) => !missingFileIds.has(id));
    navigation.navigate('Viewer', {
      files,
      initialIndex: files.indexOf(attachment),
      title,
      shareName: t('record.attachments.fileName'),
    });
  }

  function describeFile({ id, pageCount, byteCount }) {
    if (missingFileIds.has(id)) return t('record.attachments.onItsWay');
    return pageCount > 1 ? t('media.pageCount', { count: pageCount }) : formatByteCount(byteCount);
  }

  return (
    <Row flexWrap="wrap" alignItems="flex-start" gap="$md">
      {attachments.map((attachment, index) => {
        const name = attachment.name ?? t('record.attachments.photoNumber', { number: index + 1 });
        const isMissing = missingFileIds.has(attachment.id);
        const tile = (
          <>
            <AttachmentThumbnail attachment={attachment} width={tileWidth} />
            <Text variant="captionStrong" marginTop={6}>
              {name}
            </Text>
            <Text variant="caption">{describeFile(attachment)}</Text>
          </>
        );
        return (
          <Column key={attachment.id} width={tileWidth}>
            {isMissing ? (
              tile
            ) : (
              <Touchable onPress={() => openViewer(attachment)}>{tile}</Touchable>
            )}
            {onRemove && (
              <Column position="absolute" top={-6} right={-6}>
                <IconButton
                  variant="muted"
                  icon={X}
                  label={t('record.remove', { name })}
                  onPress={() => onRemove(attachment)}
                />
              </Column>
            )}
          </Column>
        );
      })}
    </Row>
  );
}
