import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../Chip';
import { useFieldContext } from '../form/formContext';

/** One line of chips that scrolls from edge to edge of the screen. */
export function ChipLine({ style, children }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.scrollView, style]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

/** One line of `suggestions`, each `{ value, label }`, that fill the current field. */
export function SuggestionChips({ suggestions }) {
  const field = useFieldContext();
  if (suggestions.length === 0) return null;
  return (
    <ChipLine style={styles.belowField}>
      {suggestions.map(({ value, label }) => (
        <Chip key={value} text={label} onPress={() => field.handleChange(value)} />
      ))}
    </ChipLine>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -20 },
  belowField: { marginTop: -12 },
  content: { gap: 8, paddingHorizontal: 20 },
});
