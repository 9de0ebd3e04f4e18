import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import Syringe from 'lucide-react-native/icons/syringe';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { WeekPicker } from './WeekPicker';
import { ActionSheet } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { CardList, CardListItem } from '../../components/Card';
import { EmptyView } from '../../components/EmptyView';
import { Headline } from '../../components/Headline';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { ListScreen } from '../../components/ListScreen';
import { RecordErrorView } from '../../components/record/RecordErrorView';
import { UnsupportedEntriesNotice } from '../../components/record/UnsupportedEntriesNotice';
import { AgendaCard } from '../../components/reminders/AgendaCard';
import { DeliveryNotice } from '../../components/reminders/DeliveryNotice';
import { PendingAgenda } from '../../components/reminders/PendingAgenda';
import { ReminderRow } from '../../components/reminders/ReminderRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollingChipGroup } from '../../components/ScrollingChipGroup';
import { Section } from '../../components/Section';
import { ListSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { listLogPartitions } from '../../domain/record/partitions';
import { countDoses } from '../../domain/reminders/agenda';
import { usePeople, useRecordStatus, useRecordStore } from '../../hooks/record/useRecord';
import { useAgenda } from '../../hooks/reminders/useAgenda';
import { useReminderLabels, useReminders } from '../../hooks/reminders/useReminders';
import { useExactAlarmSetting } from '../../hooks/useExactAlarmSetting';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';

const NEW_REMINDER_TYPES = [
  { type: 'medication', icon: Pill, tone: 'accent' },
  { type: 'vaccination', icon: Syringe, tone: 'brand' },
  { type: 'visit', icon: CalendarClock, tone: 'info' },
];
const ALL_PEOPLE = 'all';

function NewReminderSheet({ personId, isOpen, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openEditor = (type) =>
    type === 'medication'
      ? navigation.navigate('ScheduleEditor', { personId })
      : navigation.navigate('AppointmentEditor', { type, prefill: personId && { personId } });
  const actions = NEW_REMINDER_TYPES.map(({ type, icon, tone }) => ({
    icon,
    tone,
    title: t(`reminders.new.${type}.title`),
    subtitle: t(`reminders.new.${type}.subtitle`),
    onPress: () => openEditor(type),
  }));
  return (
    <ActionSheet isOpen={isOpen} title={t('reminders.add')} actions={actions} onClose={onClose} />
  );
}

function PersonFilter({ people, personId, onChange }) {
  const { t } = useTranslation();
  const labels = useReminderLabels();
  return (
    <ScrollingChipGroup
      label={t('reminders.filter.label')}
      options={[
        { value: ALL_PEOPLE, label: t('reminders.filter.all') },
        ...people.map(({ id }) => ({ value: id, label: labels.getPersonName(id) })),
      ]}
      value={personId ?? ALL_PEOPLE}
      onChange={(value) => onChange(value === ALL_PEOPLE ? undefined : value)}
    />
  );
}

function DoseProgress({ items, date }) {
  const { t } = useTranslation();
  const { doseCount, takenCount } = countDoses(items, date);
  if (doseCount === 0) return null;
  return <Text variant="caption">{t('reminders.agenda.progress', { takenCount, doseCount })}</Text>;
}

/** Today's doses, the log of an earlier day, or the preview of a later one. */
function DaySection({ date, today, personId }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const { items: familyItems, error, retryLoad } = useAgenda(date);
  const items = familyItems?.filter((item) => !personId || item.personId === personId);
  const title = date === today ? t('reminders.agenda.today') : formatShortDate(date);

  if (!items) {
    return (
      <Section title={title}>
        <PendingAgenda error={error} retryLoad={retryLoad} />
      </Section>
    );
  }
  return (
    <Section title={title} accessory={date <= today && <DoseProgress items={items} date={date} />}>
      <AgendaCard date={date} items={items} shouldSync>
        {items.length === 0 && (
          <Text color="$textMuted" paddingVertical="$screen">
            {t(date < today ? 'reminders.agenda.emptyLog' : 'reminders.agenda.empty')}
          </Text>
        )}
      </AgendaCard>
    </Section>
  );
}

/** Keeps Android's setting reachable after `DeliveryNotice` has stopped prompting for it. */
function ExactAlarmRow() {
  const { t } = useTranslation();
  const { isAvailable, isPending, openSetting } = useExactAlarmSetting();
  if (!isAvailable || isPending) return null;
  return (
    <CardList>
      <ListRow
        icon={AlarmClock}
        tone="info"
        title={t('reminders.exactAlarm.rowTitle')}
        subtitle={t('reminders.exactAlarm.rowSubtitle')}
        onPress={openSetting}
      />
    </CardList>
  );
}

function PendingRemindersScreen() {
  const { t } = useTranslation();
  const { error } = useRecordStatus();
  return (
    <Screen header={<ScreenHeader />}>
      <Headline title={t('reminders.title')} />
      {error ? <RecordErrorView /> : <ListSkeleton />}
    </Screen>
  );
}

export function RemindersScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { isScheduleLoaded } = useRecordStatus();
  const hasDoseLog = useRecordStore(
    ({ partitions }) => listLogPartitions(Object.keys(partitions)).length > 0,
  );
  const familyReminders = useReminders();
  const people = usePeople();
  const labels = useReminderLabels();
  const today = useToday();
  const { sync } = useServices();
  const isSyncEnabled = useStore(sync.store, (state) => state.isEnabled);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!isScheduleLoaded) return <PendingRemindersScreen />;

  // An undefined `date` parameter means today, so the selected date advances at midnight.
  const date = route.params?.date ?? today;
  const selectDate = (nextDate) =>
    navigation.setParams({ date: nextDate === today ? undefined : nextDate });
  // The filter ends when its person is deleted or merged.
  const personId = people.find(({ id }) => id === route.params?.personId)?.id;
  const reminders = familyReminders.filter(({ value }) => !personId || value.personId === personId);
  const hasReminders = familyReminders.length > 0;
  const addAction = { icon: Plus, label: t('reminders.add'), onPress: () => setIsSheetOpen(true) };
  const headline = <Headline title={t('reminders.title')} />;

  const headerActions = (
    <Row gap="$sm">
      {date !== today && (
        <Button
          variant="link"
          label={t('reminders.agenda.today')}
          onPress={() => selectDate(today)}
        />
      )}
      {hasReminders && <IconButton {...addAction} />}
    </Row>
  );
  const agenda = (
    <>
      <WeekPicker heading={headline} date={date} today={today} onChange={selectDate} />
      {people.length > 1 && (
        <PersonFilter
          people={people}
          personId={personId}
          onChange={(id) => navigation.setParams({ personId: id })}
        />
      )}
      {hasReminders && <DeliveryNotice />}
      <UnsupportedEntriesNotice />
      <DaySection date={date} today={today} personId={personId} />
      {reminders.length > 0 && <Section title={t('reminders.all')} />}
    </>
  );

  return (
    <>
      <ListScreen
        header={<ScreenHeader actions={headerActions} />}
        onRefresh={isSyncEnabled ? sync.syncNow : undefined}
        listHeader={
          hasReminders || hasDoseLog ? (
            agenda
          ) : (
            <>
              {headline}
              <UnsupportedEntriesNotice />
            </>
          )
        }
        data={reminders}
        renderItem={({ item, index }) => (
          <CardListItem isFirst={index === 0} isLast={index === reminders.length - 1}>
            <ReminderRow reminder={item} />
          </CardListItem>
        )}
        emptyView={
          <EmptyView
            icon={Bell}
            title={
              personId
                ? t('reminders.empty.personTitle', { name: labels.getPersonName(personId) })
                : t('reminders.empty.title')
            }
            message={t('reminders.empty.message')}
            action={addAction}
          />
        }
        listFooter={hasReminders && <ExactAlarmRow />}
      />
      <NewReminderSheet
        personId={personId}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
