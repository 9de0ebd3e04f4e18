import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../../components/ActionSheet';
import { CardList } from '../../../components/Card';
import { Headline } from '../../../components/Headline';
import { ListRow } from '../../../components/ListRow';
import { NotificationPermissionNotice } from '../../../components/NotificationPermissionNotice';
import { CheckupChip } from '../../../components/record/CheckupChip';
import { ConflictNotice } from '../../../components/record/ConflictNotice';
import { UnavailableEntryScreen } from '../../../components/record/UnavailableEntryScreen';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { describeCheckup, isOpenCheckup } from '../../../domain/record/checkups';
import { describeAttachments } from '../../../domain/record/fieldTexts';
import { useCheckupActions, useCheckups } from '../../../hooks/record/useCheckups';
import { useLoadedEntry, usePersonName } from '../../../hooks/record/useRecord';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import { joinLabels } from '../../../utils/joinLabels';

function CheckupRow({ checkup }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { openEditor, openAppointment, dismissCheckup, undoMark } = useCheckupActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { name, status, entry, appointment } = checkup;
  const title = t('checkups.name', { name });
  const appointmentText =
    appointment &&
    t('checkups.appointmentOn', {
      date: formatters.formatShortDate(appointment.date),
      time: appointment.time,
    });

  function listActions() {
    if (status === 'dismissed') {
      return [{ icon: Undo2, title: t('checkups.undoDismissal'), run: undoMark }];
    }
    if (status === 'done') {
      return [
        { icon: Pencil, title: t('checkups.edit'), run: openEditor },
        { icon: Undo2, tone: 'neutral', title: t('checkups.undo.action'), run: undoMark },
      ];
    }
    const doneAction = { icon: Check, title: t('checkups.markDone'), run: openEditor };
    if (!isOpenCheckup(checkup)) return [doneAction];
    return [
      doneAction,
      {
        icon: CalendarClock,
        title: appointmentText ?? t('checkups.addAppointment'),
        run: openAppointment,
      },
      {
        icon: BellOff,
        tone: 'neutral',
        title: t('checkups.dismiss'),
        subtitle: t('checkups.dismissHint'),
        run: dismissCheckup,
      },
    ];
  }

  return (
    <>
      <ListRow
        title={title}
        subtitle={joinLabels(
          describeCheckup(checkup, { t, formatters }),
          entry && describeAttachments(entry.value.attachments, t),
          appointmentText,
        )}
        badge={status !== 'upcoming' && <CheckupChip status={status} />}
        isBadgeBelow
        onPress={() => setIsSheetOpen(true)}
      />
      <ActionSheet
        isOpen={isSheetOpen}
        title={title}
        actions={listActions().map(({ run, ...row }) => ({ ...row, onPress: () => run(checkup) }))}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

function CheckupSection({ title, checkups }) {
  if (checkups.length === 0) return null;
  return (
    <Section title={title}>
      <CardList>
        {checkups.map((checkup) => (
          <CheckupRow key={checkup.name} checkup={checkup} />
        ))}
      </CardList>
    </Section>
  );
}

/** All check-ups of the route's `personId`: the current and later ones, then the earlier ones. */
export function CheckupsScreen({ route }) {
  const { t } = useTranslation();
  const { personId } = route.params;
  const person = useLoadedEntry('person', personId);
  const personName = usePersonName(personId);
  const checkups = useCheckups(person);
  const today = useToday();
  if (checkups.length === 0) return <UnavailableEntryScreen />;

  // The dates decide the section, so that a row stays in place when it is marked.
  const isEarlier = ({ status, toleranceEndDate }) =>
    status === 'unrecorded' || toleranceEndDate < today;
  return (
    <Screen header={<ScreenHeader title={personName} />}>
      <Headline title={t('checkups.title')} />
      <ConflictNotice entry={person} />
      {checkups.some(({ status }) => status === 'upcoming') && (
        <NotificationPermissionNotice message={t('checkups.permission')} />
      )}
      <CheckupSection
        title={t('checkups.current')}
        checkups={checkups.filter((checkup) => !isEarlier(checkup))}
      />
      <CheckupSection
        title={t('checkups.earlier')}
        checkups={checkups.filter(isEarlier).reverse()}
      />
      <Text variant="caption">{t('checkups.explanation')}</Text>
    </Screen>
  );
}
