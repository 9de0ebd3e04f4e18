import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeInput } from '../../components/CodeInput';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { KEY_GROUP_LENGTH } from '../../domain/sync/syncKey';
import { useThemeColors } from '../../hooks/useThemeColors';

/**
 * One cell for each of the key's `indices`. Each is a separate `CodeInput`, because the cells of
 * one `CodeInput` share an accessibility label.
 */
export function KeyCharacterInputs({ indices, characters, isInvalid, onChange, onSubmit }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const inputRefs = useRef([]);
  const [focusedIndex, setFocusedIndex] = useState(null);

  function handleChange(inputIndex, character) {
    onChange(inputIndex, character);
    if (character && characters[inputIndex + 1] === '') inputRefs.current[inputIndex + 1].clear();
  }

  function handleKeyPress(inputIndex, key) {
    if (key === 'Backspace' && !characters[inputIndex]) inputRefs.current[inputIndex - 1]?.clear();
  }

  return (
    <Row alignItems="flex-start" gap="$sm">
      {indices.map((keyIndex, inputIndex) => {
        const group = t('sync.confirmation.group', {
          number: Math.floor(keyIndex / KEY_GROUP_LENGTH) + 1,
        });
        const position = t('sync.confirmation.position', {
          number: (keyIndex % KEY_GROUP_LENGTH) + 1,
        });
        const isHighlighted = isInvalid || inputIndex === focusedIndex;
        return (
          <Column key={keyIndex} flex={1}>
            <CodeInput
              ref={(input) => {
                inputRefs.current[inputIndex] = input;
              }}
              label={`${group}, ${position}`}
              length={1}
              isInvalid={isInvalid}
              autoFocus={inputIndex === 0}
              autoCapitalize="characters"
              keyboardType="default"
              returnKeyType="done"
              selectTextOnFocus
              {...(!isHighlighted && { tintColor: colors.inputBorder })}
              onChangeText={(character) => handleChange(inputIndex, character)}
              onKeyPress={(event) => handleKeyPress(inputIndex, event.nativeEvent.key)}
              onFocus={() => setFocusedIndex(inputIndex)}
              onBlur={() => setFocusedIndex(null)}
              onSubmitEditing={onSubmit}
            />
            <Column aria-hidden alignItems="center" marginTop={6}>
              <Text variant="captionStrong" textAlign="center" maxFontSizeMultiplier={1.2}>
                {group}
              </Text>
              <Text variant="small" textAlign="center" maxFontSizeMultiplier={1.2}>
                {position}
              </Text>
            </Column>
          </Column>
        );
      })}
    </Row>
  );
}
