import { Card } from './Card';
import { Center, Column, Row, WeekFrame } from './layout';
import { Text } from './Text';
import { useFormatters } from '../hooks/useFormatters';
import { listMonthWeeks } from '../utils/months';

/** A card of the weeks of `month` (`YYYY-MM`) from Monday to Sunday. `renderDay(date)` fills one cell. */
export function MonthGrid({ month, renderDay }) {
  const { formatPattern } = useFormatters();
  const weeks = listMonthWeeks(month);
  return (
    <WeekFrame>
      <Card paddingHorizontal={0} paddingBottom="$sm">
        <Row aria-hidden paddingBottom="$xs">
          {weeks[0].map((date) => (
            <Center key={date} flex={1}>
              <Text variant="small" maxFontSizeMultiplier={1.3}>
                {formatPattern(date, 'ccccc')}
              </Text>
            </Center>
          ))}
        </Row>
        {weeks.map((dates) => (
          <Row key={dates[0]}>
            {dates.map((date) => (
              <Column key={date} flex={1}>
                {date.startsWith(month) && renderDay(date)}
              </Column>
            ))}
          </Row>
        ))}
      </Card>
    </WeekFrame>
  );
}
