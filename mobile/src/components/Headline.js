import { useContext } from 'react';
import { useWindowDimensions } from 'react-native';

import { FittedText, getLongestWordLength } from './FittedText';
import { Column } from './layout';
import { IsHyphenatedContext, Text } from './Text';
import { useScreenTitle } from '../hooks/useScreenTitle';

// Headlines are already large; a higher scale would break single words across lines.
const MAX_FONT_SCALE = 1.4;
// The letters that fit on a line of the narrowest phone at fontScale=1.
const LINE_LETTER_COUNT = 15;
const MARGINS_WIDTH = 40;

/** A headline is hyphenated only if one of its words needs more than a line. */
function useNeedsHyphenation(text) {
  const isHyphenated = useContext(IsHyphenatedContext);
  const scale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return isHyphenated && getLongestWordLength(text) * scale > LINE_LETTER_COUNT;
}

/**
 * A screen's heading: `title` in the serif face, followed by `accent` in italics. `inset` is the
 * width that a picture beside it takes.
 */
export function Headline({
  overline,
  title,
  accent,
  subtitle,
  variant = 'title',
  isCentered = false,
  inset = 0,
}) {
  const textAlign = isCentered ? 'center' : 'left';
  const separator = variant === 'display' ? '\n' : ' ';
  const fullTitle = [title, accent].filter(Boolean).join(' ');
  const needsHyphenation = useNeedsHyphenation(fullTitle);
  useScreenTitle(fullTitle);
  return (
    <Column gap={6} flexShrink={1}>
      {overline ? (
        <Text variant="overline" textAlign={textAlign}>
          {overline}
        </Text>
      ) : null}
      <IsHyphenatedContext value={needsHyphenation}>
        <FittedText
          role="heading"
          inset={MARGINS_WIDTH + inset}
          variant={variant}
          textAlign={textAlign}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
          {accent ? (
            <Text variant={variant} fontFamily="$serifItalic" color="$brand">
              {separator}
              {accent}
            </Text>
          ) : null}
        </FittedText>
      </IsHyphenatedContext>
      {subtitle ? (
        <Text color="$textMuted" textAlign={textAlign} marginTop={2}>
          {subtitle}
        </Text>
      ) : null}
    </Column>
  );
}
