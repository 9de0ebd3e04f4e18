import { useMutation } from '@tanstack/react-query';

import { useShowError } from './useShowError';

/** A mutation whose failure is shown as a toast. For an inline error, use `useMutation`. */
export function useMutationWithErrorToast(mutationFn, options) {
  const showError = useShowError();
  return useMutation({
    mutationFn: (variables) => mutationFn(variables),
    onError: showError,
    ...options,
  });
}
