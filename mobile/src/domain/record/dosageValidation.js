// The rules of the schedule editor's fields.
import { minutesInHour } from 'date-fns/constants';
import * as z from 'zod';

import { hasOneWeekday, parseIntervalMinutes, parseNumber, toDosage } from './dosageForm';
import { findNextDoseDate } from './dosages';
import { isZeroAmount, listStepAmounts } from './doseRows';
import { textSchema } from './fieldSchemas';
import { MAX_INTERVAL_COUNT } from './scheduleSchemas';
import { normalizeInput } from '../normalizeInput';

const MAX_STEP_LENGTH = 365;
const MAX_INTERVAL_HOURS = 168;
const MAX_COUNT_PER_24_HOURS = 48;
// "1-0-½" is a whole day. "1-2 tablets" is an amount.
const WHOLE_DAY_PATTERN = /^[\d½¼¾.,/ ]+(?:[-–][\d½¼¾.,/ ]+){2,}/;

function isCount(text, maximum) {
  const number = parseNumber(text);
  return Number.isInteger(number) && number >= 1 && number <= maximum;
}

/** Returns the translation key of what is wrong with the `amounts` of one step, if anything is. */
function findAmountError(amounts, isRequired) {
  if (amounts.every((amount) => amount === '')) {
    return isRequired ? 'medicines.validation.amountRequired' : undefined;
  }
  if (amounts.some((amount) => WHOLE_DAY_PATTERN.test(amount))) {
    return 'medicines.validation.wholeDay';
  }
  if (amounts.includes('')) return 'medicines.validation.amountMissing';
  if (amounts.every(isZeroAmount)) return 'medicines.validation.onlyZeros';
  const isTooLong = amounts.some((amount) => !textSchema.safeParse(amount).success);
  return isTooLong ? 'medicines.validation.amountTooLong' : undefined;
}

/** Returns the translation key of what is wrong with one step, if anything is. */
export function findStepError({ doseRows, stepLengths }, stepIndex) {
  const length = stepLengths[stepIndex];
  const isOpenEnd = stepIndex === stepLengths.length - 1 && parseNumber(length) === null;
  const isLengthValid = isOpenEnd || isCount(length, MAX_STEP_LENGTH);
  return (
    findAmountError(listStepAmounts(doseRows, stepIndex), true) ??
    (isLengthValid ? undefined : 'medicines.validation.stepLength')
  );
}

function findAsNeededErrors({ asNeededAmount, minIntervalHours, maxCount }) {
  const minutes = parseIntervalMinutes(minIntervalHours);
  const isIntervalValid =
    minutes === null || (minutes >= 1 && minutes <= MAX_INTERVAL_HOURS * minutesInHour);
  const isMaxCountValid =
    parseNumber(maxCount) === null || isCount(maxCount, MAX_COUNT_PER_24_HOURS);
  return {
    asNeededAmount: findAmountError([normalizeInput(asNeededAmount)], true),
    minIntervalHours: !isIntervalValid && 'medicines.validation.minInterval',
    maxCount: !isMaxCountValid && 'medicines.validation.maxCount',
  };
}

function findRegularErrors(fields, isAmountRequired) {
  const { frequency, weekdays, intervalCount, doseRows, stepLengths } = fields;
  const isStepped = frequency === 'steps';
  const hasWeekdayError = hasOneWeekday(fields)
    ? weekdays.length !== 1
    : frequency === 'weekdays' && weekdays.length === 0;
  const hasDuplicateTime = new Set(doseRows.map(({ time }) => time)).size < doseRows.length;
  return {
    weekdays: hasWeekdayError && 'medicines.validation.weekday',
    intervalCount:
      frequency === 'interval' &&
      !isCount(intervalCount, MAX_INTERVAL_COUNT) &&
      'medicines.validation.intervalCount',
    doseRows: hasDuplicateTime
      ? 'reminders.validation.duplicateTime'
      : !isStepped && findAmountError(listStepAmounts(doseRows, 0), isAmountRequired),
    stepLengths:
      isStepped && stepLengths.map((_, index) => findStepError(fields, index)).find(Boolean),
  };
}

/** Returns `[fieldName, translationKey]` for each invalid field. Hidden fields are ignored. */
export function listDosageErrors(fields, { isAmountRequired = false } = {}) {
  const { frequency, startDate, endDate } = fields;
  const isAsNeeded = frequency === 'asNeeded';
  const errors = Object.entries({
    ...(isAsNeeded ? findAsNeededErrors(fields) : findRegularErrors(fields, isAmountRequired)),
    endDate:
      frequency !== 'steps' &&
      endDate !== null &&
      endDate < startDate &&
      'reminders.validation.endBeforeStart',
  }).filter(([, key]) => key);
  if (errors.length > 0 || isAsNeeded) return errors;
  return findNextDoseDate(toDosage(fields), startDate)
    ? []
    : [['endDate', 'medicines.validation.noDose']];
}

/** The form names a medicine while it has no `medicineId`. An item of a plan needs an amount. */
export const scheduleFormSchema = z
  .looseObject({ name: textSchema, strength: textSchema, form: textSchema })
  .superRefine((values, context) => {
    const addError = (name, message) => context.addIssue({ code: 'custom', path: [name], message });
    if (!values.medicineId && normalizeInput(values.name) === '') {
      addError('name', 'common.validation.required');
    }
    const errors = listDosageErrors(values, { isAmountRequired: values.planId !== null });
    errors.forEach(([name, message]) => addError(name, message));
  });
