import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useMemo } from 'react';

import { describeCheckup, listFamilyCheckups } from '../../domain/record/checkups';
import { createReminderLabels } from '../../domain/record/createReminderLabels';
import { useRecordStatus } from '../../hooks/record/useRecord';
import { useTextContext } from '../../hooks/record/useRecordViews';
import { useFlag } from '../../hooks/useFlag';
import { Notice } from '../Notice';

function CheckupNotice({ checkup, context }) {
  const { t } = context;
  const navigation = useNavigation();
  const { entryId, personId, name, startDate } = checkup;
  // With `startDate` in the flag's name, a corrected birth date announces the right period again.
  const [isSeen, setIsSeen] = useFlag(`seen-${entryId}-${startDate}`);
  if (isSeen) return null;

  function openCheckups() {
    setIsSeen(true);
    navigation.navigate('Checkups', { personId });
  }

  const personName = createReminderLabels(context).getPersonName(personId);
  return (
    <Notice
      tone="info"
      icon={CalendarClock}
      title={t('checkups.notice.title', { name, personName })}
      message={describeCheckup(checkup, context)}
      actions={[
        { label: t('checkups.notice.open'), onPress: openCheckups },
        { label: t('checkups.notice.hide'), onPress: () => setIsSeen(true) },
      ]}
    />
  );
}

/** Announces each due check-up without an appointment, until the user opens or hides its notice. */
export function CheckupNotices() {
  const { isLoaded } = useRecordStatus();
  const context = useTextContext();
  const { entries, today } = context;
  const checkups = useMemo(() => listFamilyCheckups(entries, today), [entries, today]);
  if (!isLoaded) return null;
  return checkups
    .filter(({ status, appointment }) => status === 'due' && !appointment)
    .map((checkup) => <CheckupNotice key={checkup.entryId} checkup={checkup} context={context} />);
}
