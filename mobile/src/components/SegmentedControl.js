import { Center, Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SEGMENT_PROP_BUILDERS = {
  tablist: (isSelected) => ({ role: 'tab', 'aria-selected': isSelected }),
  radiogroup: (isSelected) => ({ role: 'radio', 'aria-checked': isSelected }),
};

const SEGMENT_STYLE = { flexGrow: 1, minWidth: '49%', maxWidth: '100%' };

/**
 * Switches between the views of one screen, or with `role="radiogroup"` chooses a value. `options`
 * are `{ value, label }`. A segment whose label needs more than half the width takes a line.
 */
export function SegmentedControl({ role = 'tablist', label, options, value, onChange }) {
  return (
    <Row
      role={role}
      flexWrap="wrap"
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
            {...SEGMENT_PROP_BUILDERS[role](isSelected)}
            style={SEGMENT_STYLE}
            onPress={() => onChange(option.value)}
          >
            <Center
              flexGrow={1}
              minHeight="$target"
              padding="$xs"
              borderRadius="$input"
              borderWidth={1}
              borderColor={isSelected ? '$inputBorder' : 'transparent'}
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
