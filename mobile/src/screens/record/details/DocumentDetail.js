import { useTranslation } from 'react-i18next';

import { EntryFrame } from './EntryFrame';
import { Center } from '../../../components/layout';
import { AttachmentThumbnail } from '../../../components/record/AttachmentThumbnail';
import { Touchable } from '../../../components/Touchable';
import { describeAlternatives } from '../../../domain/record/alternatives';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinLabels } from '../../../utils/joinLabels';
import { useAttachmentViewer } from '../useAttachmentViewer';

const PREVIEW_WIDTH = 240;

export function DocumentDetail({ entry }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { kind, attachments } = entry.value;
  const title = describeAlternatives(entry, (value) => value.title, t);
  const { availableAttachments, openAttachment } = useAttachmentViewer(attachments, title);
  const [firstAttachment] = availableAttachments;
  const overline = joinLabels(
    t(`record.sections.${kind}.one`),
    describeAlternatives(entry, ({ date }) => formatDate(date), t),
  );
  // A PDF has no thumbnail, and the row of a missing file says where it is.
  return (
    <EntryFrame entry={entry} headline={{ overline }}>
      {firstAttachment?.thumbnail && (
        <Touchable
          label={t('record.attachments.open')}
          onPress={() => openAttachment(firstAttachment)}
        >
          <Center padding="$screen" borderRadius="$card" backgroundColor="$surfaceMuted">
            <AttachmentThumbnail attachment={firstAttachment} width={PREVIEW_WIDTH} />
          </Center>
        </Touchable>
      )}
    </EntryFrame>
  );
}
