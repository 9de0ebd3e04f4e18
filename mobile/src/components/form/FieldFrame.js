import { styled } from '@tamagui/core';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Column, Row } from '../layout';
import { Text } from '../Text';

// The padding shrinks as the border grows, so that the content stays still.
const createHighlight = (borderColor) => ({
  true: { borderColor, borderWidth: 2, paddingHorizontal: 13, paddingVertical: 0 },
});

export const InputFrame = styled(Row, {
  gap: '$sm',
  minHeight: '$input',
  paddingHorizontal: '$card',
  paddingVertical: 1,
  borderRadius: '$input',
  borderWidth: 1,
  borderColor: '$inputBorder',
  backgroundColor: '$surface',
  variants: { isFocused: createHighlight('$brand'), isInvalid: createHighlight('$danger') },
});

/** The label above a control and the error or hint below it. */
export function FieldFrame({ label, labelAccessory, hint, error, children }) {
  useAnnouncement(error);
  return (
    <Column gap={6} marginBottom="$xs">
      <Row justifyContent="space-between" gap="$md">
        <Text variant="captionStrong" flexShrink={1}>
          {label}
        </Text>
        {labelAccessory}
      </Row>
      {children}
      {error ? (
        <Text role="alert" variant="caption" color="$danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </Column>
  );
}
