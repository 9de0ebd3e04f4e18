import { useSelector } from '@tanstack/react-form';

import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

/** Asks before the input of `form` is lost, and returns the guard's `disableGuard`. */
export function useFormGuard(form) {
  return useUnsavedChangesGuard(useSelector(form.store, (state) => !state.isDefaultValue));
}
