import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { FittedText } from './FittedText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';

// The widths beside a row's text, each with its gap.
const MARGINS_WIDTH = 70;
const LEADING_WIDTH = 52;
const CHEVRON_WIDTH = 30;
const TRAILING_WIDTH = 62;

/**
 * A row of a card. It starts with `icon` in a tile or with any `leading` element; large text omits
 * `icon` and puts `leading` above the title. `badge` follows the text, or stands below it in a
 * compact layout or with `isBadgeBelow`. `trailing` replaces a pressable row's chevron, and
 * `trailing={null}` removes it. `isClamped` limits the lines of text that people wrote and a detail
 * screen shows whole; `note` is never cut. Remaining props go to the `Touchable`.
 */
export function ListRow({
  icon,
  tone,
  leading,
  title,
  titleProps,
  subtitle,
  note,
  badge,
  isBadgeBelow = false,
  isClamped = false,
  trailing,
  onPress,
  ...props
}) {
  const isCompact = useIsCompactLayout();
  const hasLargeText = useHasLargeText();
  const isStacked = isCompact || isBadgeBelow;
  const maxLineCount = isCompact ? 3 : 2;
  const numberOfLines = isClamped ? maxLineCount : undefined;
  const hasChevron = onPress && trailing === undefined;
  const inset =
    MARGINS_WIDTH +
    (!hasLargeText && (icon || leading) ? LEADING_WIDTH : 0) +
    (trailing === undefined ? CHEVRON_WIDTH : TRAILING_WIDTH);
  const content = (
    <Row gap="$md" minHeight={62} paddingVertical={10}>
      {!hasLargeText && (icon ? <IconTile icon={icon} tone={tone} /> : leading)}
      <Column flex={1}>
        {hasLargeText && leading ? <Row marginBottom="$xs">{leading}</Row> : null}
        <FittedText
          variant="bodyStrong"
          inset={inset}
          numberOfLines={numberOfLines}
          {...titleProps}
        >
          {title}
        </FittedText>
        {subtitle ? (
          <FittedText variant="caption" inset={inset} numberOfLines={numberOfLines}>
            {subtitle}
          </FittedText>
        ) : null}
        {note ? (
          <Text variant="caption" color="$text">
            {note}
          </Text>
        ) : null}
        {isStacked && badge ? <Row marginTop="$xs">{badge}</Row> : null}
      </Column>
      {!isStacked && badge}
      {hasChevron ? <Icon icon={ChevronRight} color="$textMuted" size={18} /> : trailing}
    </Row>
  );
  return onPress ? (
    <Touchable onPress={onPress} {...props}>
      {content}
    </Touchable>
  ) : (
    content
  );
}
