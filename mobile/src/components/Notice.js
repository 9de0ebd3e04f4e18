import { Icon } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { TONES } from '../constants/tones';

/** A tinted message. `actions` are `{ label, isBusy?, onPress }` and appear as underlined links. */
export function Notice({
  tone = 'brand',
  icon,
  title,
  titleLineCount,
  message,
  actions = [],
  children,
  ...props
}) {
  const { color, backgroundColor } = TONES[tone];
  return (
    <Row
      alignItems="flex-start"
      gap="$md"
      padding="$card"
      borderRadius="$button"
      backgroundColor={backgroundColor}
      {...props}
    >
      <Icon icon={icon} color={color} />
      <Column flex={1} gap={2}>
        {title ? (
          <Text variant="captionStrong" fontSize={15} color={color} numberOfLines={titleLineCount}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="caption" color="$text">
            {message}
          </Text>
        ) : null}
        {children}
        {actions.length > 0 && (
          <Row flexWrap="wrap" columnGap="$screen" marginTop={-4} marginBottom={-12}>
            {actions.map(({ label, isBusy, onPress }) => (
              <Touchable
                key={label}
                style={{ flexShrink: 1 }}
                isDisabled={isBusy}
                onPress={onPress}
              >
                <Text
                  variant="captionStrong"
                  textDecorationLine="underline"
                  minWidth="$target"
                  paddingVertical="$md"
                >
                  {label}
                </Text>
              </Touchable>
            ))}
          </Row>
        )}
      </Column>
    </Row>
  );
}
