import { useSelector } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import { useFormContext } from './formContext';
import { Button } from '../Button';
import { Text } from '../Text';

/** Submits the form and points to invalid fields, which may be scrolled out of view. */
export function SubmitButton({ isBusy = false, ...props }) {
  const { t } = useTranslation();
  const form = useFormContext();
  const isSubmitting = useSelector(form.store, (state) => state.isSubmitting);
  const hasErrors = useSelector(
    form.store,
    (state) => state.submissionAttempts > 0 && !state.isFieldsValid,
  );
  return (
    <>
      {hasErrors && (
        <Text variant="caption" color="$danger" textAlign="center">
          {t('common.validation.summary')}
        </Text>
      )}
      <Button isBusy={isBusy || isSubmitting} onPress={form.handleSubmit} {...props} />
    </>
  );
}
