import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { useReminderLabels } from '../../hooks/reminders/useReminders';
import { useConfirmedDeletion } from '../../hooks/useConfirmedDeletion';
import { useServices } from '../../hooks/useServices';

export function DeleteReminderButton({ reminder, onDeleted }) {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const labels = useReminderLabels();
  const { confirmDeletion, isPending } = useConfirmedDeletion({
    deleteEntry: () => reminders.deleteReminder(reminder.id),
    successMessage: t('reminders.deletion.done'),
    onDeleted,
  });
  const buildConfirmation = () => ({
    title: t('reminders.deletion.title'),
    message: t('reminders.deletion.message', {
      title: labels.describeReminder(reminder).title,
      name: labels.getPersonName(reminder.value.personId),
    }),
  });

  return (
    <IconButton
      icon={Trash}
      label={t('reminders.deletion.action')}
      isBusy={isPending}
      onPress={() => confirmDeletion(buildConfirmation())}
    />
  );
}
