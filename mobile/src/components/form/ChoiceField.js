import { FieldFrame } from './FieldFrame';
import { useFieldContext } from './formContext';
import { useFieldError } from './useFieldError';
import { ChipGroup } from '../Chip';

/** A choice among a few short `options`, each `{ value, label }`. */
export function ChoiceField({ label, hint, options }) {
  const field = useFieldContext();
  const error = useFieldError();
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <ChipGroup
        label={label}
        options={options}
        value={field.state.value}
        onChange={field.handleChange}
      />
    </FieldFrame>
  );
}
