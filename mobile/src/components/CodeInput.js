import { StyleSheet } from 'react-native';
import OtpTextInput from 'react-native-otp-textinput';

import { normalizeDigits } from '../domain/normalizeInput';
import { useThemeColors } from '../hooks/useThemeColors';

// The library ignores every non-ASCII character, and has no prop that converts a cell's text first.
class AnyDigitOtpInput extends OtpTextInput {
  constructor(props) {
    super(props);
    const { onTextChange } = this;
    this.onTextChange = (text, cellIndex) => onTextChange(normalizeDigits(text), cellIndex);
  }
}

/** One cell for each of `length` characters. `ref.clear()` empties them and focuses the first. */
export function CodeInput({ label, length, isInvalid = false, onChangeText, ...props }) {
  const colors = useThemeColors();
  return (
    <AnyDigitOtpInput
      aria-label={label}
      inputCount={length}
      handleTextChange={onChangeText}
      autoComplete="off"
      importantForAutofill="no"
      contextMenuHidden
      maxFontSizeMultiplier={1.3}
      tintColor={isInvalid ? colors.danger : colors.brand}
      offTintColor={isInvalid ? colors.danger : colors.inputBorder}
      containerStyle={styles.row}
      textInputStyle={[
        styles.cell,
        props.secureTextEntry && styles.maskedCell,
        { color: colors.text, backgroundColor: colors.surface },
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', gap: 8 },
  maskedCell: { fontSize: 36 },
  cell: {
    flex: 1,
    maxWidth: 64,
    height: 58,
    margin: 0,
    padding: 0,
    borderWidth: 1.5,
    borderBottomWidth: 1.5,
    borderRadius: 12,
    fontFamily: 'DMSans_600SemiBold',
    fontSize: 26,
  },
});
