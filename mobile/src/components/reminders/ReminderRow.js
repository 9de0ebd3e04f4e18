import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AgendaRow } from './AgendaRow';
import { WarningLine } from './WarningLine';
import { canNotify } from '../../domain/record/medication';
import { isMedicineDisputed } from '../../domain/reminders/intakes';
import { useEntry } from '../../hooks/record/useRecord';
import { useReminderSwitch } from '../../hooks/record/useReminderSwitch';
import { useIsContradicted, useReminderLabels } from '../../hooks/reminders/useReminders';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useToday } from '../../hooks/useToday';
import { joinLabels } from '../../utils/joinLabels';
import { Column, Row } from '../layout';
import { Switch } from '../Switch';

function useReminderWarning({ id, value, isConflicted }) {
  const { t } = useTranslation();
  const medicine = useEntry('medicine', value.medicineId);
  const isContradicted = useIsContradicted(id);
  if (isConflicted || (medicine && isMedicineDisputed(medicine))) return t('record.conflict.title');
  return isContradicted && t('reminders.contradiction');
}

/** `reminder` is the entry of an appointment or a schedule. The switch only silences it. */
export function ReminderRow({ reminder }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  // Beside the switch, an avatar would leave the dosage a third of a narrow screen.
  const isCompact = useIsCompactLayout();
  const labels = useReminderLabels();
  const { isOn, setIsOn } = useReminderSwitch(reminder);
  const warning = useReminderWarning(reminder);
  const { id, kind, value } = reminder;
  const { title, summary } = labels.describeReminder(reminder);
  const caption = joinLabels(labels.getPersonName(value.personId), summary);
  const hasSwitch = kind === 'reminder' || canNotify(reminder, today);
  const openEditor = () =>
    kind === 'schedule'
      ? navigation.navigate('ScheduleEditor', { entryId: id })
      : navigation.navigate('AppointmentEditor', { reminderId: id });

  return (
    <Row gap="$sm">
      <Column flex={1}>
        <AgendaRow
          personId={isCompact ? undefined : value.personId}
          title={title}
          subtitle={
            <>
              {caption}
              <WarningLine text={warning} />
            </>
          }
          trailing={hasSwitch ? null : undefined}
          onPress={openEditor}
        />
      </Column>
      {hasSwitch && (
        <Switch label={t('reminders.switch', { title, caption })} isOn={isOn} onChange={setIsOn} />
      )}
    </Row>
  );
}
