import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { useAttachmentViewer } from './useAttachmentViewer';
import { CardList } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { AttachmentThumbnail } from '../../components/record/AttachmentThumbnail';
import { MEDIA_TYPES } from '../../constants/mediaTypes';
import { useRecordViews } from '../../hooks/record/useRecordViews';
import { useFormatters } from '../../hooks/useFormatters';
import { joinLabels } from '../../utils/joinLabels';

/** Rows that open the viewer under `title`. `onRemove` gives each a remove button. */
export function AttachmentList({ attachments, title, onRemove }) {
  const { t } = useTranslation();
  const { formatByteCount } = useFormatters();
  const { MissingFileRow } = useRecordViews();
  const { availableAttachments, openAttachment } = useAttachmentViewer(attachments, title);

  const describeFile = ({ mediaType, pageCount, byteCount }) =>
    joinLabels(
      mediaType === MEDIA_TYPES.pdf && t('media.pageCount', { count: pageCount }),
      formatByteCount(byteCount),
    );

  return (
    <CardList>
      {attachments.map((attachment, index) => {
        const name = attachment.name ?? t('record.attachments.photoNumber', { number: index + 1 });
        const thumbnail = <AttachmentThumbnail attachment={attachment} width={40} />;
        return (
          <Row key={attachment.id}>
            <Column flex={1}>
              {availableAttachments.includes(attachment) ? (
                <ListRow
                  isClamped
                  leading={thumbnail}
                  title={name}
                  subtitle={describeFile(attachment)}
                  trailing={onRemove ? null : undefined}
                  onPress={() => openAttachment(attachment)}
                />
              ) : (
                <MissingFileRow attachmentId={attachment.id} leading={thumbnail} title={name} />
              )}
            </Column>
            {onRemove && (
              <IconButton
                icon={X}
                label={t('record.remove', { name })}
                onPress={() => onRemove(attachment)}
              />
            )}
          </Row>
        );
      })}
    </CardList>
  );
}
