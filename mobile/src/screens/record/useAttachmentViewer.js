import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRecordStore } from '../../hooks/record/useRecord';

/** The viewer pages through those `attachments` whose files are on this phone. */
export function useAttachmentViewer(attachments, title) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const missingFileIds = useRecordStore((state) => state.missingFileIds);
  const availableAttachments = attachments.filter(({ id }) => !missingFileIds.has(id));

  function openAttachment(attachment) {
    navigation.navigate('Viewer', {
      files: availableAttachments,
      initialIndex: availableAttachments.indexOf(attachment),
      title,
      shareName: t('record.attachments.fileName'),
    });
  }

  return { availableAttachments, openAttachment };
}
