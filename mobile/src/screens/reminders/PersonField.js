import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../components/form/ChoiceField';
import { usePeople } from '../../hooks/record/useRecord';
import { useReminderLabels } from '../../hooks/reminders/useReminders';

export function PersonField() {
  const { t } = useTranslation();
  const labels = useReminderLabels();
  const options = usePeople().map(({ id }) => ({ value: id, label: labels.getPersonName(id) }));
  return <ChoiceField label={t('reminders.fields.person')} options={options} />;
}
