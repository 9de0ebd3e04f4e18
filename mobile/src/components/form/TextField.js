import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { TextInput } from 'react-native';

import { FieldFrame, InputFrame } from './FieldFrame';
import { useFieldContext } from './formContext';
import { inputStyles } from './inputStyles';
import { useFieldError } from './useFieldError';
import { useThemeColors } from '../../hooks/useThemeColors';
import { Icon } from '../Icon';
import { Text } from '../Text';

function CharacterCounter({ text, limit }) {
  // zod and the server count code points, not UTF-16 units.
  const characterCount = [...text].length;
  return (
    <Text variant="caption" color={characterCount > limit ? '$danger' : '$textMuted'}>
      {characterCount} / {limit}
    </Text>
  );
}

/**
 * `characterLimit` shows a counter; unlike `maxLength`, it does not cut pasted text. `accessory`
 * sits at the end of the input. Remaining props, `ref` included, go to the `TextInput`.
 */
export function TextField({ label, hint, characterLimit, accessory, multiline, onBlur, ...props }) {
  const field = useFieldContext();
  const error = useFieldError();
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const { value } = field.state;

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
    field.handleBlur();
  }

  const counter = characterLimit && <CharacterCounter text={value} limit={characterLimit} />;

  return (
    <FieldFrame label={label} labelAccessory={counter} hint={hint} error={error}>
      <InputFrame isFocused={isFocused} isInvalid={Boolean(error)}>
        <TextInput
          aria-label={label}
          value={value}
          multiline={multiline}
          onChangeText={field.handleChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          placeholderTextColor={colors.textMuted}
          style={[inputStyles.input, multiline && inputStyles.multiline, { color: colors.text }]}
          {...props}
        />
        {error && !multiline ? <Icon icon={CircleAlert} color="$danger" /> : null}
        {accessory}
      </InputFrame>
    </FieldFrame>
  );
}
