import { useTranslation } from 'react-i18next';

import { createReminderLabels } from '../../domain/record/createReminderLabels';
import { usePeople } from '../../hooks/record/useRecord';
import { useTextContext } from '../../hooks/record/useRecordViews';
import { ChoiceField } from '../form/ChoiceField';

export function PersonField() {
  const { t } = useTranslation();
  const labels = createReminderLabels(useTextContext());
  const options = usePeople().map(({ id }) => ({ value: id, label: labels.getPersonName(id) }));
  return <ChoiceField label={t('reminders.fields.person')} options={options} />;
}
