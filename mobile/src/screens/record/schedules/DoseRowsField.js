import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineInput } from './InlineInput';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/Card';
import { ChipGroup } from '../../../components/Chip';
import { commitFieldValue } from '../../../components/form/commitFieldValue';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { useFieldContext } from '../../../components/form/formContext';
import { TimePickerDialog } from '../../../components/form/TimePickerDialog';
import { useFieldError } from '../../../components/form/useFieldError';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/layout';
import { getTimeIcon } from '../../../components/record/getTimeIcon';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import {
  USUAL_TIME_COUNTS,
  listStepAmounts,
  resizeRows,
  setRowAmount,
  setRowTime,
} from '../../../domain/record/doseRows';
import { MAX_DOSE_TIME_COUNT } from '../../../domain/record/scheduleSchemas';
import { useHasLargeText } from '../../../hooks/useHasLargeText';

const COUNT_OPTIONS = USUAL_TIME_COUNTS.map((count) => ({ value: count, label: String(count) }));

function TimeButton({ time, onChange }) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Touchable
        label={t('reminders.times.change', { time })}
        onPress={() => setIsPickerOpen(true)}
      >
        <Row gap={10} minHeight="$target" minWidth={92}>
          <Icon icon={getTimeIcon(time)} color="$textMuted" />
          <Text variant="figure" textDecorationLine="underline" textDecorationColor="$inputBorder">
            {time}
          </Text>
        </Row>
      </Touchable>
      {isPickerOpen && (
        <TimePickerDialog
          title={t('common.chooseTime')}
          initialTime={time}
          onConfirm={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

/** The times of day, each with its amount if `hasAmounts`. The value is a list of `DoseRow`. */
export function DoseRowsField({ hasAmounts, firstAmountRef }) {
  const { t } = useTranslation();
  const field = useFieldContext();
  const error = useFieldError();
  const hasLargeText = useHasLargeText();
  const rows = field.state.value;
  const amounts = listStepAmounts(rows, 0);
  const title = t('medicines.editor.timesADay');
  const canAddTime = rows.length >= COUNT_OPTIONS.length && rows.length < MAX_DOSE_TIME_COUNT;
  const changeCount = (count) => field.handleChange(resizeRows(rows, count));

  const renderRow = ({ time, amounts: [typedAmount = ''] }, rowIndex) => (
    <Row key={rowIndex} flexWrap="wrap" columnGap="$sm" paddingVertical={6}>
      <TimeButton
        time={time}
        onChange={(nextTime) => commitFieldValue(field, setRowTime(rows, rowIndex, nextTime))}
      />
      <Column flexGrow={1} flexBasis={hasLargeText && hasAmounts ? 180 : 100}>
        {hasAmounts && (
          <InlineInput
            ref={rowIndex === 0 ? firstAmountRef : undefined}
            label={t('medicines.editor.amountAt', { time })}
            placeholder={t('medicines.editor.amount')}
            sharedText={amounts[rowIndex]}
            value={typedAmount}
            onChangeText={(text) =>
              field.handleChange(setRowAmount(rows, { rowIndex, stepIndex: 0 }, text))
            }
          />
        )}
      </Column>
      {rows.length > 1 && (
        <Column marginHorizontal={-8}>
          <IconButton
            icon={X}
            label={t('reminders.times.remove', { time })}
            onPress={() => field.handleChange(rows.filter((_, index) => index !== rowIndex))}
          />
        </Column>
      )}
    </Row>
  );

  return (
    <Section
      title={title}
      accessory={
        <ChipGroup
          label={title}
          options={COUNT_OPTIONS}
          value={rows.length}
          onChange={changeCount}
        />
      }
    >
      <FieldFrame error={error}>
        <CardList>
          {rows.map(renderRow)}
          {canAddTime && (
            <Button
              variant="link"
              icon={Plus}
              label={t('reminders.times.add')}
              onPress={() => changeCount(rows.length + 1)}
            />
          )}
        </CardList>
      </FieldFrame>
    </Section>
  );
}
