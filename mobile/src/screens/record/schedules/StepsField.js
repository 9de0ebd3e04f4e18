import { useSelector } from '@tanstack/react-form';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineInput } from './InlineInput';
import { setFieldValues } from './setFieldValues';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/Card';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { useFieldContext } from '../../../components/form/formContext';
import { useFieldError } from '../../../components/form/useFieldError';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/layout';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { MIN_STEP_COUNT } from '../../../domain/record/dosageForm';
import { findStepError } from '../../../domain/record/dosageValidation';
import { listStepAmounts, removeStepAmounts, setRowAmount } from '../../../domain/record/doseRows';
import { MAX_PERIOD_COUNT } from '../../../domain/record/scheduleSchemas';

const INPUT_WIDTH = 100;

function Step({ stepIndex, getInputProps }) {
  const { t } = useTranslation();
  const field = useFieldContext();
  const { form } = field;
  const { doseRows, stepLengths, stepUnit } = useSelector(form.store, (state) => state.values);
  const amounts = listStepAmounts(doseRows, stepIndex);
  const step = stepIndex + 1;
  const firstInputIndex = stepIndex * (doseRows.length + 1);

  const changeAmount = (rowIndex, text) =>
    setFieldValues(form, { doseRows: setRowAmount(doseRows, { rowIndex, stepIndex }, text) });
  const changeLength = (text) =>
    field.handleChange(stepLengths.map((length, index) => (index === stepIndex ? text : length)));
  const removeStep = () =>
    setFieldValues(form, {
      doseRows: removeStepAmounts(doseRows, stepIndex),
      stepLengths: stepLengths.filter((_, index) => index !== stepIndex),
    });

  return (
    <Row gap="$sm" paddingVertical="$sm">
      <Text variant="figure" minWidth={20}>
        {step}
      </Text>
      <Row flex={1} flexWrap="wrap" gap="$sm">
        {doseRows.map(({ time, amounts: typedAmounts }, rowIndex) => (
          <Column
            key={rowIndex}
            flexGrow={1}
            flexBasis={doseRows.length > 1 ? '100%' : INPUT_WIDTH}
          >
            <InlineInput
              {...getInputProps(firstInputIndex + rowIndex)}
              label={t('medicines.editor.steps.amountAt', { step, time })}
              placeholder={t('medicines.editor.amount')}
              sharedText={amounts[rowIndex]}
              accessory={doseRows.length > 1 && <Text variant="caption">{time}</Text>}
              value={typedAmounts[stepIndex] ?? ''}
              onChangeText={(text) => changeAmount(rowIndex, text)}
            />
          </Column>
        ))}
        <Column flexGrow={1} flexBasis={INPUT_WIDTH}>
          <InlineInput
            {...getInputProps(firstInputIndex + doseRows.length)}
            label={t(`medicines.editor.steps.length.${stepUnit}`, { step })}
            keyboardType="number-pad"
            accessory={<Text variant="caption">{t(`medicines.editor.units.${stepUnit}`)}</Text>}
            value={stepLengths[stepIndex]}
            onChangeText={changeLength}
          />
        </Column>
      </Row>
      {stepLengths.length > MIN_STEP_COUNT && (
        <Column marginHorizontal={-8}>
          <IconButton
            icon={X}
            label={t('medicines.editor.steps.remove', { step })}
            onPress={removeStep}
          />
        </Column>
      )}
    </Row>
  );
}

/** The amounts and the length of each step. The return key moves through all of their inputs. */
export function StepsField({ firstAmountRef }) {
  const { t } = useTranslation();
  const field = useFieldContext();
  const error = useFieldError();
  const values = useSelector(field.form.store, (state) => state.values);
  const inputsRef = useRef([]);
  const { doseRows, stepLengths } = values;
  const inputCount = stepLengths.length * (doseRows.length + 1);
  const invalidStep = stepLengths.findIndex((_, index) => findStepError(values, index)) + 1;

  const getInputProps = (inputIndex) => ({
    ref(input) {
      inputsRef.current[inputIndex] = input;
      if (inputIndex === 0) firstAmountRef.current = input;
    },
    ...(inputIndex < inputCount - 1 && {
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => inputsRef.current[inputIndex + 1].focus(),
    }),
  });

  return (
    <Section title={t('medicines.editor.steps.title')}>
      <FieldFrame
        hint={t('medicines.editor.steps.hint')}
        error={error && t('medicines.editor.steps.error', { step: invalidStep, error })}
      >
        <CardList>
          {stepLengths.map((_, stepIndex) => (
            <Step key={stepIndex} stepIndex={stepIndex} getInputProps={getInputProps} />
          ))}
          {stepLengths.length < MAX_PERIOD_COUNT && (
            <Button
              variant="link"
              icon={Plus}
              label={t('medicines.editor.steps.add')}
              onPress={() => field.handleChange([...stepLengths, ''])}
            />
          )}
        </CardList>
      </FieldFrame>
    </Section>
  );
}
