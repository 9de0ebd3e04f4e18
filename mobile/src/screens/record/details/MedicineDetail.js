import { useNavigation } from '@react-navigation/native';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { EntryFrame } from './EntryFrame';
import { FieldCard } from './FieldCard';
import { ScheduleCard } from './ScheduleCard';
import { StopOrResumeButton } from './StopOrResumeButton';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/Card';
import { Headline } from '../../../components/Headline';
import { IconTile } from '../../../components/IconTile';
import { Column, Row } from '../../../components/layout';
import { ListRow } from '../../../components/ListRow';
import { ContradictionNotices } from '../../../components/record/ContradictionNotices';
import { getMedicineAppearance } from '../../../components/record/medicineAppearance';
import { UnsupportedScheduleNotice } from '../../../components/record/UnsupportedScheduleNotice';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { describeMedicine } from '../../../domain/record/alternatives';
import { describeLastTaken, findLastTakenDate } from '../../../domain/record/lastIntake';
import { getMedication, listLastSchedules, willNotify } from '../../../domain/record/medication';
import { useRecordViews, useTextContext } from '../../../hooks/record/useRecordViews';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { EntryRow } from '../EntryRow';

// A longer name would wrap beside the icon at the title size.
const MAX_TITLE_LENGTH = 15;

function MedicineHeading({ medicine }) {
  const { name, details } = describeMedicine(medicine, useTranslation().t);
  const isCompact = useIsCompactLayout();
  const isLong = isCompact || name.length > MAX_TITLE_LENGTH;
  return (
    <Row gap="$lg" marginBottom="$xs">
      <IconTile {...getMedicineAppearance(medicine.value)} size={isCompact ? 48 : 60} />
      <Column flex={1} gap={2}>
        <Headline inset={isCompact ? 64 : 76} title={name} variant={isLong ? 'heading' : 'title'} />
        {details ? <Text variant="caption">{details}</Text> : null}
      </Column>
    </Row>
  );
}

/** Offers a dosage, and says if the user has stopped the medicine. */
function NoDosageCard({ medicine, isStopped, onAdd }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <CardList>
      {isStopped && (
        <ListRow
          icon={CirclePause}
          tone="neutral"
          title={t('medicines.dosage.stoppedOn', { date: formatDate(medicine.value.stoppedOn) })}
        />
      )}
      <ListRow
        icon={BellPlus}
        title={t('medicines.add')}
        subtitle={t('medicines.addHint')}
        onPress={onAdd}
      />
    </CardList>
  );
}

export function MedicineDetail({ entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { DeliveryNotice, LogDoseButton, MedicineHistory, StockCard } = useRecordViews();
  const context = useTextContext();
  const { entries, today } = context;
  const takenDate = findLastTakenDate(entries, entry.id, today);
  const medication = getMedication(entries, entry, today);
  const { runningSchedules, pastSchedules, hasUnsupportedSchedule, isCurrent } = medication;
  const isNotifying = runningSchedules.some((schedule) => willNotify(schedule, today));
  const plans = [
    ...new Set(runningSchedules.map(({ value }) => entries.plan.get(value.planId))),
  ].filter(Boolean);
  // Without a running dosage, the last ones say how the medicine ended.
  const shownSchedules =
    runningSchedules.length > 0 ? runningSchedules : listLastSchedules(pastSchedules, today);
  const earlierSchedules = pastSchedules.filter((schedule) => !shownSchedules.includes(schedule));
  const addSchedule = () =>
    navigation.navigate('ScheduleEditor', { medicineId: entry.id, isAdditional: true });

  return (
    <EntryFrame
      entry={entry}
      heading={<MedicineHeading medicine={entry} />}
      footer={<LogDoseButton medicine={entry} />}
    >
      <ContradictionNotices medicineIds={[entry.id]} />
      {hasUnsupportedSchedule && <UnsupportedScheduleNotice />}
      {isNotifying && <DeliveryNotice />}
      {shownSchedules.map((schedule, index) => (
        <ScheduleCard
          key={schedule.id}
          schedule={schedule}
          note={index === 0 && takenDate && describeLastTaken(takenDate, context)}
        />
      ))}
      {runningSchedules.length === 0 && !hasUnsupportedSchedule && (
        <NoDosageCard
          medicine={entry}
          isStopped={!isCurrent && pastSchedules.length === 0}
          onAdd={addSchedule}
        />
      )}
      <FieldCard entry={entry} fieldNames={['notes']} />
      <StockCard medicine={entry} isOffered={isCurrent} />
      <MedicineHistory medicine={entry} />
      {plans.length > 0 && (
        <Section title={t('record.sections.plan.title')}>
          <CardList>
            {plans.map((plan) => (
              <EntryRow key={plan.id} entry={plan} />
            ))}
          </CardList>
        </Section>
      )}
      {earlierSchedules.length > 0 && (
        <Section title={t('medicines.earlier')}>
          {earlierSchedules.map((schedule) => (
            <ScheduleCard key={schedule.id} schedule={schedule} />
          ))}
        </Section>
      )}
      <Column>
        {runningSchedules.length > 0 && (
          <Button
            variant="link"
            icon={Plus}
            label={t('medicines.addAnother')}
            onPress={addSchedule}
          />
        )}
        {!hasUnsupportedSchedule && <StopOrResumeButton medicine={entry} medication={medication} />}
      </Column>
    </EntryFrame>
  );
}
