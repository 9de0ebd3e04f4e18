import { Center, Row } from './layout';
import { Text } from './Text';
import { useFormatters } from '../hooks/useFormatters';
import { useHasLargeText } from '../hooks/useHasLargeText';

/** The day and month that lead a dated `ListRow`. */
export function DateColumn({ date }) {
  const { formatPattern } = useFormatters();
  const hasLargeText = useHasLargeText();
  const dayAndMonth = (
    <>
      <Text variant="figure" fontSize={20}>
        {formatPattern(date, 'd')}
      </Text>
      <Text variant="small">{formatPattern(date, 'LLL')}</Text>
    </>
  );
  return hasLargeText ? (
    <Row alignItems="baseline" gap="$sm">
      {dayAndMonth}
    </Row>
  ) : (
    <Center minWidth={42} paddingRight={10} borderRightWidth={1} borderColor="$border">
      {dayAndMonth}
    </Center>
  );
}
