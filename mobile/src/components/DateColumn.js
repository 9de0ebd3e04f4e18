import { Center } from './layout';
import { Text } from './Text';
import { useFormatters } from '../hooks/useFormatters';

/** The day and month that lead a dated `ListRow`. */
export function DateColumn({ date }) {
  const { formatPattern } = useFormatters();
  return (
    <Center minWidth={42} paddingRight={10} borderRightWidth={1} borderColor="$border">
      <Text variant="figure" fontSize={20}>
        {formatPattern(date, 'd')}
      </Text>
      <Text variant="small">{formatPattern(date, 'LLL')}</Text>
    </Center>
  );
}
