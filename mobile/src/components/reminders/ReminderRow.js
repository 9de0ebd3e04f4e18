import { useNavigation } from '@react-navigation/native';
import Split from 'lucide-react-native/icons/split';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { REMINDER_TYPES } from './reminderTypes';
import { WarningLine } from './WarningLine';
import { listConflictedEntries } from '../../domain/reminders/reminderOptions';
import { useAllEntries } from '../../hooks/record/useRecord';
import { useOverlappingSchedule, useReminderLabels } from '../../hooks/reminders/useReminders';
import { useReminderSwitch } from '../../hooks/reminders/useReminderSwitch';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { joinLabels } from '../../utils/joinLabels';
import { Column, Row } from '../layout';
import { ListRow } from '../ListRow';
import { Switch } from '../Switch';

function useReminderWarning(reminder) {
  const { t } = useTranslation();
  const overlappingSchedule = useOverlappingSchedule(reminder);
  const isDisputed = listConflictedEntries(useAllEntries(), reminder).length > 0;
  if (isDisputed) return { icon: Split, text: t('record.conflict.title') };
  return overlappingSchedule && { icon: TriangleAlert, text: t('reminders.overlap.caption') };
}

export function ReminderRow({ reminder }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();
  const labels = useReminderLabels();
  const setActive = useReminderSwitch(reminder);
  const warning = useReminderWarning(reminder);
  const { type, personId, isActive } = reminder.value;
  const { icon, tone, routeName } = REMINDER_TYPES[type];
  const { title, summary } = labels.describeReminder(reminder);
  const caption = joinLabels(labels.getPersonName(personId), summary);
  const subtitle = (
    <>
      {caption}
      <WarningLine text={warning?.text} />
    </>
  );

  return (
    <Row gap="$sm">
      <Column flex={1}>
        <ListRow
          icon={isCompact ? undefined : (warning?.icon ?? icon)}
          tone={warning ? 'warning' : tone}
          title={title}
          subtitle={subtitle}
          trailing={null}
          onPress={() => navigation.navigate(routeName, { reminderId: reminder.id })}
        />
      </Column>
      <Switch
        label={t('reminders.switch', { title, caption })}
        isOn={isActive}
        onChange={setActive}
      />
    </Row>
  );
}
