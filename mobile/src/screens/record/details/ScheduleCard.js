import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Hand from 'lucide-react-native/icons/hand';

import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/layout';
import { ListRow } from '../../../components/ListRow';
import { ConflictNotice } from '../../../components/record/ConflictNotice';
import { DosageSteps } from '../../../components/record/DosageSteps';
import { Switch } from '../../../components/Switch';
import { listPossibleValues, stackAlternatives } from '../../../domain/record/alternatives';
import { describePeriod, describeProgress } from '../../../domain/record/describeDosage';
import { getCurrentPeriod } from '../../../domain/record/dosages';
import { canNotify, isRunning } from '../../../domain/record/medication';
import { useTextContext } from '../../../hooks/record/useRecordViews';
import { useReminderSwitch } from '../../../hooks/record/useReminderSwitch';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { capitalizeText } from '../../../utils/capitalizeText';

function getAppearance(schedule, today) {
  if (!isRunning(schedule, today)) return { icon: CirclePause, tone: 'neutral' };
  if (!canNotify(schedule, today)) return { icon: Hand };
  return schedule.value.isNotifying ? { icon: Bell } : { icon: BellOff, tone: 'neutral' };
}

/** One dosage on its medicine's screen. Its switch only silences it. `note` is a further line. */
export function ScheduleCard({ schedule, note }) {
  const navigation = useNavigation();
  const context = useTextContext();
  const { t, today } = context;
  const isCompact = useIsCompactLayout();
  const { isOn, setIsOn } = useReminderSwitch(schedule);
  const dosages = listPossibleValues(schedule).map(({ dosage }) => dosage);
  const describeAll = (describe) => stackAlternatives(dosages.map(describe), t);
  const progress = capitalizeText(describeAll((dosage) => describeProgress(dosage, context)));
  const period = describeAll((dosage) => describePeriod(getCurrentPeriod(dosage, today), context));
  const [title, subtitle] = isRunning(schedule, today) ? [period, progress] : [progress, period];
  return (
    <>
      <ConflictNotice entry={schedule} />
      <Card paddingVertical={0}>
        <Row gap="$sm">
          <Column flex={1}>
            <ListRow
              {...(!isCompact && getAppearance(schedule, today))}
              title={title}
              subtitle={subtitle}
              note={note}
              trailing={canNotify(schedule, today) ? null : undefined}
              accessibilityHint={t('medicines.editDosage')}
              onPress={() => navigation.navigate('ScheduleEditor', { entryId: schedule.id })}
            />
          </Column>
          {canNotify(schedule, today) && (
            <Switch label={t('medicines.switch', { name: title })} isOn={isOn} onChange={setIsOn} />
          )}
        </Row>
        {!schedule.isConflicted && isRunning(schedule, today) && (
          <DosageSteps value={schedule.value} />
        )}
      </Card>
    </>
  );
}
