import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import History from 'lucide-react-native/icons/history';
import Minus from 'lucide-react-native/icons/minus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { isEarlyDose, listSnoozeDates } from '../../domain/reminders/agenda';
import { findLastTakenMark, isTakenOrSkipped } from '../../domain/reminders/doses';
import { useEntry, useRecordStore } from '../../hooks/record/useRecord';
import { useReminderLabels } from '../../hooks/reminders/useReminders';
import { useFormatters } from '../../hooks/useFormatters';
import { joinLabels } from '../../utils/joinLabels';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { Row } from '../layout';
import { Notice } from '../Notice';
import { Section } from '../Section';
import { Text } from '../Text';

const MARK_NOTICE_PROPS = {
  taken: { tone: 'brand', icon: Check },
  skipped: { tone: 'neutral', icon: Minus },
  snoozed: { tone: 'warning', icon: Clock },
};

function MarkNotice({ mark }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const time = formatDateTime(mark.snoozedUntil ?? mark.markedAt);
  return (
    <Notice
      {...MARK_NOTICE_PROPS[mark.status]}
      message={t(`reminders.dose.marked.${mark.status}`, { time })}
    />
  );
}

function LastDoseNotice({ dose, now }) {
  const { t } = useTranslation();
  const labels = useReminderLabels();
  const lastMark = useRecordStore((state) => findLastTakenMark(state.entries, dose.medicineId));
  const message =
    lastMark &&
    t('reminders.dose.lastTaken', {
      day: labels.formatDay(lastMark.date),
      time: labels.getTakenTime(lastMark) ?? lastMark.time,
    });
  if (isEarlyDose(dose, now)) {
    const title = t('reminders.dose.notDue', { time: dose.time });
    return <Notice tone="warning" icon={Clock} title={title} message={message} />;
  }
  if (dose.isPossibleDuplicate) {
    const title = t('reminders.dose.scheduleChanged');
    return <Notice tone="warning" icon={History} title={title} message={message} />;
  }
  return message ? <Notice tone="neutral" icon={History} message={message} /> : null;
}

function SnoozeOptions({ dose, now, onSelect }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  return (
    <Section title={t('reminders.dose.snooze')} variant="overline">
      <Row flexWrap="wrap" columnGap="$sm">
        {listSnoozeDates(dose, now).map((date, index) => (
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

export function DoseSheet({ dose, now, actions, onClose }) {
  const { t } = useTranslation();
  const labels = useReminderLabels();
  const notes = useEntry('medicine', dose.medicineId)?.value.notes;
  const { status, mark } = dose;
  const canSkip = !isTakenOrSkipped(dose);
  const canSnooze = canSkip && status !== 'unrecorded';
  const hasCurrentMark = status === mark?.status;
  const closeAndRun = (action) => (argument) => {
    onClose();
    action(argument);
  };

  return (
    <BottomSheet isOpen title={labels.getMedicineName(dose.medicineId)} onClose={onClose}>
      <Text color="$textMuted" marginTop={-4}>
        {joinLabels(
          labels.getPersonName(dose.personId),
          dose.dose,
          `${labels.formatDay(dose.date)} ${dose.time}`,
        )}
      </Text>
      {notes ? <Text>{notes}</Text> : null}
      {hasCurrentMark ? <MarkNotice mark={mark} /> : <LastDoseNotice dose={dose} now={now} />}
      {status !== 'taken' && (
        <Button
          icon={Check}
          label={t('reminders.dose.take')}
          onPress={closeAndRun(actions.takeDose)}
        />
      )}
      {canSkip && (
        <Button
          variant="outline"
          label={t('reminders.dose.skip')}
          onPress={closeAndRun(actions.skipDose)}
        />
      )}
      {hasCurrentMark && (
        <Button
          variant="outline"
          icon={Undo2}
          label={t('reminders.dose.undo')}
          onPress={closeAndRun(actions.undoMark)}
        />
      )}
      {canSnooze && (
        <SnoozeOptions dose={dose} now={now} onSelect={closeAndRun(actions.snoozeDose)} />
      )}
    </BottomSheet>
  );
}
