import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { EntryFrame } from './EntryFrame';
import { FieldCard } from './FieldCard';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/layout';
import { StatusChip } from '../../../components/StatusChip';
import { listVaccineSeries } from '../../../domain/record/vaccinations';
import { useDueDates } from '../../../hooks/record/useDueDates';
import { useEntries } from '../../../hooks/record/useRecord';
import { useRecordNavigation } from '../../../hooks/record/useRecordNavigation';
import { useRecordViews } from '../../../hooks/record/useRecordViews';
import { DueChip } from '../DueChip';

export function VaccinationDetail({ entry }) {
  const { t } = useTranslation();
  const { VaccinationReminders } = useRecordViews();
  const { openNewEditor } = useRecordNavigation();
  const { personId, vaccine } = entry.value;
  const dueDate = useDueDates(personId).find(({ entryId }) => entryId === entry.id);
  const vaccinations = useEntries('vaccination', personId);
  const isLatestDose = listVaccineSeries(vaccinations).some(({ latest }) => latest === entry);
  const nextDoseButton = (
    <Button
      icon={Plus}
      label={t('record.vaccination.addNextDose')}
      onPress={() => openNewEditor('vaccination', { personId, prefill: { vaccine } })}
    />
  );
  return (
    <EntryFrame entry={entry} footer={isLatestDose && nextDoseButton}>
      {dueDate && (
        <Row>
          <DueChip dueDate={dueDate} />
        </Row>
      )}
      {!isLatestDose && (
        <Row>
          <StatusChip tone="brand" icon={Check} label={t('record.vaccination.hasLaterDose')} />
        </Row>
      )}
      <FieldCard entry={entry} fieldNames={['dose', 'date', 'nextDue']} />
      {isLatestDose && <VaccinationReminders vaccination={{ id: entry.id, ...entry.value }} />}
    </EntryFrame>
  );
}
