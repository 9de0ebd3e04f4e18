import { useSelector } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import { useFieldContext } from './formContext';

function getFallbackKey(issue, value) {
  if (String(value ?? '').trim() === '') return 'common.validation.required';
  return issue.code === 'too_big' ? 'common.validation.tooLong' : 'common.validation.invalid';
}

/**
 * Returns the current field's error text once the field was left or the form submitted.
 * A schema chooses its own text by using a translation key as its message.
 */
export function useFieldError() {
  const { t, i18n } = useTranslation();
  const field = useFieldContext();
  const isSubmitted = useSelector(field.form.store, (state) => state.submissionAttempts > 0);
  const { errors, isBlurred, isDirty } = field.state.meta;
  const [issue] = errors;
  if (!issue || !(isSubmitted || (isBlurred && isDirty))) return null;
  const key = i18n.exists(issue.message) ? issue.message : getFallbackKey(issue, field.state.value);
  return t(key, { maximum: issue.maximum });
}
