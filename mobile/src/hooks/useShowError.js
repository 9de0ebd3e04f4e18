import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from './useServices';
import { showToast } from '../components/ToastHost';
import { AppError } from '../utils/AppError';
import { getErrorMessage } from '../utils/getErrorMessage';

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
