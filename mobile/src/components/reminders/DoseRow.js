import Minus from 'lucide-react-native/icons/minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AgendaRow } from './AgendaRow';
import { DoseSheet } from './DoseSheet';
import { WarningLine } from './WarningLine';
import { needsConfirmation } from '../../domain/reminders/agenda';
import { getMarkWarning, isTakenOrSkipped } from '../../domain/reminders/doses';
import { useDoseActions } from '../../hooks/reminders/useDoseActions';
import { useUploadStatus } from '../../hooks/reminders/useDoseSync';
import { useReminderLabels } from '../../hooks/reminders/useReminders';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { toCalendarDate } from '../../utils/dates';
import { joinLabels } from '../../utils/joinLabels';
import { CheckMark } from '../CheckMark';
import { Center, Column, Row } from '../layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const DOSE_STATUS_COLORS = { due: '$accent', snoozed: '$warning', unrecorded: '$warning' };
const SKIPPED_CHECK_MARK_PROPS = { icon: Minus, color: '$textMuted' };

/** `isUnchecked` questions an open dose, because another phone may have marked it. */
function OpenDoseCaption({ dose, today, isUnchecked }) {
  const { t } = useTranslation();
  const labels = useReminderLabels();
  const personName = labels.getPersonName(dose.personId);
  const amount = labels.formatDoseAmount(dose);
  if (dose.status === 'upcoming') return joinLabels(personName, amount);

  const hasAmount = dose.status === 'due' || dose.isDisputed;
  const day = dose.status !== 'unrecorded' && dose.date < today && labels.formatDay(dose.date);
  const isQuestioned = isUnchecked && dose.status !== 'snoozed' && !dose.isPossibleDuplicate;
  return (
    <>
      {`${joinLabels(personName, hasAmount && amount, day)} · `}
      <Text variant="captionStrong" color={DOSE_STATUS_COLORS[dose.status]}>
        {isQuestioned ? t(`reminders.check.${dose.status}`) : labels.formatDoseStatus(dose)}
      </Text>
    </>
  );
}

function MarkedDoseCaption({ dose, isSending }) {
  const { t } = useTranslation();
  const labels = useReminderLabels();
  const personName = labels.getPersonName(dose.personId);
  if (getMarkWarning(dose)) {
    return [personName, ...dose.marks.map(labels.formatMark)].join('\n');
  }
  // A slow upload shows after the tap, so it replaces the status rather than move the rows below.
  const status = isSending ? t('reminders.upload.sending') : labels.formatDoseStatus(dose);
  return joinLabels(personName, status);
}

function DoseCaption({ dose, today, isUnchecked }) {
  const { t } = useTranslation();
  const uploadStatus = useUploadStatus(dose.marks);
  const markWarning = getMarkWarning(dose);
  const hasPlainMark = isTakenOrSkipped(dose) && !markWarning;
  const isSending = uploadStatus === 'sending' && hasPlainMark;
  return (
    <>
      {isTakenOrSkipped(dose) ? (
        <MarkedDoseCaption dose={dose} isSending={isSending} />
      ) : (
        <OpenDoseCaption dose={dose} today={today} isUnchecked={isUnchecked} />
      )}
      <WarningLine text={markWarning && t(`reminders.marks.${markWarning}.title`)} />
      <WarningLine text={dose.isDisputed && t('record.conflict.title')} />
      <WarningLine text={uploadStatus && !isSending && t('reminders.upload.unsent')} />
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

export function DoseRow({ dose, isUnchecked }) {
  const labels = useReminderLabels();
  const now = useCurrentTime();
  const actions = useDoseActions(dose);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const today = toCalendarDate(now);
  const rowProps = {
    time: dose.time,
    title: labels.getMedicineName(dose.medicineId),
    subtitle: <DoseCaption dose={dose} today={today} isUnchecked={isUnchecked} />,
  };
  const isPreview = dose.date > today;
  if (isPreview && !dose.isDisputed) return <AgendaRow {...rowProps} />;

  const openSheet = () => setIsSheetOpen(true);
  return (
    <Row>
      <Column flex={1}>
        <AgendaRow {...rowProps} trailing={isPreview ? undefined : null} onPress={openSheet} />
      </Column>
      {!isPreview && (
        <DoseCheckbox
          dose={dose}
          onPress={needsConfirmation(dose, now) ? openSheet : () => actions.takeDose()}
        />
      )}
      {isSheetOpen && (
        <DoseSheet dose={dose} now={now} actions={actions} onClose={() => setIsSheetOpen(false)} />
      )}
    </Row>
  );
}
