import { StyleSheet } from 'react-native';

import { Center, Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Switches between the views of one screen. `options` are `{ value, label }`. */
export function SegmentedControl({ label, options, value, onChange }) {
  return (
    <Row
      role="tablist"
      aria-label={label}
      alignItems="stretch"
      padding={3}
      borderRadius="$button"
      backgroundColor="$surfaceMuted"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            style={styles.segment}
            onPress={() => onChange(option.value)}
          >
            <Center
              flexGrow={1}
              minHeight="$target"
              padding="$xs"
              borderRadius="$input"
              borderWidth={1}
              borderColor={isSelected ? '$border' : 'transparent'}
              backgroundColor={isSelected ? '$surface' : 'transparent'}
            >
              <Text
                variant="bodyStrong"
                textAlign="center"
                color={isSelected ? '$text' : '$textMuted'}
              >
                {option.label}
              </Text>
            </Center>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ segment: { flex: 1 } });
