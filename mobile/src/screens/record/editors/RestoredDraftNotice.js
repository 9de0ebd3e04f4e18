import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { useConfirmation } from '../../../hooks/useConfirmation';

export function RestoredDraftNotice({ onDiscard }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      title: t('record.draft.discardQuestion'),
      message: t('common.unsavedChanges.message'),
      confirmLabel: t('common.discard'),
    });
    if (isConfirmed) onDiscard();
  }

  return (
    <Notice
      tone="info"
      icon={RotateCcw}
      title={t('record.draft.restoredTitle')}
      message={t('record.draft.restoredMessage')}
      actions={[{ label: t('record.draft.discard'), onPress: confirmDiscard }]}
    />
  );
}
