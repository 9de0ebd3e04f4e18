import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { CardList } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { PendingAgenda } from '../../../components/reminders/PendingAgenda';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { RECENT_DAY_COUNT } from '../../../domain/reminders/careLog';
import { listEventMonths } from '../../../domain/reminders/logRange';
import { useAllEntries, useRecordStore } from '../../../hooks/record/useRecord';
import { useCareLabels, useEpisodes } from '../../../hooks/reminders/useCareLog';
import { useLogDays } from '../../../hooks/reminders/useLogMonths';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import { addCalendarDays } from '../../../utils/calendar';
import { getFirstMonthDate, getMonth } from '../../../utils/months';

const MONTH_STEP = 3;

/** The episodes up to `lastDate`. Older months load only when the user asks for them. */
export function EarlierEpisodes({ personId, lastDate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const labels = useCareLabels();
  const { formatMonth } = useFormatters();
  const today = useToday();
  const [firstMonth, setFirstMonth] = useState(getMonth(addCalendarDays(today, -RECENT_DAY_COUNT)));
  const firstDate = getFirstMonthDate(firstMonth);
  const log = useLogDays({ firstDate, lastDate });
  const episodes = useEpisodes({ personId, firstDate, lastDate });
  const entries = useAllEntries();
  const partitions = useRecordStore((state) => state.partitions);
  const olderMonths = listEventMonths({ entries, partitions }).filter(
    (month) => month < firstMonth,
  );
  if (log.isLoaded && episodes.length === 0 && olderMonths.length === 0) return null;
  return (
    <Section title={t('careLog.earlier.title')} variant="overline">
      {episodes.length > 0 && (
        <CardList>
          {episodes.map(({ events, ...range }) => (
            <ListRow
              key={range.lastDate}
              title={labels.describeRange(range)}
              subtitle={labels.summarizeEvents(events)}
              onPress={() => navigation.push('CareLog', { personId, ...range })}
            />
          ))}
        </CardList>
      )}
      {!log.isLoaded && <PendingAgenda {...log} />}
      {log.isLoaded && olderMonths.length > 0 && (
        <>
          <Text variant="caption" textAlign="center">
            {t(`careLog.earlier.${episodes.length > 0 ? 'since' : 'noneSince'}`, {
              month: formatMonth(firstDate),
            })}
          </Text>
          <Button
            variant="link"
            label={t('careLog.earlier.more')}
            onPress={() => setFirstMonth(olderMonths.slice(0, MONTH_STEP).at(-1))}
          />
        </>
      )}
    </Section>
  );
}
