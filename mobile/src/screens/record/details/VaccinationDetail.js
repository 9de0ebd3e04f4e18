import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { EntryFrame } from './EntryFrame';
import { FieldCard } from './FieldCard';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/layout';
import { StatusChip } from '../../../components/StatusChip';
import { listPossibleLists } from '../../../domain/record/alternatives';
import { listVaccineSeries } from '../../../domain/record/vaccinations';
import { useDueDateLists } from '../../../hooks/record/useDueDateLists';
import { useEntries } from '../../../hooks/record/useRecord';
import { useRecordNavigation } from '../../../hooks/record/useRecordNavigation';
import { useRecordViews } from '../../../hooks/record/useRecordViews';
import { DueChip } from '../DueChip';

export function VaccinationDetail({ entry }) {
  const { t } = useTranslation();
  const { VaccinationReminders } = useRecordViews();
  const { openNewEditor } = useRecordNavigation();
  const { personId, vaccine } = entry.value;
  const dueDates = useDueDateLists(personId).map((list) =>
    list.find(({ entryId }) => entryId === entry.id),
  );
  const vaccinations = useEntries('vaccination', personId);
  const isLatestDose = listPossibleLists(vaccinations)
    .flatMap(listVaccineSeries)
    .some(({ latest }) => latest.id === entry.id);
  const nextDoseButton = (
    <Button
      icon={Plus}
      label={t('record.vaccination.addNextDose')}
      onPress={() => openNewEditor('vaccination', { personId, prefill: { vaccine } })}
    />
  );
  return (
    <EntryFrame entry={entry} footer={isLatestDose && nextDoseButton}>
      {dueDates.some(Boolean) && (
        <Row>
          <DueChip dueDates={dueDates} />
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
