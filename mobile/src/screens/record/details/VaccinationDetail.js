import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { EntryFrame } from './EntryFrame';
import { FieldCard } from './FieldCard';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/Card';
import { Row } from '../../../components/layout';
import { Section } from '../../../components/Section';
import { StatusChip } from '../../../components/StatusChip';
import { listPossibleLists } from '../../../domain/record/alternatives';
import { findSeries, listVaccineSeries } from '../../../domain/record/vaccinations';
import { useDueDateLists } from '../../../hooks/record/useDueDateLists';
import { useEntries, useSectionEntries } from '../../../hooks/record/useRecord';
import { useRecordNavigation } from '../../../hooks/record/useRecordNavigation';
import { useRecordViews } from '../../../hooks/record/useRecordViews';
import { DueChip } from '../DueChip';
import { EntryRow } from '../EntryRow';
import { MergeSeriesButton, SeparateSeriesButton } from '../vaccinations/SeriesActions';

/** The other doses of the series of `entry`, the newest first. */
function OtherDoses({ entry, seriesLists }) {
  const { t } = useTranslation();
  const doseIds = seriesLists
    .flatMap((seriesList) => findSeries(seriesList, entry.value.vaccine)?.doses ?? [])
    .map(({ id }) => id);
  const doses = useSectionEntries('vaccination', entry.value.personId).filter(
    ({ id }) => id !== entry.id && doseIds.includes(id),
  );
  if (doses.length === 0) return null;
  return (
    <Section title={t('record.series.otherDoses')}>
      <CardList>
        {doses.map((dose) => (
          <EntryRow key={dose.id} entry={dose} />
        ))}
      </CardList>
    </Section>
  );
}

export function VaccinationDetail({ entry }) {
  const { t } = useTranslation();
  const { VaccinationReminders } = useRecordViews();
  const { openNewEditor } = useRecordNavigation();
  const { personId, vaccine } = entry.value;
  const dueDates = useDueDateLists(personId).map((list) =>
    list.find(({ entryId }) => entryId === entry.id),
  );
  const vaccinations = useEntries('vaccination', personId);
  const seriesLists = listPossibleLists(vaccinations).map(listVaccineSeries);
  const isLatestDose = seriesLists.flat().some(({ latest }) => latest.id === entry.id);
  const hasLaterDose =
    !isLatestDose &&
    seriesLists.every((seriesList) => findSeries(seriesList, vaccine)?.dates[0] > entry.value.date);
  const nextDoseButton = (
    <Button
      icon={Plus}
      label={t('record.vaccination.addNextDose')}
      onPress={() => openNewEditor('vaccination', { personId, prefill: { vaccine } })}
    />
  );
  return (
    <EntryFrame entry={entry} footer={!hasLaterDose && nextDoseButton}>
      {dueDates.some(Boolean) && (
        <Row>
          <DueChip dueDates={dueDates} />
        </Row>
      )}
      {hasLaterDose && (
        <Row>
          <StatusChip tone="brand" icon={Check} label={t('record.vaccination.hasLaterDose')} />
        </Row>
      )}
      <FieldCard entry={entry} fieldNames={['dose', 'date', 'nextDue']} />
      {isLatestDose && <VaccinationReminders vaccination={{ id: entry.id, ...entry.value }} />}
      <OtherDoses entry={entry} seriesLists={seriesLists} />
      <MergeSeriesButton entry={entry} />
      <SeparateSeriesButton entry={entry} />
    </EntryFrame>
  );
}
