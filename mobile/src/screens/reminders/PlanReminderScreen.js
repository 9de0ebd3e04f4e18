import { useTranslation } from 'react-i18next';

import { ActiveSwitchCard } from './ActiveSwitchCard';
import { DeleteReminderButton } from './DeleteReminderButton';
import { OverlapNotice } from './OverlapNotice';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Headline } from '../../components/Headline';
import { UnavailableEntryScreen } from '../../components/record/UnavailableEntryScreen';
import { ReminderConflicts } from '../../components/reminders/ReminderConflicts';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { describeValidity } from '../../domain/record/plans';
import { listReminderOptions } from '../../domain/reminders/reminderOptions';
import { useAllEntries } from '../../hooks/record/useRecord';
import { useRecordNavigation } from '../../hooks/record/useRecordNavigation';
import { useReminderLabels } from '../../hooks/reminders/useReminders';
import { useReminderSwitch } from '../../hooks/reminders/useReminderSwitch';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';

/** The reminder of a plan item. Its times and validity can be changed only in the plan. */
export function PlanReminderScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const labels = useReminderLabels();
  const today = useToday();
  const { openEntry } = useRecordNavigation();
  const entries = useAllEntries();
  const reminder = entries.reminder.get(route.params.reminderId);
  const setActive = useReminderSwitch(reminder);
  const schedules = reminder ? listReminderOptions(entries, reminder) : [];
  const [schedule] = schedules;
  if (!schedule) return <UnavailableEntryScreen />;

  const plan = entries.plan.get(reminder.value.refId);
  const formatOptions = (format) => labels.formatAlternatives(schedules.map(format), '\n');
  const formatPeriod = ({ startDate, endDate }) =>
    describeValidity({ validFrom: startDate, validTo: endDate }, { t, formatDate, today });
  return (
    <Screen
      header={
        <ScreenHeader
          actions={<DeleteReminderButton reminder={reminder} onDeleted={navigation.goBack} />}
        />
      }
      footer={
        <Button
          variant="outline"
          label={t('reminders.plan.open')}
          onPress={() => openEntry(plan)}
        />
      }
    >
      <Headline
        overline={labels.getPersonName(schedule.personId)}
        title={labels.describeReminder(reminder).title}
        subtitle={t('reminders.plan.explanation')}
      />
      <ReminderConflicts reminderId={reminder.id} />
      <OverlapNotice reminder={reminder} />
      <CardList>
        <DetailRow label={t('reminders.fields.times')} value={formatOptions(labels.formatTimes)} />
        <DetailRow label={t('record.fields.dose')} value={formatOptions(({ dose }) => dose)} />
        <DetailRow label={t('reminders.plan.period')} value={formatOptions(formatPeriod)} />
      </CardList>
      <ActiveSwitchCard isActive={schedule.isActive} onChange={setActive} />
    </Screen>
  );
}
