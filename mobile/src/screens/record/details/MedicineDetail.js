import { useTranslation } from 'react-i18next';

import { EntryFrame } from './EntryFrame';
import { FieldCard } from './FieldCard';
import { CardList } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { listPossibleValues } from '../../../domain/record/alternatives';
import { getPlanStatus } from '../../../domain/record/plans';
import { useSectionEntries } from '../../../hooks/record/useRecord';
import { useRecordViews } from '../../../hooks/record/useRecordViews';
import { useToday } from '../../../hooks/useToday';
import { EntryRow } from '../EntryRow';

export function MedicineDetail({ entry }) {
  const { t } = useTranslation();
  const { MedicineReminders } = useRecordViews();
  const today = useToday();
  const { personId } = entry.value;
  const plans = useSectionEntries('plan', personId).filter((plan) =>
    listPossibleValues(plan).some(
      (value) =>
        getPlanStatus(value, today) !== 'ended' &&
        value.items.some((item) => item.medicineId === entry.id),
    ),
  );
  return (
    <EntryFrame entry={entry}>
      <FieldCard entry={entry} fieldNames={['strength', 'form', 'notes']} />
      <MedicineReminders medicineId={entry.id} personId={personId} />
      {plans.length > 0 && (
        <Section title={t('record.sections.plan.title')}>
          <CardList>
            {plans.map((plan) => (
              <EntryRow key={plan.id} entry={plan} />
            ))}
          </CardList>
        </Section>
      )}
    </EntryFrame>
  );
}
