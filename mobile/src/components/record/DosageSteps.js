import { describePeriod } from '../../domain/record/describeDosage';
import { findLastChangeDate } from '../../domain/record/dosageHistory';
import { findPeriod } from '../../domain/record/dosages';
import { useTextContext } from '../../hooks/record/useRecordViews';
import { Column, Row } from '../layout';
import { Text } from '../Text';

/** Every step of a schedule's `value` that has several, with today's highlighted. */
export function DosageSteps({ value }) {
  const { dosage } = value;
  const context = useTextContext();
  const { t, formatters, today } = context;
  const { formatShortDate } = formatters;
  const currentPeriod = findPeriod(dosage, today);
  if (dosage.periods.length === 1) return null;

  // The days before a change had other steps than those listed.
  const changeDate = findLastChangeDate(value);
  const describeRange = ({ startDate, endDate }) =>
    endDate
      ? t('record.plan.period', { from: formatShortDate(startDate), to: formatShortDate(endDate) })
      : t('medicines.dosage.openPeriod', { from: formatShortDate(startDate) });
  return (
    <Column gap="$xs" paddingBottom="$sm">
      {dosage.periods.map((period, index) => (
        <Row
          key={period.startDate}
          aria-current={period === currentPeriod}
          gap="$md"
          paddingHorizontal="$md"
          paddingVertical="$sm"
          borderRadius="$input"
          backgroundColor={period === currentPeriod ? '$brandMuted' : '$background'}
        >
          <Text variant="figure" minWidth={12}>
            {index + 1}
          </Text>
          <Column flex={1}>
            <Text variant="captionStrong">{describePeriod(period, context)}</Text>
            <Text variant="caption">{describeRange(period)}</Text>
          </Column>
        </Row>
      ))}
      {changeDate && (
        <Text variant="caption">
          {t('medicines.editedSteps', { date: formatShortDate(changeDate) })}
        </Text>
      )}
    </Column>
  );
}
