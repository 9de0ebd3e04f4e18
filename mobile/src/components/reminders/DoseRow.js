import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import Minus from 'lucide-react-native/icons/minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AgendaRow } from './AgendaRow';
import { DoseSheet } from './DoseSheet';
import { needsConfirmation } from '../../domain/reminders/agenda';
import { isTakenOrSkipped } from '../../domain/reminders/doses';
import { useReminderLabels } from '../../hooks/reminders/useReminders';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useMutationWithErrorToast } from '../../hooks/useMutationWithErrorToast';
import { useServices } from '../../hooks/useServices';
import { toCalendarDate } from '../../utils/dates';
import { joinLabels } from '../../utils/joinLabels';
import { CheckMark } from '../CheckMark';
import { Center, Column, Row } from '../layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const DOSE_STATUS_COLORS = { due: '$accent', snoozed: '$warning', unrecorded: '$warning' };
const SKIPPED_CHECK_MARK_PROPS = { icon: Minus, color: '$textMuted' };

function useDoseActions(dose) {
  const { reminders } = useServices();
  const takeMutation = useMutationWithErrorToast(() => reminders.markDose(dose, 'taken'), {
    onSuccess() {
      notificationAsync(NotificationFeedbackType.Success);
    },
  });
  const skipMutation = useMutationWithErrorToast(() => reminders.markDose(dose, 'skipped'));
  const snoozeMutation = useMutationWithErrorToast((untilDate) =>
    reminders.snoozeDose(dose, untilDate),
  );
  const undoMutation = useMutationWithErrorToast(() => reminders.undoMark(dose));

  return {
    takeDose: takeMutation.mutate,
    skipDose: skipMutation.mutate,
    snoozeDose: snoozeMutation.mutate,
    undoMark: undoMutation.mutate,
  };
}

function DoseCaption({ dose, today }) {
  const labels = useReminderLabels();
  const personName = labels.getPersonName(dose.personId);
  if (isTakenOrSkipped(dose)) return joinLabels(personName, labels.formatDoseStatus(dose));
  if (dose.status === 'upcoming') return joinLabels(personName, dose.dose);

  const amount = dose.status === 'due' && dose.dose;
  const isCarriedOver = dose.status !== 'unrecorded' && dose.date < today;
  return (
    <>
      {`${joinLabels(personName, amount, isCarriedOver && labels.formatDay(dose.date))} · `}
      <Text variant="captionStrong" color={DOSE_STATUS_COLORS[dose.status]}>
        {labels.formatDoseStatus(dose)}
      </Text>
    </>
  );
}

function DoseCheckbox({ dose, onPress }) {
  const { t } = useTranslation();
  const labels = useReminderLabels();
  const label = t('reminders.dose.checkbox', {
    medicine: labels.getMedicineName(dose.medicineId),
    name: labels.getPersonName(dose.personId),
    time: dose.time,
  });
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={dose.status === 'taken'}
      onPress={onPress}
    >
      <Center width="$target" height={60} alignItems="flex-end">
        <CheckMark
          isChecked={isTakenOrSkipped(dose)}
          {...(dose.status === 'skipped' && SKIPPED_CHECK_MARK_PROPS)}
        />
      </Center>
    </Touchable>
  );
}

export function DoseRow({ dose }) {
  const labels = useReminderLabels();
  const now = useCurrentTime();
  const actions = useDoseActions(dose);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const today = toCalendarDate(now);
  const rowProps = {
    time: dose.time,
    title: labels.getMedicineName(dose.medicineId),
    subtitle: <DoseCaption dose={dose} today={today} />,
  };
  if (dose.date > today) return <AgendaRow {...rowProps} />;

  const openSheet = () => setIsSheetOpen(true);
  return (
    <Row>
      <Column flex={1}>
        <AgendaRow {...rowProps} trailing={null} onPress={openSheet} />
      </Column>
      <DoseCheckbox
        dose={dose}
        onPress={needsConfirmation(dose, now) ? openSheet : actions.takeDose}
      />
      {isSheetOpen && (
        <DoseSheet dose={dose} now={now} actions={actions} onClose={() => setIsSheetOpen(false)} />
      )}
    </Row>
  );
}
