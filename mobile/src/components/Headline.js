import { Column } from './layout';
import { Text } from './Text';
import { useScreenTitle } from '../hooks/useScreenTitle';

// Headlines are already large; a higher scale would break single words across lines.
const MAX_FONT_SCALE = 1.4;

/** A screen's heading: `title` in the serif face, followed by `accent` in italics. */
export function Headline({
  overline,
  title,
  accent,
  subtitle,
  variant = 'title',
  isCentered = false,
}) {
  const textAlign = isCentered ? 'center' : 'left';
  const separator = variant === 'display' ? '\n' : ' ';
  useScreenTitle(accent ? `${title} ${accent}` : title);
  return (
    <Column gap={6} flexShrink={1}>
      {overline ? (
        <Text variant="overline" textAlign={textAlign}>
          {overline}
        </Text>
      ) : null}
      <Text
        role="heading"
        variant={variant}
        textAlign={textAlign}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {title}
        {accent ? (
          <Text
            variant={variant}
            fontFamily="$serifItalic"
            color="$brand"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {separator}
            {accent}
          </Text>
        ) : null}
      </Text>
      {subtitle ? (
        <Text color="$textMuted" textAlign={textAlign} marginTop={2}>
          {subtitle}
        </Text>
      ) : null}
    </Column>
  );
}
