import { StyleSheet } from 'react-native';

import { commitFieldValue } from '../../components/form/commitFieldValue';
import { FieldFrame } from '../../components/form/FieldFrame';
import { useFieldContext } from '../../components/form/formContext';
import { useFieldError } from '../../components/form/useFieldError';
import { Center, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useReminderLabels } from '../../hooks/reminders/useReminders';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { WEEKDAYS } from '../../utils/calendar';

function WeekdayCheckbox({ weekday, isChecked, onPress }) {
  const labels = useReminderLabels();
  const isCompact = useIsCompactLayout();
  return (
    <Touchable
      role="checkbox"
      label={labels.formatWeekday(weekday, 'cccc')}
      aria-checked={isChecked}
      style={isCompact ? styles.fourPerRow : styles.sevenPerRow}
      onPress={onPress}
    >
      <Center
        minHeight="$target"
        margin={2}
        borderRadius="$round"
        borderWidth={1}
        borderColor={isChecked ? '$text' : '$inputBorder'}
        backgroundColor={isChecked ? '$text' : '$surface'}
      >
        <Text variant="captionStrong" color={isChecked ? '$background' : '$text'}>
          {labels.formatWeekday(weekday, 'cccccc')}
        </Text>
      </Center>
    </Touchable>
  );
}

export function WeekdaysField({ label }) {
  const field = useFieldContext();
  const error = useFieldError();
  const isChecked = (weekday) => field.state.value.includes(weekday);

  function toggleWeekday(toggledWeekday) {
    commitFieldValue(
      field,
      WEEKDAYS.filter((weekday) =>
        weekday === toggledWeekday ? !isChecked(weekday) : isChecked(weekday),
      ),
    );
  }

  return (
    <FieldFrame label={label} error={error}>
      <Row role="group" aria-label={label} flexWrap="wrap" margin={-2}>
        {WEEKDAYS.map((weekday) => (
          <WeekdayCheckbox
            key={weekday}
            weekday={weekday}
            isChecked={isChecked(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ sevenPerRow: { flex: 1 }, fourPerRow: { width: '25%' } });
