import { parseAmount } from '../../domain/invoices/amounts';
import { useFormatters } from '../../hooks/useFormatters';
import { useFieldContext } from '../form/formContext';
import { TextField } from '../form/TextField';
import { Text } from '../Text';

/**
 * The field's value is text, for `amountTextSchema`. On blur it is shown back formatted, so that the
 * user sees how "1.234" was read. Props go to the `TextField`.
 */
export function MoneyField(props) {
  const field = useFieldContext();
  const { formatAmount } = useFormatters();

  function formatValue() {
    const cents = parseAmount(field.state.value);
    if (cents !== null) field.handleChange(formatAmount(cents));
  }

  return (
    <TextField
      inputMode="decimal"
      autoComplete="off"
      accessory={
        <Text aria-hidden color="$textMuted">
          €
        </Text>
      }
      onBlur={formatValue}
      {...props}
    />
  );
}
