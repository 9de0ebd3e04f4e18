import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { commitFieldValue } from '../../../components/form/commitFieldValue';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { useFieldContext } from '../../../components/form/formContext';
import { useFieldError } from '../../../components/form/useFieldError';
import { Center, Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatWeekday } from '../../../domain/record/describeDosage';
import { useTextContext } from '../../../hooks/record/useRecordViews';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { WEEKDAYS } from '../../../utils/calendar';

function WeekdayButton({ weekday, role, isChecked, onPress }) {
  const context = useTextContext();
  const isCompact = useIsCompactLayout();
  return (
    <Touchable
      role={role}
      label={formatWeekday(weekday, context)}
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
          {formatWeekday(weekday, context, 'cccccc')}
        </Text>
      </Center>
    </Touchable>
  );
}

export function WeekdaysField({ isSingle }) {
  const { t } = useTranslation();
  const label = t(isSingle ? 'medicines.editor.weekday' : 'medicines.editor.weekdays');
  const field = useFieldContext();
  const error = useFieldError();
  const isChecked = (weekday) => field.state.value.includes(weekday);

  const toggleWeekday = (toggledWeekday) =>
    WEEKDAYS.filter((weekday) =>
      weekday === toggledWeekday ? !isChecked(weekday) : isChecked(weekday),
    );

  function chooseWeekday(weekday) {
    // The keyboard would leave no room for the sentence above Save.
    Keyboard.dismiss();
    commitFieldValue(field, isSingle ? [weekday] : toggleWeekday(weekday));
  }

  return (
    <FieldFrame label={label} error={error}>
      <Row role={isSingle ? 'radiogroup' : 'group'} aria-label={label} flexWrap="wrap" margin={-2}>
        {WEEKDAYS.map((weekday) => (
          <WeekdayButton
            role={isSingle ? 'radio' : 'checkbox'}
            key={weekday}
            weekday={weekday}
            isChecked={isChecked(weekday)}
            onPress={() => chooseWeekday(weekday)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ sevenPerRow: { flex: 1 }, fourPerRow: { width: '25%' } });
