import { Icon } from './Icon';
import { Row } from './layout';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useHasLargeText } from '../hooks/useHasLargeText';

const OUTLINE_FRAME = { borderWidth: 1, borderColor: '$inputBorder' };
const LINK_FRAME = {
  minHeight: '$target',
  minWidth: '$target',
  paddingHorizontal: 0,
  paddingVertical: '$sm',
};
const PILL_FRAME = { minHeight: '$target', borderRadius: '$round', paddingVertical: '$sm' };

// In a row, a label wider than the row wraps.
const TOUCHABLE_STYLE = { maxWidth: '100%' };

const VARIANTS = {
  primary: { color: '$background', backgroundColor: '$text' },
  /** Only for a binding action: send, consent, redeem. */
  accent: { color: '$onAccent', backgroundColor: '$accent' },
  outline: { color: '$text', ...OUTLINE_FRAME },
  danger: { color: '$danger', ...OUTLINE_FRAME },
  link: { color: '$brand', ...LINK_FRAME },
  dangerLink: { color: '$danger', ...LINK_FRAME },
  hero: { color: '$heroEnd', backgroundColor: '$onHero', ...PILL_FRAME },
  heroMuted: { color: '$onHero', backgroundColor: '$heroOverlay', ...PILL_FRAME },
};

/** While `isBusy`, the button shows progress and ignores presses. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  style,
  maxFontSizeMultiplier,
  onPress,
  ...props
}) {
  const { color, ...frameProps } = VARIANTS[variant];
  const hasLargeText = useHasLargeText();
  // A link keeps its icon, which can be part of its meaning, as in "+ As-needed dose".
  const hasIcon = Boolean(icon) && (!hasLargeText || variant === 'link');
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      style={[TOUCHABLE_STYLE, style]}
      onPress={isBusy ? undefined : onPress}
      {...props}
    >
      <Row
        justifyContent="center"
        gap="$sm"
        minHeight="$button"
        paddingHorizontal="$lg"
        paddingVertical="$md"
        borderRadius="$button"
        {...frameProps}
      >
        {isBusy && <Spinner color={color} />}
        {!isBusy && hasIcon && <Icon icon={icon} color={color} size={19} />}
        <Text
          variant="bodyStrong"
          color={color}
          textAlign="center"
          flexShrink={1}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
        >
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}
