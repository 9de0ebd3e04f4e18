import Bell from 'lucide-react-native/icons/bell';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DaySection } from './DaySection';
import { DeliveryNotice } from './DeliveryNotice';
import { ExactAlarmRow } from './ExactAlarmRow';
import { NewReminderSheet } from './NewReminderSheet';
import { ReminderRow } from './ReminderRow';
import { WeekPicker } from './WeekPicker';
import { Button } from '../../components/Button';
import { CardListItem } from '../../components/Card';
import { EmptyView } from '../../components/EmptyView';
import { Headline } from '../../components/Headline';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/layout';
import { ListScreen } from '../../components/ListScreen';
import { RecordErrorView } from '../../components/record/RecordErrorView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { ListSkeleton } from '../../components/Skeleton';
import { useRecordStatus, useRecordStore } from '../../hooks/useRecord';
import { useReminders } from '../../hooks/useReminders';
import { useToday } from '../../hooks/useToday';
import { DoseSyncNotice } from '../sync/DoseSyncNotice';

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
  const hasLog = useRecordStore((state) => state.entries.doseLog.size > 0);
  const reminders = useReminders();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!isScheduleLoaded) return <PendingRemindersScreen />;

  // Today is stored as no date, so that the screen moves on at midnight.
  const date = route.params?.date ?? today;
  const selectDate = (nextDate) =>
    navigation.setParams({ date: nextDate === today ? undefined : nextDate });
  const hasReminders = reminders.length > 0;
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
      {hasReminders && <DeliveryNotice />}
      <DoseSyncNotice />
      <DaySection date={date} today={today} />
      {hasReminders && <Section title={t('reminders.all')} />}
    </>
  );

  return (
    <>
      <ListScreen
        header={<ScreenHeader actions={headerActions} />}
        listHeader={hasReminders || hasLog ? agenda : headline}
        data={reminders}
        renderItem={({ item, index }) => (
          <CardListItem isFirst={index === 0} isLast={index === reminders.length - 1}>
            <ReminderRow reminder={item} />
          </CardListItem>
        )}
        emptyView={
          <EmptyView
            icon={Bell}
            title={t('reminders.empty.title')}
            message={t('reminders.empty.message')}
            action={addAction}
          />
        }
        listFooter={hasReminders && <ExactAlarmRow />}
      />
      <NewReminderSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
