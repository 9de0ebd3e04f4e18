import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { InputFrame } from '../../../components/form/FieldFrame';
import { inputStyles } from '../../../components/form/inputStyles';
import { useThemeColors } from '../../../hooks/useThemeColors';

/** A text input in a row of a card. `sharedText` is what applies while it is empty. */
export function InlineInput({ label, placeholder, sharedText, accessory, ...props }) {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputFrame isFocused={isFocused} minHeight="$target">
      <TextInput
        aria-label={label}
        placeholder={sharedText || placeholder}
        placeholderTextColor={sharedText ? colors.text : colors.textMuted}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[inputStyles.input, styles.compact, { color: colors.text }]}
        {...props}
      />
      {accessory}
    </InputFrame>
  );
}

const styles = StyleSheet.create({ compact: { minWidth: 0, minHeight: 44, paddingVertical: 8 } });
