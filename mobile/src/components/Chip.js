import { Center, Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A pill. With `isSelected` and the role 'radio' or 'checkbox' it is a choice; without, a button. */
export function Chip({ text, isSelected, ...props }) {
  return (
    <Touchable aria-checked={isSelected} {...props}>
      <Center
        minHeight={38}
        minWidth="$target"
        marginVertical={3}
        paddingHorizontal={15}
        borderRadius="$hero"
        borderWidth={1}
        borderColor={isSelected ? '$text' : '$border'}
        backgroundColor={isSelected ? '$text' : '$surface'}
      >
        <Text variant="captionStrong" color={isSelected ? '$background' : '$text'}>
          {text}
        </Text>
      </Center>
    </Touchable>
  );
}

/** A single choice among `options`, each `{ value, label }`. */
export function ChipGroup({ label, options, value, onChange, onChipLayout }) {
  return (
    <Row role="radiogroup" aria-label={label} flexWrap="wrap" columnGap="$sm">
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          text={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={
            onChipLayout && ((event) => onChipLayout(option.value, event.nativeEvent.layout))
          }
        />
      ))}
    </Row>
  );
}
