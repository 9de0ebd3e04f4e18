import { StyleSheet } from 'react-native';

import { Center, WeekFrame } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useFormatters } from '../hooks/useFormatters';

// Seven columns must fit a 320 dp screen.
const MAX_FONT_SCALE = 1.3;

/** A single choice among up to seven calendar `dates`. */
export function DayStrip({ label, dates, value, onChange, isDateDisabled }) {
  const { formatPattern, formatShortDate } = useFormatters();
  return (
    <WeekFrame role="radiogroup" aria-label={label} flexDirection="row">
      {dates.map((date) => {
        const isSelected = date === value;
        return (
          <Touchable
            key={date}
            role="radio"
            label={`${formatPattern(date, 'EEEE')}, ${formatShortDate(date)}`}
            aria-checked={isSelected}
            isDisabled={isDateDisabled?.(date)}
            style={styles.day}
            onPress={() => onChange(date)}
          >
            <Center
              gap={2}
              marginHorizontal={1}
              paddingVertical={9}
              borderRadius="$button"
              backgroundColor={isSelected ? '$text' : 'transparent'}
            >
              <Text
                variant="small"
                color={isSelected ? '$background' : '$textMuted'}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {formatPattern(date, 'ccc')}
              </Text>
              <Text
                variant="figure"
                color={isSelected ? '$background' : '$text'}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {formatPattern(date, 'd')}
              </Text>
            </Center>
          </Touchable>
        );
      })}
    </WeekFrame>
  );
}

const styles = StyleSheet.create({ day: { flex: 1 } });
