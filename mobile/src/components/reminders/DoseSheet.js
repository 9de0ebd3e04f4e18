import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import History from 'lucide-react-native/icons/history';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { DoseMarks, hasSeveralMarks } from './DoseMarks';
import { findLastTakenDate } from '../../domain/record/lastIntake';
import { isEarlyDose, isMarkable, listSnoozeDates } from '../../domain/reminders/doseItems';
import { isMedicineDisputed } from '../../domain/reminders/intakes';
import { isTakenOrSkipped } from '../../domain/reminders/marks';
import { useAllEntries, useEntry } from '../../hooks/record/useRecord';
import { useReminderLabels } from '../../hooks/reminders/useReminders';
import { useFormatters } from '../../hooks/useFormatters';
import { toCalendarDate } from '../../utils/dates';
import { joinLabels } from '../../utils/joinLabels';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { Row } from '../layout';
import { Notice } from '../Notice';
import { ConflictNotice } from '../record/ConflictNotice';
import { ContradictionNotices } from '../record/ContradictionNotices';
import { Section } from '../Section';
import { Text } from '../Text';

function LastDoseNotice({ dose, now }) {
  const { t } = useTranslation();
  const labels = useReminderLabels();
  const { formatTime } = useFormatters();
  const lastDate = findLastTakenDate(useAllEntries(), dose.medicineId, toCalendarDate(now));
  const message =
    lastDate &&
    t('reminders.dose.lastTaken', {
      day: labels.formatDay(toCalendarDate(lastDate)),
      time: formatTime(lastDate),
    });
  if (dose.isTooSoon) {
    const title = t('careLog.exceeded.titles.interval');
    return <Notice tone="warning" icon={History} title={title} message={message} />;
  }
  if (isEarlyDose(dose, now)) {
    const title = t('reminders.dose.notDue', { time: dose.time });
    return <Notice tone="warning" icon={Clock} title={title} message={message} />;
  }
  if (dose.isPossibleDuplicate) {
    const title = t('reminders.dose.alreadyTaken');
    return <Notice tone="warning" icon={History} title={title} message={message} />;
  }
  return message ? <Notice tone="neutral" icon={History} message={message} /> : null;
}

function SnoozeOptions({ dose, now, onSelect }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const dates = listSnoozeDates(dose, now);
  if (dates.length === 0) return null;
  return (
    <Section title={t('reminders.dose.snooze')} variant="overline">
      <Row flexWrap="wrap" columnGap="$sm">
        {dates.map((date, index) => (
          <Chip
            key={index}
            text={formatTime(date)}
            label={`${t('reminders.dose.snooze')} ${formatTime(date)}`}
            onPress={() => onSelect(date)}
          />
        ))}
      </Row>
    </Section>
  );
}

/** A disputed dose has one button for each option, so that the user states what was taken. */
function TakeButtons({ dose: { options }, onTake }) {
  const { t } = useTranslation();
  const labels = useReminderLabels();
  if (options.length < 2) {
    return <Button icon={Check} label={t('reminders.dose.take')} onPress={() => onTake()} />;
  }
  return options
    .filter(Boolean)
    .map((option, index) => (
      <Button
        key={index}
        variant="outline"
        icon={Check}
        label={t('reminders.dispute.take', { option: labels.formatDoseOption(option, options) })}
        onPress={() => onTake(option)}
      />
    ));
}

function DoseActions({ dose, now, actions }) {
  const { t } = useTranslation();
  const { status, mark } = dose;
  const canSkip = !isTakenOrSkipped(dose);
  const canSnooze = canSkip && status !== 'unrecorded' && dose.isNotifying;
  const hasCurrentMark = status === mark?.status;
  return (
    <>
      {hasCurrentMark ? (
        <DoseMarks dose={dose} onRemove={actions.undoMark} />
      ) : (
        <LastDoseNotice dose={dose} now={now} />
      )}
      {status !== 'taken' && <TakeButtons dose={dose} onTake={actions.takeDose} />}
      {canSkip && (
        <Button variant="outline" label={t('reminders.dose.skip')} onPress={actions.skipDose} />
      )}
      {status === 'taken' && !hasSeveralMarks(dose) && (
        <Button
          variant="outline"
          icon={Pencil}
          label={t('reminders.dose.correct')}
          onPress={() => actions.correctMark(mark)}
        />
      )}
      {hasCurrentMark && !hasSeveralMarks(dose) && (
        <Button
          variant="outline"
          icon={Undo2}
          label={t('reminders.dose.undo')}
          onPress={() => actions.undoMark(mark)}
        />
      )}
      {canSnooze && <SnoozeOptions dose={dose} now={now} onSelect={actions.snoozeDose} />}
    </>
  );
}

/** Leads to each open question about the dose's schedule and medicine. */
function DoseQuestions({ dose: { scheduleId, medicineId } }) {
  const schedule = useEntry('schedule', scheduleId);
  const medicine = useEntry('medicine', medicineId);
  return (
    <>
      <ConflictNotice entry={schedule} />
      {medicine && isMedicineDisputed(medicine) && <ConflictNotice entry={medicine} />}
      <ContradictionNotices medicineIds={[medicineId]} />
    </>
  );
}

/** A dose of a later day has no actions. Its sheet only leads to a conflict. */
export function DoseSheet({ dose, now, actions, onClose }) {
  const labels = useReminderLabels();
  const notes = labels.getMedicineNotes(dose.medicineId);
  const closeAndRun = (action) => (argument) => {
    onClose();
    action(argument);
  };
  const closingActions = Object.fromEntries(
    Object.entries(actions).map(([name, action]) => [name, closeAndRun(action)]),
  );

  return (
    <BottomSheet isOpen title={labels.getDoseMedicineName(dose)} onClose={onClose}>
      <Text color="$textMuted" marginTop={-4}>
        {joinLabels(
          labels.getPersonName(dose.personId),
          labels.formatDoseAmount(dose),
          `${labels.formatDay(dose.date)} ${dose.time}`,
        )}
      </Text>
      {notes ? <Text>{notes}</Text> : null}
      <DoseQuestions dose={dose} />
      {isMarkable(dose, now) && <DoseActions dose={dose} now={now} actions={closingActions} />}
    </BottomSheet>
  );
}
