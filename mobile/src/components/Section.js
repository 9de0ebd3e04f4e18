import { Column, Row } from './layout';
import { Text } from './Text';

// A higher scale would match the size of the screen's headline.
const MAX_HEADING_SCALE = 1.7;

/** A titled group. `variant` is 'heading' or 'overline'; `accessory` sits opposite the title. */
export function Section({ title, variant = 'heading', accessory, children }) {
  return (
    <Column gap="$sm" marginTop="$xs">
      <Row justifyContent="space-between" flexWrap="wrap" columnGap="$md">
        <Text
          role="heading"
          variant={variant}
          flexShrink={1}
          maxFontSizeMultiplier={variant === 'heading' ? MAX_HEADING_SCALE : undefined}
        >
          {title}
        </Text>
        {accessory}
      </Row>
      {children}
    </Column>
  );
}
