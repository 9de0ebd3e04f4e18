import Minus from 'lucide-react-native/icons/minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AgendaRow } from './AgendaRow';
import { DoseSheet } from './DoseSheet';
import { WarningLine } from './WarningLine';
import { isMarkable, isOpenDose, needsConfirmation } from '../../domain/reminders/doseItems';
import { getMarkWarning, isTakenOrSkipped } from '../../domain/reminders/marks';
import { useDoseActions } from '../../hooks/reminders/useDoseActions';
import { useMarkDevices, useUploadStatus } from '../../hooks/reminders/useDoseSync';
import { useIsContradicted, useReminderLabels } from '../../hooks/reminders/useReminders';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { joinLabels } from '../../utils/joinLabels';
import { CheckMark } from '../CheckMark';
import { Center, Column, Row } from '../layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const DOSE_STATUS_COLORS = { due: '$accent', snoozed: '$warning', unrecorded: '$warning' };
const SKIPPED_CHECK_MARK_PROPS = { icon: Minus, color: '$textMuted' };

/** "Emil · due since 08:00 · day 3 of 7". `isUnchecked` questions an open dose. */
function DoseSummary({ dose, listDate, isUnchecked, isSending }) {
  const { t } = useTranslation();
  const labels = useReminderLabels();
  const { getDeviceLabel } = useMarkDevices();
  const { status, courseDay } = dose;
  // The status of a due dose names its time.
  const prefix = joinLabels(
    labels.getPersonName(dose.personId),
    status !== 'due' && labels.formatDoseTime(dose, listDate),
  );
  if (getMarkWarning(dose)) {
    const formatMark = (mark) =>
      labels.formatMark(mark, { deviceLabel: getDeviceLabel(mark), listDate });
    return [prefix, ...dose.marks.map(formatMark)].join('\n');
  }

  // A slow upload shows after the tap, so it replaces the status rather than move the rows below.
  const statusText = isSending
    ? t('reminders.upload.sending')
    : labels.formatDoseStatus(dose, { listDate, isQuestioned: isUnchecked });
  const color = DOSE_STATUS_COLORS[status];
  return (
    <>
      {prefix}
      {statusText && ' · '}
      {color ? (
        <Text variant="captionStrong" color={color}>
          {statusText}
        </Text>
      ) : (
        statusText
      )}
      {courseDay && !isTakenOrSkipped(dose) && ` · ${t('medicines.dosage.courseDay', courseDay)}`}
    </>
  );
}

function DoseCaption({ dose, isContradicted, ...summaryProps }) {
  const { t } = useTranslation();
  const uploadStatus = useUploadStatus(dose.marks);
  const markWarning = getMarkWarning(dose);
  const isSending = uploadStatus === 'sending' && isTakenOrSkipped(dose) && !markWarning;
  return (
    <>
      <DoseSummary dose={dose} isSending={isSending} {...summaryProps} />
      <WarningLine text={markWarning && t(`reminders.marks.${markWarning}.title`)} />
      <WarningLine text={dose.isPossibleDuplicate && t('reminders.status.possibleDuplicate')} />
      <WarningLine text={dose.isTooSoon && t('careLog.exceeded.titles.interval')} />
      <WarningLine text={dose.isDisputed && t('record.conflict.title')} />
      <WarningLine text={isContradicted && t('reminders.contradiction')} />
      <WarningLine text={uploadStatus && !isSending && t('reminders.upload.unsent')} />
    </>
  );
}

function DoseCheckbox({ dose, listDate, onPress }) {
  const { t } = useTranslation();
  const labels = useReminderLabels();
  const label = t(`reminders.dose.${dose.date === listDate ? 'checkbox' : 'checkboxWithDay'}`, {
    medicine: labels.getDoseMedicineName(dose),
    name: labels.getPersonName(dose.personId),
    day: labels.formatDay(dose.date),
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

/** A dose in the list of `listDate`. One of another day, across midnight, names its day. */
export function DoseRow({ dose, listDate = dose.date, isUnchecked }) {
  const labels = useReminderLabels();
  const now = useCurrentTime();
  const actions = useDoseActions(dose);
  const isContradicted = useIsContradicted(dose.scheduleId) && isOpenDose(dose);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const rowProps = {
    personId: dose.personId,
    title: labels.getDoseTitle(dose),
    subtitle: (
      <DoseCaption
        dose={dose}
        listDate={listDate}
        isUnchecked={isUnchecked}
        isContradicted={isContradicted}
      />
    ),
  };
  const isPreview = !isMarkable(dose, now);
  if (isPreview && !dose.isDisputed && !isContradicted) return <AgendaRow {...rowProps} />;

  const openSheet = () => setIsSheetOpen(true);
  return (
    <Row>
      <Column flex={1}>
        <AgendaRow {...rowProps} trailing={isPreview ? undefined : null} onPress={openSheet} />
      </Column>
      {!isPreview && (
        <DoseCheckbox
          dose={dose}
          listDate={listDate}
          onPress={
            isContradicted || needsConfirmation(dose, now) ? openSheet : () => actions.takeDose()
          }
        />
      )}
      {isSheetOpen && (
        <DoseSheet dose={dose} now={now} actions={actions} onClose={() => setIsSheetOpen(false)} />
      )}
    </Row>
  );
}
