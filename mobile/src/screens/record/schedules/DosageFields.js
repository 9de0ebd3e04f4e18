import { useSelector } from '@tanstack/react-form';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { DoseRowsField } from './DoseRowsField';
import { DurationField } from './DurationField';
import { FrequencyField } from './FrequencyField';
import { setFieldValues } from './setFieldValues';
import { StepsField } from './StepsField';
import { WeekdaysField } from './WeekdaysField';
import { CardList } from '../../../components/Card';
import { useFormContext } from '../../../components/form/formContext';
import { SwitchRow } from '../../../components/Switch';
import { getIntervalStartDate, hasOneWeekday } from '../../../domain/record/dosageForm';
import { useToday } from '../../../hooks/useToday';

const listUnitOptions = (t, textKey) =>
  ['day', 'week'].map((unit) => ({ value: unit, label: t(`${textKey}.${unit}`) }));

function IntervalFields({ initialValues }) {
  const { t } = useTranslation();
  const form = useFormContext();
  const today = useToday();
  const unit = useSelector(form.store, (state) => state.values.intervalUnit);
  const listeners = {
    onChange() {
      const context = { initialFields: initialValues, today };
      setFieldValues(form, { startDate: getIntervalStartDate(form.state.values, context) });
    },
  };
  return (
    <>
      <form.AppField name="intervalUnit" listeners={listeners}>
        {(field) => (
          <field.ChoiceField
            label={t('medicines.editor.interval.unit')}
            options={listUnitOptions(t, 'medicines.editor.units')}
          />
        )}
      </form.AppField>
      <form.AppField name="intervalCount" listeners={listeners}>
        {(field) => (
          <field.TextField
            label={t(`medicines.editor.interval.${unit}`)}
            hint={t('medicines.editor.interval.hint')}
            keyboardType="number-pad"
            returnKeyType="done"
          />
        )}
      </form.AppField>
    </>
  );
}

function AsNeededFields({ amountRef }) {
  const { t } = useTranslation();
  const form = useFormContext();
  const intervalRef = useRef(null);
  const maxCountRef = useRef(null);
  return (
    <>
      <form.AppField name="asNeededAmount">
        {(field) => (
          <field.TextField
            ref={amountRef}
            label={t('medicines.editor.amount')}
            placeholder={t('medicines.editor.amountHint')}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => intervalRef.current.focus()}
          />
        )}
      </form.AppField>
      <form.AppField name="minIntervalHours">
        {(field) => (
          <field.TextField
            ref={intervalRef}
            label={t('medicines.editor.minInterval')}
            keyboardType="decimal-pad"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => maxCountRef.current.focus()}
          />
        )}
      </form.AppField>
      <form.AppField name="maxCount">
        {(field) => (
          <field.TextField
            ref={maxCountRef}
            label={t('medicines.editor.maxCount')}
            hint={t('medicines.editor.limitsHint')}
            keyboardType="number-pad"
            returnKeyType="done"
          />
        )}
      </form.AppField>
    </>
  );
}

/** The frequency, and the fields that it needs. `firstAmountRef` receives the first amount input. */
export function DosageFields({ initialValues, firstAmountRef }) {
  const { t } = useTranslation();
  const form = useFormContext();
  const frequency = useSelector(form.store, (state) => state.values.frequency);
  const isWeekly = useSelector(form.store, (state) => hasOneWeekday(state.values));
  const isStepped = frequency === 'steps';
  const isAsNeeded = frequency === 'asNeeded';
  return (
    <>
      <FrequencyField initialValues={initialValues} />
      {frequency === 'interval' && <IntervalFields initialValues={initialValues} />}
      {isStepped && (
        <form.AppField name="stepUnit">
          {(field) => (
            <field.ChoiceField
              label={t('medicines.editor.steps.unit')}
              options={listUnitOptions(t, 'medicines.editor.steps.units')}
            />
          )}
        </form.AppField>
      )}
      {(isWeekly || frequency === 'weekdays') && (
        <form.AppField name="weekdays">{() => <WeekdaysField isSingle={isWeekly} />}</form.AppField>
      )}
      {isAsNeeded ? (
        <AsNeededFields amountRef={firstAmountRef} />
      ) : (
        <form.AppField name="doseRows">
          {() => <DoseRowsField hasAmounts={!isStepped} firstAmountRef={firstAmountRef} />}
        </form.AppField>
      )}
      {isStepped && (
        <form.AppField name="stepLengths">
          {() => <StepsField firstAmountRef={firstAmountRef} />}
        </form.AppField>
      )}
      <form.AppField name="endDate">
        {() => <DurationField frequency={frequency} initialValues={initialValues} />}
      </form.AppField>
      {!isAsNeeded && (
        <form.AppField name="isNotifying">
          {(field) => (
            <CardList>
              <SwitchRow
                title={t('medicines.fields.isNotifying')}
                subtitle={t(
                  field.state.value ? 'reminders.editor.privacy' : 'medicines.editor.silentHint',
                )}
                isOn={field.state.value}
                onChange={field.handleChange}
              />
            </CardList>
          )}
        </form.AppField>
      )}
    </>
  );
}
