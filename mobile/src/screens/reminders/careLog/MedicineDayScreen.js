import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { CareEventRow } from './CareEventRow';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/Card';
import { Headline } from '../../../components/Headline';
import { UnavailableEntryScreen } from '../../../components/record/UnavailableEntryScreen';
import { AgendaCard } from '../../../components/reminders/AgendaCard';
import { PendingAgenda } from '../../../components/reminders/PendingAgenda';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { describeName } from '../../../domain/record/alternatives';
import { addExceededLimits } from '../../../domain/reminders/asNeeded';
import { isUnscheduled, listTakenDoses } from '../../../domain/reminders/careLog';
import { listDoseItems } from '../../../domain/reminders/doseItems';
import { useAllEntries, useLoadedEntry } from '../../../hooks/record/useRecord';
import { useLogDays } from '../../../hooks/reminders/useLogMonths';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatters } from '../../../hooks/useFormatters';

function DayDoses({ date, doses, extraDoses }) {
  const { t } = useTranslation();
  if (doses.length === 0 && extraDoses.length === 0)
    return <Text color="$textMuted">{t('careLog.history.emptyDay')}</Text>;
  return (
    <>
      {doses.length > 0 && (
        <Section title={t('careLog.history.planned')} variant="overline">
          <AgendaCard date={date} items={doses} shouldSync />
        </Section>
      )}
      {extraDoses.length > 0 && (
        <Section title={t('careLog.history.unscheduled')} variant="overline">
          <CardList>
            {extraDoses.map((dose) => (
              <CareEventRow key={dose.id} event={dose} />
            ))}
          </CardList>
        </Section>
      )}
    </>
  );
}

/** The doses of the medicine `medicineId` on `date`, to mark, correct or add. */
export function MedicineDayScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { formatPattern, formatShortDate } = useFormatters();
  const { medicineId, date } = params;
  const medicine = useLoadedEntry('medicine', medicineId);
  const entries = useAllEntries();
  const now = useCurrentTime();
  const log = useLogDays({ firstDate: date, lastDate: date });
  const day = useMemo(() => {
    const filter = { medicineId, firstDate: date, lastDate: date };
    return {
      doses: listDoseItems(entries, { ...filter, now }),
      extraDoses: addExceededLimits(entries, listTakenDoses(entries, filter).filter(isUnscheduled)),
    };
  }, [entries, medicineId, date, now]);
  if (!medicine) return <UnavailableEntryScreen />;

  return (
    <Screen
      header={<ScreenHeader title={describeName(medicine, t)} />}
      footer={
        <Button
          variant="outline"
          icon={Plus}
          label={t(`careLog.intake.${day.doses.length > 0 ? 'logExtra' : 'log'}`)}
          onPress={() => navigation.navigate('IntakeEditor', { medicineId, date })}
        />
      }
    >
      <Headline overline={formatPattern(date, 'EEEE')} title={formatShortDate(date)} />
      {log.isLoaded ? <DayDoses date={date} {...day} /> : <PendingAgenda {...log} />}
    </Screen>
  );
}
