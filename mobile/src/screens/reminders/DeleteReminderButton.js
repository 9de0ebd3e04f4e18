import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { showToast } from '../../components/ToastHost';
import { useAction } from '../../hooks/useAction';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useReminderLabels } from '../../hooks/useReminders';
import { useServices } from '../../hooks/useServices';

export function DeleteReminderButton({ reminder, onDeleted }) {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const labels = useReminderLabels();
  const requestConfirmation = useConfirmation();
  const deletion = useAction(() => reminders.deleteReminder(reminder.id), {
    onSuccess() {
      showToast({ title: t('reminders.deletion.done') });
      onDeleted();
    },
  });

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('reminders.deletion.title'),
      message: t('reminders.deletion.message', {
        title: labels.describeReminder(reminder).title,
        name: labels.getPersonName(reminder.value.personId),
      }),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <IconButton
      icon={Trash2}
      label={t('reminders.deletion.action')}
      isBusy={deletion.isPending}
      onPress={confirmDeletion}
    />
  );
}
