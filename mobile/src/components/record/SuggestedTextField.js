import { useTranslation } from 'react-i18next';

import { SuggestionChips } from './SuggestionChips';
import { normalizeText } from '../../domain/normalizeText';
import { useFieldContext } from '../form/formContext';
import { TextField } from '../form/TextField';

/** A text field that offers those of its common values that contain the typed text. */
export function SuggestedTextField(props) {
  const { t } = useTranslation();
  const field = useFieldContext();
  const { value } = field.state;
  const suggestions = Object.values(t(`record.suggestions.${field.name}`, { returnObjects: true }))
    .filter((text) => text !== value && normalizeText(text).includes(normalizeText(value)))
    .map((text) => ({ value: text, label: text }));
  return (
    <>
      <TextField autoCorrect={false} returnKeyType="done" {...props} />
      <SuggestionChips suggestions={suggestions} />
    </>
  );
}
