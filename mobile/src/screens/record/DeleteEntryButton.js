import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { describeAlternatives } from '../../domain/record/alternatives';
import { describeDeletion } from '../../domain/record/describeDeletion';
import { KINDS } from '../../domain/record/kinds';
import { getSection } from '../../domain/record/sections';
import { useConfirmedDeletion } from '../../hooks/useConfirmedDeletion';
import { useServices } from '../../hooks/useServices';

export function DeleteEntryButton({ entry, onDeleted }) {
  const { t } = useTranslation();
  const { record, recordDrafts } = useServices();
  const section = getSection(entry);
  const name =
    describeAlternatives(entry, KINDS[entry.kind].getName, t) ||
    t(`record.sections.${section}.one`);
  const { confirmDeletion, isPending } = useConfirmedDeletion({
    deleteEntry: () => recordDrafts.deleteEntryWithDrafts(entry),
    successMessage: t('record.deletion.done', { name }),
    onDeleted,
  });
  const buildQuestion = () => ({
    title: t('record.deletion.question', { name }),
    message: describeDeletion(record.store.getState().entries, entry, t),
  });

  return (
    <Button
      variant="dangerLink"
      icon={Trash}
      label={t(`record.sections.${section}.delete`)}
      isBusy={isPending}
      onPress={() => confirmDeletion(buildQuestion())}
    />
  );
}
