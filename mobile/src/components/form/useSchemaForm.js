import { createFormHook } from '@tanstack/react-form';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useRef } from 'react';

import { ChoiceField } from './ChoiceField';
import { DateField } from './DateField';
import { fieldContext, formContext } from './formContext';
import { SelectField } from './SelectField';
import { SubmitButton } from './SubmitButton';
import { TextField } from './TextField';
import { TimeField } from './TimeField';

const { useAppForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: { ChoiceField, DateField, SelectField, TextField, TimeField },
  formComponents: { SubmitButton },
});

/** A form validated by a zod `schema`. `onSubmit` receives the schema's parsed output. */
export function useSchemaForm({ schema, onSubmit, ...options }) {
  const errorsRef = useRef(undefined);

  // Unchanged errors keep their identity, so typing in one field renders no other field.
  function validateValues({ formApi }) {
    errorsRef.current = replaceEqualDeep(errorsRef.current, formApi.parseValuesWithSchema(schema));
    return errorsRef.current;
  }

  return useAppForm({
    validators: { onChange: validateValues },
    canSubmitWhenInvalid: true,
    onSubmit: ({ value, meta }) => onSubmit(schema.parse(value), meta),
    ...options,
  });
}
