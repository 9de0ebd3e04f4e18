import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { showToast } from '../../components/ToastHost';
import { useAction } from '../../hooks/useAction';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useServices } from '../../hooks/useServices';
import { describeDeletion } from '../../utils/record/describeDeletion';
import { getEntryName, getSection } from '../../utils/record/sections';

export function DeleteEntryButton({ entry, onDeleted }) {
  const { t } = useTranslation();
  const { record, recordDrafts } = useServices();
  const requestConfirmation = useConfirmation();
  const section = getSection(entry);
  const name = getEntryName(entry) ?? t(`record.sections.${section}.one`);
  const deletion = useAction(recordDrafts.deleteEntryWithDrafts, {
    onSuccess() {
      showToast({ title: t('record.deletion.done', { name }) });
      onDeleted();
    },
  });

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('record.deletion.question', { name }),
      message: describeDeletion(record.store.getState().entries, entry, t),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) deletion.mutate(entry);
  }

  return (
    <Button
      variant="dangerLink"
      icon={Trash}
      label={t(`record.sections.${section}.delete`)}
      isBusy={deletion.isPending}
      onPress={confirmDeletion}
    />
  );
}
