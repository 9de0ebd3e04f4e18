import { createFormHook } from '@tanstack/react-form';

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
  return useAppForm({
    validators: { onChange: schema },
    canSubmitWhenInvalid: true,
    onSubmit: ({ value }) => onSubmit(schema.parse(value)),
    ...options,
  });
}
