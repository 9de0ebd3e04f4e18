import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  createDoseTime,
  putDoseTime,
  removeDoseTime,
  restoreTimeIds,
} from '../../domain/record/doseTimes';
import { MAX_DOSE_TIME_COUNT } from '../../domain/record/reminderSchemas';
import { Button } from '../Button';
import { commitFieldValue } from '../form/commitFieldValue';
import { FieldFrame, InputFrame } from '../form/FieldFrame';
import { useFieldContext } from '../form/formContext';
import { TimePickerDialog } from '../form/TimePickerDialog';
import { useFieldError } from '../form/useFieldError';
import { IconButton } from '../IconButton';
import { Column, Row } from '../layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

function TimeInput({ time, onEdit, onRemove }) {
  const { t } = useTranslation();
  return (
    <InputFrame gap={0} paddingHorizontal={0}>
      <Touchable label={t('reminders.times.change', { time })} onPress={onEdit}>
        <Text variant="figure" padding="$card" paddingRight={0}>
          {time}
        </Text>
      </Touchable>
      <IconButton icon={X} label={t('reminders.times.remove', { time })} onPress={onRemove} />
    </InputFrame>
  );
}

/** Times of day. The value matches `doseTimesSchema` and stays sorted. */
export function DoseTimesField({ hint }) {
  const { t } = useTranslation();
  const field = useFieldContext();
  const error = useFieldError();
  const [editedTime, setEditedTime] = useState(null);
  const times = field.state.value;
  const [openedTimes] = useState(times);

  const changeTimes = (nextTimes) =>
    commitFieldValue(field, restoreTimeIds(nextTimes, openedTimes));

  return (
    <FieldFrame label={t('reminders.fields.times')} hint={hint} error={error}>
      <Row flexWrap="wrap" gap="$sm">
        {times.map((doseTime) => (
          <TimeInput
            key={doseTime.id}
            time={doseTime.time}
            onEdit={() => setEditedTime(doseTime)}
            onRemove={() => changeTimes(removeDoseTime(times, doseTime.id))}
          />
        ))}
        {times.length < MAX_DOSE_TIME_COUNT && (
          <Column paddingHorizontal="$xs" flexShrink={1}>
            <Button
              variant="link"
              icon={Plus}
              label={t('reminders.times.add')}
              onPress={() => setEditedTime(createDoseTime(times))}
            />
          </Column>
        )}
      </Row>
      {editedTime && (
        <TimePickerDialog
          title={t('common.chooseTime')}
          initialTime={editedTime.time}
          onConfirm={(time) => changeTimes(putDoseTime(times, { id: editedTime.id, time }))}
          onClose={() => setEditedTime(null)}
        />
      )}
    </FieldFrame>
  );
}
