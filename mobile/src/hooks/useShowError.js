import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from './toasts';
import { useServices } from './useServices';
import { getErrorMessage } from '../i18n/getErrorMessage';
import { AppError } from '../utils/AppError';

/** Returns a function that shows an error as a toast and reports it if it is unexpected. */
export function useShowError() {
  const { t } = useTranslation();
  const { crashReporter } = useServices().adapters;
  return useCallback(
    (error) => {
      if (!(error instanceof AppError)) crashReporter.recordError('user_action', error);
      showToast({ type: 'error', title: getErrorMessage(error, t) });
    },
    [crashReporter, t],
  );
}
