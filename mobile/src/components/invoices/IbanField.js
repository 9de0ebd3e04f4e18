import { formatIban } from '../../domain/invoices/iban';
import { useFieldContext } from '../form/formContext';
import { TextField } from '../form/TextField';

/** The field's value is text, for `ibanTextSchema`. Props go to the `TextField`. */
export function IbanField(props) {
  const field = useFieldContext();
  return (
    <TextField
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      onBlur={() => field.state.value && field.handleChange(formatIban(field.state.value))}
      {...props}
    />
  );
}
