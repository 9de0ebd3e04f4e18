import { useSelector } from '@tanstack/react-form';
import isEqual from 'fast-deep-equal';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { pickChangedFields } from '../../domain/invoices/detailsForm';
import { Notice } from '../Notice';

// Storing the input of a submission's draft renders its screens, so it waits for a pause in typing.
const INPUT_SAVE_DELAY_MS = 300;

/** Stores the input that differs from `openedInput`. A keystroke renders only this component. */
export function InputPersistence({ form, openedInput, unsavedInput, saveInput }) {
  const values = useSelector(form.store, (state) => state.values);
  const input = pickChangedFields(values, openedInput);
  const isStored = isEqual(input, unsavedInput);
  const saveCurrentInput = useEffectEvent(() => saveInput(input));
  useEffect(() => {
    if (isStored) return undefined;
    const timeoutId = setTimeout(saveCurrentInput, INPUT_SAVE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [values, isStored]);
  return null;
}

export function RestoredInputNotice() {
  const { t } = useTranslation();
  return (
    <Notice
      tone="info"
      icon={RotateCcw}
      title={t('record.draft.restoredTitle')}
      message={t('record.draft.restoredMessage')}
    />
  );
}
