import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { getSection } from '../../domain/record/sections';
import { useEntryDeletion } from '../../hooks/record/useEntryDeletion';

export function DeleteEntryButton({ entry, onDeleted }) {
  const { t } = useTranslation();
  const { requestDeletion, isPending } = useEntryDeletion(entry, onDeleted);
  return (
    <Button
      variant="dangerLink"
      icon={Trash}
      label={t(`record.sections.${getSection(entry)}.delete`)}
      isBusy={isPending}
      onPress={requestDeletion}
    />
  );
}
