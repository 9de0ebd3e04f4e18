import { Column, Row } from './layout';
import { Text } from './Text';

/** A titled group. `variant` is 'heading' or 'overline'; `accessory` sits opposite the title. */
export function Section({ title, variant = 'heading', accessory, children }) {
  return (
    <Column gap="$sm" marginTop="$xs">
      <Row justifyContent="space-between" flexWrap="wrap" columnGap="$md">
        <Text role="heading" variant={variant} flexShrink={1}>
          {title}
        </Text>
        {accessory}
      </Row>
      {children}
    </Column>
  );
}
