import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../Chip';
import { useFieldContext } from '../form/formContext';

/** One line of `suggestions`, each `{ value, label }`, that fill the current field. */
export function SuggestionChips({ suggestions }) {
  const field = useFieldContext();
  if (suggestions.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {suggestions.map(({ value, label }) => (
        <Chip key={value} text={label} onPress={() => field.handleChange(value)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The line sits close to its field and scrolls under the screen's margins.
  scrollView: { flexGrow: 0, marginTop: -12, marginHorizontal: -20 },
  content: { gap: 8, paddingHorizontal: 20 },
});
